export { PIN_LENGTH } from './credentials';
export { endSession, startSession } from './lifecycle';
export { choosePin, disableSharedDevice, lockSession, unlockSession } from './sharedDevice';
export { enforceTimeouts, getLockTimeoutMinutes, restoreSession } from './timeouts';
