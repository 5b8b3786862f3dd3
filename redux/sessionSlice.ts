import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/utils/api/types';

export type SessionEndReason = 'signedOut' | 'expired' | 'locked' | 'pinRejected';

/** A session on this device. Its token and PIN hash are in secure storage. */
interface StoredSession {
  user: User;
  /** Epoch milliseconds on the device's clock. */
  lastActiveAt: number;
  hasPin: boolean;
}

interface SessionState {
  /** False until the stored sessions have been checked at launch. */
  isRestored: boolean;
  isSharedDevice: boolean;
  /** At most one, unless the device is shared. */
  sessions: StoredSession[];
  activeUserId: string | null;
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  isRestored: false,
  isSharedDevice: false,
  sessions: [],
  activeUserId: null,
  endReason: null,
};

export const PERSISTED_SESSION_KEYS = ['isSharedDevice', 'sessions', 'activeUserId'];

function findActiveSession({ sessions, activeUserId }: SessionState): StoredSession | undefined {
  return sessions.find(({ user }) => user.id === activeUserId);
}

function isPinRequired(state: SessionState): boolean {
  return state.isSharedDevice && findActiveSession(state)?.hasPin === false;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored(state) {
      state.isRestored = true;
    },
    sessionStored(state, { payload: session }: PayloadAction<StoredSession>) {
      const others = state.sessions.filter(({ user }) => user.id !== session.user.id);
      state.sessions = [...others, session];
    },
    sessionErased(state, { payload: userId }: PayloadAction<string>) {
      state.sessions = state.sessions.filter(({ user }) => user.id !== userId);
    },
    sessionStarted(state, { payload: userId }: PayloadAction<string>) {
      state.activeUserId = userId;
      state.endReason = null;
    },
    sessionEnded(state, { payload: reason }: PayloadAction<SessionEndReason>) {
      state.activeUserId = null;
      state.endReason = reason;
    },
    activityRecorded(state, { payload: lastActiveAt }: PayloadAction<number>) {
      const session = findActiveSession(state);
      if (session) session.lastActiveAt = lastActiveAt;
    },
    pinChosen(state) {
      const session = findActiveSession(state);
      if (session) session.hasPin = true;
    },
    sharedDeviceChanged(state, { payload: isSharedDevice }: PayloadAction<boolean>) {
      state.isSharedDevice = isSharedDevice;
      for (const session of state.sessions) session.hasPin = false;
    },
    userRefreshed(state, { payload: user }: PayloadAction<User>) {
      const session = findActiveSession(state);
      if (session?.user.id === user.id) {
        // The server may not have heard yet that the tour was finished here.
        session.user = { ...user, tourDone: user.tourDone || session.user.tourDone };
      }
    },
    userTourCompleted(state) {
      const session = findActiveSession(state);
      if (session) session.user.tourDone = true;
    },
  },
  selectors: {
    selectActiveSession: findActiveSession,
    /** Null while signed out, while locked, and until a required PIN has been chosen. */
    selectCurrentUser: (state) =>
      isPinRequired(state) ? null : (findActiveSession(state)?.user ?? null),
    selectIsPinRequired: isPinRequired,
    selectIsSessionRestored: (state) => state.isRestored,
    selectIsSharedDevice: (state) => state.isSharedDevice,
    selectSessionEndReason: (state) => state.endReason,
    selectStoredSessions: (state) => state.sessions,
  },
});

export const {
  activityRecorded,
  pinChosen,
  sessionEnded,
  sessionErased,
  sessionRestored,
  sessionStarted,
  sessionStored,
  sharedDeviceChanged,
  userRefreshed,
  userTourCompleted,
} = sessionSlice.actions;

export const {
  selectActiveSession,
  selectCurrentUser,
  selectIsPinRequired,
  selectIsSessionRestored,
  selectIsSharedDevice,
  selectSessionEndReason,
  selectStoredSessions,
} = sessionSlice.selectors;

export const selectUnlockableUsers = createSelector([selectStoredSessions], (sessions) =>
  sessions
    .filter(({ hasPin }) => hasPin)
    .map(({ user }) => user)
    .sort((first, second) => first.displayName.localeCompare(second.displayName)),
);
