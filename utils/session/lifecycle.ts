import { centreSelectionCleared } from '@/redux/centreSlice';
import { rollsRestrictedToCentres } from '@/redux/rollSlice';
import {
  activityRecorded,
  selectActiveSession,
  selectStoredSessions,
  sessionEnded,
  type SessionEndReason,
  sessionErased,
  sessionStarted,
  sessionStored,
} from '@/redux/sessionSlice';
import type { AppThunk } from '@/redux/store';
import type { SecureStorage } from '@/services/types';
import { setSessionToken } from '@/utils/api/client';
import { closeQueryCache, eraseQueryCache, openQueryCache } from '@/utils/api/queryCache';
import { apiPost } from '@/utils/api/requests';
import type { Schema } from '@/utils/api/types';
import { recordUserActivity } from '@/utils/userActivity';

import { eraseCredentials, readToken, storeToken } from './credentials';

async function revokeStoredToken(storage: SecureStorage, userId: string): Promise<void> {
  const token = await readToken(storage, userId);
  await eraseCredentials(storage, userId);
  // Not awaited: with no connection, the erased token expires on the server by itself.
  if (token) void Promise.allSettled([apiPost('/auth/logout', { token })]);
}

export function startSession({ token, user }: Schema<'SessionGrant'>): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    // A user who forgot their PIN still has a stored session, which this one replaces.
    await revokeStoredToken(secureStorage, user.id);
    await storeToken(secureStorage, user.id, token);
    dispatch(sessionStored({ user, lastActiveAt: Date.now(), hasPin: false }));
    await dispatch(activateSession(user.id));
  };
}

/** Makes a stored session the current one. It sends no request, so it works with no network. */
export function activateSession(userId: string): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    const token = await readToken(secureStorage, userId);
    if (!token) {
      dispatch(sessionEnded('expired'));
      return dispatch(eraseSession(userId));
    }
    await openQueryCache(userId);
    setSessionToken(token);
    recordUserActivity();
    dispatch(sessionStarted(userId));
    dispatch(activityRecorded(Date.now()));
  };
}

/** Removes the current session's token and data from memory, and leaves it stored. */
export function deactivateSession(reason: SessionEndReason): AppThunk {
  return async (dispatch) => {
    setSessionToken(null);
    dispatch(sessionEnded(reason));
    closeQueryCache();
  };
}

/** Deletes everything stored for an inactive session, and revokes its token. */
export function eraseSession(userId: string): AppThunk {
  return async (dispatch, getState, { secureStorage }) => {
    dispatch(sessionErased(userId));
    dispatch(centreSelectionCleared(userId));
    const memberships = selectStoredSessions(getState()).flatMap(({ user }) => user.memberships);
    dispatch(rollsRestrictedToCentres(memberships.map(({ centre }) => centre.id)));
    await Promise.all([eraseQueryCache(userId), revokeStoredToken(secureStorage, userId)]);
  };
}

export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (!session) return;
    await dispatch(deactivateSession(reason));
    await dispatch(eraseSession(session.user.id));
  };
}
