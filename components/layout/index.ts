export { AppFrame } from './AppFrame';
export { CrashScreen } from './CrashScreen';
export { SessionEffects } from './SessionEffects';
export { TabBar } from './TabBar';
export { TabIcon } from './TabIcon';
