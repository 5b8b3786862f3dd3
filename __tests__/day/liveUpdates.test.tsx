import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildRollReport } from '@/__tests__/safety/rollReport';
import {
  advanceTime,
  buildTwoCentreManager,
  FakeWebSocket,
  mockApi,
  mockApiError,
  renderApp,
  SESSION_TOKEN,
  setAppState,
} from '@/__tests__/support';

import { buildBreachReport, buildBriefingReport, buildRatioReport } from './fixtures';

const banksiaChange = { type: 'centreChanged', centreId: 'banksia', isCareOnly: false };
const careChange = { ...banksiaChange, isCareOnly: true };

function getSocket() {
  return FakeWebSocket.instances.at(-1);
}

async function emitMessage(message) {
  await act(async () => getSocket().emit('message', { data: JSON.stringify(message) }));
}

async function emitClose(code = 1006) {
  await act(async () => getSocket().emit('close', { code }));
}

/** Opens Ratios, after which the server has a breach. Returns the requests that follow. */
async function openSubscribedApp() {
  mockApi('get', '/ratios', [buildRatioReport()]);
  await renderApp({ url: '/ratios', user: buildTwoCentreManager() });
  await screen.findByTestId('service-ratio');
  getSocket().emit('open');
  await emitMessage({ type: 'subscribed' });
  return mockApi('get', '/ratios', [buildBreachReport()]);
}

test('the token is sent as a message and not in the URL', async () => {
  await openSubscribedApp();

  expect(getSocket().url).toMatch(/^wss?:\/\/[^?]+\/events$/);
  expect(getSocket().sentMessages).toEqual([SESSION_TOKEN]);
});

test('a change at the selected centre updates the screen', async () => {
  await openSubscribedApp();

  await emitMessage(banksiaChange);

  expect(await screen.findByText('Breach')).toBeVisible();
});

test('a change at another centre refetches nothing', async () => {
  const requests = await openSubscribedApp();

  await emitMessage({ type: 'centreChanged', centreId: 'riverside' });
  await advanceTime(2000);

  expect(requests).toHaveLength(0);
});

test('a care record does not refetch ratios', async () => {
  const requests = await openSubscribedApp();

  await emitMessage(careChange);
  await advanceTime(2000);

  expect(requests).toHaveLength(0);
});

test('a care record refetches the summary', async () => {
  await openSubscribedApp();
  const requests = mockApi('get', '/summary', []);
  act(() => router.push('/summary'));
  await waitFor(() => expect(requests).toHaveLength(1));
  await advanceTime(1000);

  await emitMessage(careChange);

  await waitFor(() => expect(requests).toHaveLength(2));
});

test('an attendance record in a burst of care records refetches ratios', async () => {
  await openSubscribedApp();

  for (const change of [careChange, banksiaChange, careChange]) await emitMessage(change);

  expect(await screen.findByText('Breach')).toBeVisible();
});

describe('the emergency roll, while its screen is closed', () => {
  const MINUTE_MS = 60_000;

  async function trackRollRequests(report = buildRollReport()) {
    await openSubscribedApp();
    // A breach would put the roll's staff on screen.
    mockApi('get', '/ratios', [buildRatioReport()]);
    return mockApi('get', '/emergency-roll', [report]);
  }

  test('is refetched at once after an attendance record', async () => {
    const requests = await trackRollRequests();

    await emitMessage(banksiaChange);

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('is polled after five minutes while the socket is subscribed', async () => {
    const requests = await trackRollRequests();

    await advanceTime(4 * MINUTE_MS);
    await advanceTime(1000);
    expect(requests).toHaveLength(0);

    await advanceTime(MINUTE_MS);
    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('is polled after one minute once the socket has closed', async () => {
    const requests = await trackRollRequests();
    await emitClose();

    await advanceTime(MINUTE_MS);

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('gains a stale-heartbeat note when opened, with no event', async () => {
    const note = { code: 'stale_heartbeat', tone: 'warning', title: 'Last heard 09:40', text: '' };
    await trackRollRequests(buildRollReport({ notes: [note] }));
    await advanceTime(10_000);

    act(() => router.push('/emergency-roll'));

    expect(await screen.findByText(/Last heard 09:40/)).toBeVisible();
  });
});

test('a burst of changes causes one refetch at once and one after it', async () => {
  const requests = await openSubscribedApp();

  await act(async () => {
    const event = { data: JSON.stringify(banksiaChange) };
    for (let index = 0; index < 20; index += 1) getSocket().emit('message', event);
  });
  await waitFor(() => expect(requests).toHaveLength(2));
  await advanceTime(5000);

  expect(requests).toHaveLength(2);
});

test('a covered screen is refetched only when it is shown again', async () => {
  const requests = mockApi('get', '/briefing', [buildBriefingReport()]);
  await openSubscribedApp();
  act(() => router.push('/briefing'));
  await screen.findByTestId('forecast-chart');
  act(() => router.push('/settings'));

  await emitMessage(banksiaChange);
  await advanceTime(2000);
  expect(requests).toHaveLength(1);

  act(() => router.back());
  await waitFor(() => expect(requests).toHaveLength(2));
});

test('the badge says Live only while the socket is subscribed', async () => {
  await openSubscribedApp();
  expect(screen.getByText(/^Live /)).toBeVisible();

  await emitClose();

  expect(screen.getByText(/^Updated /)).toBeVisible();
});

test('the reconnection delay doubles up to 30 seconds', async () => {
  await openSubscribedApp();

  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const closedSocket = getSocket();
    act(() => {
      closedSocket.emit('close', { code: 1006 });
      jest.advanceTimersByTime(maxDelayMs / 2 - 1);
      expect(getSocket()).toBe(closedSocket);
      jest.advanceTimersByTime(maxDelayMs / 2 + 1);
      expect(getSocket()).not.toBe(closedSocket);
    });
  }
});

test('a reconnection fetches the changes that were missed', async () => {
  await openSubscribedApp();
  await emitClose();
  await advanceTime(1000);

  await emitMessage({ type: 'subscribed' });

  expect(await screen.findByText('Breach')).toBeVisible();
});

test('the socket is open only in the foreground', async () => {
  await openSubscribedApp();

  await setAppState('background');
  expect(getSocket().isClosed).toBe(true);

  await setAppState('active');
  expect(getSocket().isClosed).toBe(false);
});

test('a socket closed for a revoked session returns to sign-in', async () => {
  await openSubscribedApp();
  mockApiError('get', '/me', 401, { code: 'session_expired' });

  await emitClose(4403);

  await waitFor(() => expect(screen).toHavePathname('/auth/sign-in'));
});
