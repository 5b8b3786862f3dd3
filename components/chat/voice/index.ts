export { MicrophoneButton } from './MicrophoneButton';
export { VoiceStatus } from './VoiceStatus';
