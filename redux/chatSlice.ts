import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded, sessionErased, sessionStarted } from './sessionSlice';

interface ChatState {
  activeUserId: string | null;
  /** A locked user's unsent text stays here until they unlock. */
  draftByUserId: Partial<Record<string, string>>;
}

const initialState: ChatState = { activeUserId: null, draftByUserId: {} };

function getDraft({ activeUserId, draftByUserId }: ChatState): string {
  return activeUserId ? (draftByUserId[activeUserId] ?? '') : '';
}

function setDraft(state: ChatState, text: string): void {
  if (state.activeUserId) state.draftByUserId[state.activeUserId] = text;
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload: text }: PayloadAction<string>) {
      setDraft(state, text);
    },
    /** Puts the request's text back in front of anything typed since it was sent. */
    requestFailed(state, { payload: text }: PayloadAction<string>) {
      const draft = getDraft(state);
      if (draft !== text) setDraft(state, `${text} ${draft}`.trim());
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: userId }) => {
        state.activeUserId = userId;
      })
      .addCase(sessionEnded, (state) => {
        state.activeUserId = null;
      })
      .addCase(sessionErased, (state, { payload: userId }) => {
        delete state.draftByUserId[userId];
      }),
  selectors: { selectDraft: getDraft },
});

export const { draftChanged, requestFailed } = chatSlice.actions;
export const { selectDraft } = chatSlice.selectors;
