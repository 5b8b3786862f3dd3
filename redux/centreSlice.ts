import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const ALL_CENTRES = 'all';

interface CentreState {
  /** A centre id or `ALL_CENTRES`, for each user with a session on this device. */
  selectionByUserId: Partial<Record<string, string>>;
}

const initialState: CentreState = { selectionByUserId: {} };

export const centreSlice = createSlice({
  name: 'centre',
  initialState,
  reducers: {
    centreSelected(state, { payload }: PayloadAction<{ userId: string; selection: string }>) {
      state.selectionByUserId[payload.userId] = payload.selection;
    },
    centreSelectionCleared(state, { payload: userId }: PayloadAction<string>) {
      delete state.selectionByUserId[userId];
    },
  },
});

export const { centreSelected, centreSelectionCleared } = centreSlice.actions;
