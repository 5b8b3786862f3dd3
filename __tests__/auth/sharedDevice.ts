import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, buildUser, pressButton, renderApp } from '@/__tests__/support';
import { startSession } from '@/utils/session';

export const PIN = '2580';
export const jess = buildUser({ id: 'jess', displayName: 'Jess Carter' });

export async function enterPin(pin) {
  await screen.findByLabelText('0 of 4 digits entered');
  for (const digit of pin) await act(async () => fireEvent.press(screen.getByText(digit)));
}

export async function choosePin() {
  await enterPin(PIN);
  await enterPin(PIN);
  await screen.findByTestId('current-user-bar');
}

export async function enableSharedDevice(user = buildUser()) {
  const result = await renderApp({ url: '/settings', user });
  await pressButton(/Shared device/);
  await pressButton('Turn on and choose a PIN');
  return result;
}

export async function renderSharedDevice(user) {
  const result = await enableSharedDevice(user);
  await choosePin();
  return result;
}

export async function advanceIdleTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(5000);
}

export async function switchToNewUser(store, user) {
  await pressButton('Lock');
  await act(() => store.dispatch(startSession({ token: `token-${user.id}`, user })));
  await choosePin();
}

export async function unlockAs(displayName) {
  await pressButton(displayName);
  await enterPin(PIN);
}
