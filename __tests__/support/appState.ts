import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

export function resetAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}
