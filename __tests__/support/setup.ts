import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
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
  jest.clearAllTimers();
  server.resetHandlers();
  resetNetwork();
  resetAppState();
  FakeWebSocket.instances = [];
  setSessionToken(null);
  closeQueryCache();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
  recordUserActivity();
  await AsyncStorage.clear();
});

afterAll(() => server.close());
