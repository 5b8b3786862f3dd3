export { CapabilityList } from './CapabilityList';
export { ChatHeader } from './ChatHeader';
export { Composer } from './Composer';
export { Conversation } from './Conversation';
