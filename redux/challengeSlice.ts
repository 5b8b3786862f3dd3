import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schema } from '@/utils/api/types';

import { sessionStarted } from './sessionSlice';

export type LoginChallenge = Schema<'LoginChallenge'>;

/** The sign-in that awaits its code. Not persisted, because it can hold an authenticator secret. */
interface ChallengeState {
  current: LoginChallenge | null;
}

const initialState: ChallengeState = { current: null };

export const challengeSlice = createSlice({
  name: 'challenge',
  initialState,
  reducers: {
    challengeIssued: (_state, { payload }: PayloadAction<LoginChallenge>) => ({ current: payload }),
  },
  extraReducers: (builder) => builder.addCase(sessionStarted, () => initialState),
  selectors: { selectChallenge: (state) => state.current },
});

export const { challengeIssued } = challengeSlice.actions;
export const { selectChallenge } = challengeSlice.selectors;
