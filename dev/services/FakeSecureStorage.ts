import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/types';

const KEY_PREFIX = 'fakeSecureStorage.';

/** Unencrypted. It persists, so that a reload of the preview is a cold start. */
export class FakeSecureStorage implements SecureStorage {
  getItem = (key: string) => AsyncStorage.getItem(KEY_PREFIX + key);
  setItem = (key: string, value: string) => AsyncStorage.setItem(KEY_PREFIX + key, value);
  deleteItem = (key: string) => AsyncStorage.removeItem(KEY_PREFIX + key);
}
