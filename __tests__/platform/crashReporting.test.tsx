import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { act, screen } from '@testing-library/react-native';
import { minutesToMilliseconds } from 'date-fns';
import { router } from 'expo-router';

import { advanceIdleTime, renderSharedDevice } from '@/__tests__/auth/sharedDevice';
import { mockApiError, pressButton, renderApp, renderWithProviders } from '@/__tests__/support';
import { MoreMenu } from '@/components/card/settings/MoreMenu';
import { crashReporter } from '@/services/native/crashReporter';
import { apiPatch } from '@/utils/api/requests';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn() }));
jest.mock('@/components/card/settings/MoreMenu', () => ({ MoreMenu: jest.fn() }));

test('the user id is set', async () => {
  const { services } = await renderWithProviders(null);

  expect(services.crashReporter.userId).toBe('priya');
});

test('a failed call is reported with only its route template and status', async () => {
  mockApiError('patch', '/actions/:id', 409, { message: 'Ava Thompson is already signed in.' });
  const { services } = await renderWithProviders(null);

  const request = apiPatch('/actions/{id}', {
    path: { id: 'action-for-Ava' },
    query: { name: 'Ava' },
    body: { text: 'Sign Ava in' },
  });
  await expect(request).rejects.toThrow('Ava Thompson');

  const [report] = services.crashReporter.errors;
  expect(report.message).toBe('PATCH /actions/{id} failed: 409');
  expect(JSON.stringify(report, Object.getOwnPropertyNames(report))).not.toMatch(/Ava/);
});

test('a failure of Crashlytics is logged, not thrown', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  getCrashlytics.mockImplementation(() => {
    throw new Error('No Firebase app');
  });

  crashReporter.recordError(new Error('GET /ratios failed: 500'));

  expect(warn).toHaveBeenCalledWith('Crashlytics call failed.', new Error('No Firebase app'));
});

describe('a screen that throws', () => {
  const renderError = new Error('Render failed');

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    MoreMenu.mockImplementation(() => {
      throw renderError;
    });
  });

  test('is reported', async () => {
    const { services } = await renderApp({ url: '/more' });

    expect(services.crashReporter.errors).toContain(renderError);
  });

  test('does not stop a shared device from locking', async () => {
    await renderSharedDevice();
    act(() => router.navigate('/more'));
    await advanceIdleTime(minutesToMilliseconds(15));

    await pressButton('Restart');

    expect(await screen.findByText("Who's this?")).toBeOnTheScreen();
  });

  test('offers a restart that keeps the session', async () => {
    await renderApp({ url: '/more' });
    MoreMenu.mockReturnValue(null);

    await pressButton('Restart');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });
});
