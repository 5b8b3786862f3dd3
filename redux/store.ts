import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore } from 'redux-persist';

import type { DeviceServices } from '@/services/types';

import { centreSlice } from './centreSlice';
import { challengeSlice } from './challengeSlice';
import { chatSlice } from './chatSlice';
import { formDraftSlice } from './formDraftSlice';
import { liveUpdatesSlice } from './liveUpdatesSlice';
import { preferencesSlice } from './preferencesSlice';
import { rollSlice } from './rollSlice';
import { PERSISTED_SESSION_KEYS, sessionSlice } from './sessionSlice';

// With a timeout, a slow read at launch would be replaced by the initial state.
const persistConfig = { storage: AsyncStorage, timeout: 0 };

function createRootReducer() {
  return combineReducers({
    session: persistReducer(
      { ...persistConfig, key: 'session', whitelist: PERSISTED_SESSION_KEYS },
      sessionSlice.reducer,
    ),
    challenge: challengeSlice.reducer,
    roll: persistReducer({ ...persistConfig, key: 'roll' }, rollSlice.reducer),
    centre: persistReducer({ ...persistConfig, key: 'centre' }, centreSlice.reducer),
    chat: chatSlice.reducer,
    formDraft: formDraftSlice.reducer,
    liveUpdates: liveUpdatesSlice.reducer,
    preferences: persistReducer({ ...persistConfig, key: 'preferences' }, preferencesSlice.reducer),
  });
}

export function createAppStore(services: DeviceServices) {
  const store = configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: { ignoredActions: [FLUSH, PERSIST] },
      }),
  });
  return { store, persistor: persistStore(store) };
}

export type PersistedStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = PersistedStore['store']['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  DeviceServices,
  UnknownAction
>;
