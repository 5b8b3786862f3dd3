import { centreSelectionCleared } from '@/redux/centreSlice';
import {
  selectCurrentUser,
  sessionEnded,
  type SessionEndReason,
  sessionRestored,
  sessionStarted,
} from '@/redux/sessionSlice';
import type { AppThunk } from '@/redux/store';
import { setSessionToken } from '@/utils/api/client';
import { eraseQueryCache, openQueryCache } from '@/utils/api/queryCache';
import type { User } from '@/utils/api/types';

export const SESSION_TOKEN_KEY = 'sessionToken';

export function startSession({ token, user }: { token: string; user: User }): AppThunk {
  return async (dispatch, _getState, { secureStorage }) => {
    await secureStorage.setItem(SESSION_TOKEN_KEY, token);
    await openQueryCache(user.id);
    setSessionToken(token);
    dispatch(sessionStarted(user));
  };
}

/** Resumes the stored session without a request, so that it also works with no network. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { secureStorage }) => {
    const user = selectCurrentUser(getState());
    const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
    if (user && token) {
      await openQueryCache(user.id);
      setSessionToken(token);
    }
    dispatch(sessionRestored(token ? user : null));
  };
}

export function endSession(reason: SessionEndReason): AppThunk {
  return async (dispatch, getState, { secureStorage }) => {
    const user = selectCurrentUser(getState());
    if (!user) return;

    setSessionToken(null);
    dispatch(sessionEnded(reason));
    dispatch(centreSelectionCleared(user.id));
    await Promise.all([eraseQueryCache(user.id), secureStorage.deleteItem(SESSION_TOKEN_KEY)]);
  };
}
