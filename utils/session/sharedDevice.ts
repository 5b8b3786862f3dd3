import {
  pinChosen,
  selectActiveSession,
  selectStoredSessions,
  sessionEnded,
  sharedDeviceChanged,
} from '@/redux/sessionSlice';
import type { AppThunk } from '@/redux/store';

import { type PinResult, storePin, verifyPin } from './credentials';
import { activateSession, deactivateSession, endSession, eraseSession } from './lifecycle';

export function choosePin(userId: string, pin: string): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    await storePin(secureStorage, userId, pin);
    dispatch(pinChosen());
  };
}

/** A session with no PIN could never be unlocked, so it is signed out instead. */
export function lockSession(): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      selectActiveSession(getState())?.hasPin
        ? deactivateSession('locked')
        : endSession('signedOut'),
    );
}

export function unlockSession(userId: string, pin: string): AppThunk<PinResult> {
  return async (dispatch, _getState, { secureStorage }) => {
    const result = await verifyPin(secureStorage, userId, pin);
    if (result.isAccepted) {
      await dispatch(activateSession(userId));
    } else if (result.attemptsRemaining === 0) {
      dispatch(sessionEnded('pinRejected'));
      await dispatch(eraseSession(userId));
    }
    return result;
  };
}

/** Signs out everyone except the current user. */
export function disableSharedDevice(): AppThunk {
  return async (dispatch, getState) => {
    const activeSession = selectActiveSession(getState());
    const others = selectStoredSessions(getState()).filter((session) => session !== activeSession);
    await Promise.all(others.map(({ user }) => dispatch(eraseSession(user.id))));
    dispatch(sharedDeviceChanged(false));
  };
}
