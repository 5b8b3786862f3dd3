import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';

const initialState = { draft: '' };

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    draftChanged(state, { payload: text }: PayloadAction<string>) {
      state.draft = text;
    },
    /** Puts the request's text back in front of anything typed since it was sent. */
    requestFailed(state, { payload: text }: PayloadAction<string>) {
      if (state.draft !== text) state.draft = `${text} ${state.draft}`.trim();
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectDraft: (state) => state.draft,
  },
});

export const { draftChanged, requestFailed } = chatSlice.actions;
export const { selectDraft } = chatSlice.selectors;
