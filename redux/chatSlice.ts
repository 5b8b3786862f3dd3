import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

interface ChatState {
  /** Unsent text for each user, so that it outlasts the lock screen of a shared device. */
  draftByUserId: Partial<Record<string, string>>;
}

type DraftAction = PayloadAction<{ userId: string; text: string }>;

const initialState: ChatState = { draftByUserId: {} };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload }: DraftAction) {
      state.draftByUserId[payload.userId] = payload.text;
    },
    /** Puts the request's text back in front of anything typed since it was sent. */
    requestFailed(state, { payload: { userId, text } }: DraftAction) {
      const draft = state.draftByUserId[userId] ?? '';
      if (draft !== text) state.draftByUserId[userId] = `${text} ${draft}`.trim();
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectDraft: (state, userId: string) => state.draftByUserId[userId] ?? '',
  },
});

export const { draftChanged, requestFailed } = chatSlice.actions;
export const { selectDraft } = chatSlice.selectors;
