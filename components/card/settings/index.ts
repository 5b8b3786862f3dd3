export { AccountCard } from './AccountCard';
export { MembershipSection } from './MembershipSection';
export { MoreMenu } from './MoreMenu';
export { ReplayTourRow } from './ReplayTourRow';
export { SignOutButton } from './SignOutButton';
export { VoiceLanguageRow } from './VoiceLanguageRow';
