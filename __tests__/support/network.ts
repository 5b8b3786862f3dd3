import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { server } from './api';
import { apiUrl } from './apiUrl';

const listeners = new Set();
let isConnected = true;

export function resetNetwork() {
  isConnected = true;
  NetInfo.addEventListener.mockImplementation((listener) => {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  });
}

/** Switches airplane mode off or on, and waits until a mounted app has noticed. */
export async function setOnline(isOnline) {
  isConnected = isOnline;
  server.use(http.all(apiUrl('/*'), () => (isConnected ? undefined : HttpResponse.error())));
  if (listeners.size === 0) return;

  act(() => listeners.forEach((listener) => listener({ isConnected })));
  await waitFor(() => expect(onlineManager.isOnline()).toBe(isOnline));
}
