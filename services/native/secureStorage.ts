import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../types';

// iOS can launch the app while the screen is locked, and a failed read would end the session.
// This keychain class is readable then, and is never restored to another device from a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, options),
};
