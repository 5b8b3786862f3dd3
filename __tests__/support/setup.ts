import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { setApiBaseUrl, setSessionToken } from '@/utils/api/client';
import { closeQueryCache } from '@/utils/api/queryCache';
import { recordUserActivity } from '@/utils/userActivity';

import { server } from './api';
import { apiUrl } from './apiUrl';
import { resetAppState } from './appState';
import { FakeWebSocket } from './FakeWebSocket';
import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 5000 });
setApiBaseUrl(apiUrl(''));

beforeAll(() => {
  server.listen();
  Object.defineProperty(globalThis, 'WebSocket', {
    value: FakeWebSocket,
    configurable: true,
    writable: true,
  });
});

beforeEach(async () => {
  server.resetHandlers();
  resetNetwork();
  resetAppState();
  FakeWebSocket.instances = [];
  onlineManager.setOnline(true);
  recordUserActivity();
  await AsyncStorage.clear();
});

// A late response would otherwise start a cache write that outlives the test file's fake clock.
afterEach(() => {
  setSessionToken(null);
  closeQueryCache();
  jest.clearAllTimers();
});

afterAll(() => server.close());
