import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/utils/api/types';

export type SessionEndReason = 'signedOut' | 'expired';

interface SessionState {
  /** False until the stored session has been read at launch. */
  isRestored: boolean;
  user: User | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { isRestored: false, user: null, endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state, { payload: user }: PayloadAction<User | null>) {
      state.isRestored = true;
      state.user = user;
    },
    sessionStarted(state, { payload: user }: PayloadAction<User>) {
      state.user = user;
      state.endReason = null;
    },
    sessionEnded(state, { payload: reason }: PayloadAction<SessionEndReason>) {
      state.user = null;
      state.endReason = reason;
    },
    userRefreshed(state, { payload: user }: PayloadAction<User>) {
      if (state.user?.id === user.id) {
        // The server may not have heard yet that the tour was finished here.
        state.user = { ...user, tourDone: user.tourDone || state.user.tourDone };
      }
    },
    userTourCompleted(state) {
      if (state.user) state.user.tourDone = true;
    },
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectIsSessionRestored: (state) => state.isRestored,
    selectSessionEndReason: (state) => state.endReason,
  },
});

export const { sessionRestored, sessionStarted, sessionEnded, userRefreshed, userTourCompleted } =
  sessionSlice.actions;
export const { selectCurrentUser, selectIsSessionRestored, selectSessionEndReason } =
  sessionSlice.selectors;
