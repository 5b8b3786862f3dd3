import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildUser, mockApi, mockApiError, pressButton, renderApp } from '@/__tests__/support';

import { enterCode, signInAs, smsChallenge, submitPassword } from './signIn';

const enrolment = { secret: 'ABCDEFGH', uri: 'otpauth://totp/Gumleaf:priya?secret=ABCDEFGH' };
const authenticatorChallenge = {
  ...smsChallenge,
  method: 'authenticator',
  mobileSuffix: null,
  resendAfterSeconds: null,
};

async function startChallenge(challenge = smsChallenge) {
  mockApi('post', '/auth/login', challenge);
  await submitPassword();
}

beforeEach(() => renderApp({ user: null }));

test('a password and a code lead to the tour on a fresh install', async () => {
  await signInAs(buildUser());

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('the portal option is sent with the password', async () => {
  const requests = mockApi('post', '/auth/login', smsChallenge);

  fireEvent.press(await screen.findByText('Portal staff'));
  await submitPassword();

  await screen.findByText('We sent 6 digits to •••• ••• 156.');
  expect(requests[0].body.loginKind).toBe('portal');
});

test('an empty form shows an error for each field', async () => {
  await pressButton('Continue');

  expect(await screen.findByText('Enter your username or email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('a refused password shows the reason and keeps the username', async () => {
  mockApiError('post', '/auth/login', 400, { message: "That username or password isn't right." });

  await submitPassword();

  expect(await screen.findByText("That username or password isn't right.")).toBeOnTheScreen();
  expect(screen.getByLabelText('Username or email')).toHaveDisplayValue('priya.nair');
});

test('a wrong code shows the remaining tries', async () => {
  mockApiError('post', '/auth/verify', 400, { code: 'code_not_accepted', attemptsRemaining: 4 });
  await startChallenge();

  await enterCode('111111');

  expect(await screen.findByText('Code not accepted. 4 tries left.')).toBeOnTheScreen();
});

test('a code pasted after a rejected one replaces it', async () => {
  const requests = mockApiError('post', '/auth/verify', 400, { attemptsRemaining: 4 });
  await startChallenge();
  await enterCode('111111');
  await screen.findByText(/4 tries left/);

  await enterCode('111111482 913');

  await waitFor(() => expect(requests.map(({ body }) => body.code)).toEqual(['111111', '482913']));
});

test('a lockout replaces the code field with a countdown', async () => {
  mockApiError('post', '/auth/verify', 429, { code: 'account_locked', retryAfterSeconds: 900 });
  await startChallenge();

  await enterCode('111111');

  expect(await screen.findByText(/sign in again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('an expired challenge leads back to sign-in with the password cleared', async () => {
  mockApiError('post', '/auth/verify', 400, { code: 'challenge_expired' });
  await startChallenge();
  await enterCode('111111');

  await pressButton('Back to sign-in');

  expect(await screen.findByLabelText('Password')).toHaveDisplayValue('');
});

test('a new code can be requested only after the cooldown', async () => {
  mockApi('post', '/auth/resend', smsChallenge);
  await startChallenge();
  expect(await screen.findByRole('button', { name: /Send a new code in 0:/ })).toBeDisabled();

  act(() => jest.advanceTimersByTime(31_000));
  await pressButton('Send a new code');

  expect(await screen.findByText("We've sent a new code.")).toBeOnTheScreen();
});

test('an authenticator user is not offered an SMS', async () => {
  await startChallenge(authenticatorChallenge);

  await screen.findByText('Enter the 6 digits from your authenticator app.');
  expect(screen.queryByText(/Send a new code/)).toBeNull();
});

test('a user with no second factor sees the QR code and the key', async () => {
  await startChallenge({ ...authenticatorChallenge, enrolment });

  expect(await screen.findByLabelText('QR code for your authenticator app')).toBeOnTheScreen();
  expect(screen.getByText('ABCD EFGH')).toBeOnTheScreen();
});

test('the enrolment link says when no authenticator app is installed', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler'));
  await startChallenge({ ...authenticatorChallenge, enrolment });

  await pressButton('Open authenticator app');

  expect(openUrl).toHaveBeenCalledWith(enrolment.uri);
  expect(await screen.findByText('No authenticator app on this device')).toBeOnTheScreen();
});

test('a forgotten password requests a link by email', async () => {
  const requests = mockApi('post', '/auth/password-reset', undefined);
  await pressButton('Forgot your password?');

  fireEvent.changeText(await screen.findByLabelText('Email'), 'priya@example.com ');
  await pressButton('Send link');

  await screen.findByText('Check your email');
  expect(requests[0].body).toEqual({ email: 'priya@example.com' });
});
