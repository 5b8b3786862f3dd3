import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import {
  activityRecorded,
  selectActiveSession,
  selectIsSharedDevice,
  selectStoredSessions,
  sessionRestored,
} from '@/redux/sessionSlice';
import type { AppThunk } from '@/redux/store';
import type { User } from '@/utils/api/types';
import { getIdleSeconds } from '@/utils/userActivity';

import { activateSession, endSession, eraseSession } from './lifecycle';
import { lockSession } from './sharedDevice';

/** The server's idle timeout, applied here too so that cached data also expires offline. */
const SESSION_TIMEOUT_MS = hoursToMilliseconds(12);
const ACTIVITY_RESOLUTION_MS = minutesToMilliseconds(1);
const LOCK_TIMEOUT_MINUTES = 15;
const PRIVILEGED_LOCK_TIMEOUT_MINUTES = 2;

export function getLockTimeoutMinutes({ memberships }: User): number {
  const isPrivileged = memberships.some(
    ({ role, financialAccess }) => role === 'manager' || financialAccess,
  );
  return isPrivileged ? PRIVILEGED_LOCK_TIMEOUT_MINUTES : LOCK_TIMEOUT_MINUTES;
}

function eraseExpiredSessions(): AppThunk {
  return async (dispatch, getState) => {
    for (const { user, lastActiveAt } of selectStoredSessions(getState())) {
      if (Date.now() - lastActiveAt < SESSION_TIMEOUT_MS) continue;
      const isActive = selectActiveSession(getState())?.user.id === user.id;
      await dispatch(isActive ? endSession('expired') : eraseSession(user.id));
    }
  };
}

/** Records the latest activity, locks an idle shared device, and erases expired sessions. */
export function enforceTimeouts(): AppThunk {
  return async (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session) {
      const idleMs = getIdleSeconds() * 1000;
      const lastActiveAt = Date.now() - idleMs;
      if (lastActiveAt - session.lastActiveAt >= ACTIVITY_RESOLUTION_MS) {
        dispatch(activityRecorded(lastActiveAt));
      }
      const isLockDue = idleMs >= minutesToMilliseconds(getLockTimeoutMinutes(session.user));
      if (isLockDue && selectIsSharedDevice(getState())) await dispatch(lockSession());
    }
    await dispatch(eraseExpiredSessions());
  };
}

/** Runs at launch. A personal device resumes its session, and a shared one starts locked. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(eraseExpiredSessions());
    const session = selectActiveSession(getState());
    if (session) {
      const isSharedDevice = selectIsSharedDevice(getState());
      await dispatch(isSharedDevice ? lockSession() : activateSession(session.user.id));
    }
    dispatch(sessionRestored());
  };
}
