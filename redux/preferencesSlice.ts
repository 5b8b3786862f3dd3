import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { VoiceLanguage } from '@/constants/voiceLanguages';

/** Settings of the device. They outlast a sign-out. */
interface PreferencesState {
  tourDone: boolean;
  voiceLanguage: VoiceLanguage;
}

const initialState: PreferencesState = { tourDone: false, voiceLanguage: 'en-AU' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    deviceTourCompleted(state) {
      state.tourDone = true;
    },
    tourReplayRequested(state) {
      state.tourDone = false;
    },
    voiceLanguageSelected(state, { payload: language }: PayloadAction<VoiceLanguage>) {
      state.voiceLanguage = language;
    },
  },
  selectors: {
    selectIsDeviceTourDone: (state) => state.tourDone,
    selectVoiceLanguage: (state) => state.voiceLanguage,
  },
});

export const { deviceTourCompleted, tourReplayRequested, voiceLanguageSelected } =
  preferencesSlice.actions;
export const { selectIsDeviceTourDone, selectVoiceLanguage } = preferencesSlice.selectors;
