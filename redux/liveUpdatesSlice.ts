import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const liveUpdatesSlice = createSlice({
  name: 'liveUpdates',
  initialState: { isSubscribed: false },
  reducers: {
    subscriptionChanged(state, { payload }: PayloadAction<boolean>) {
      state.isSubscribed = payload;
    },
  },
  selectors: { selectIsSubscribed: (state) => state.isSubscribed },
});

export const { subscriptionChanged } = liveUpdatesSlice.actions;
export const { selectIsSubscribed } = liveUpdatesSlice.selectors;
