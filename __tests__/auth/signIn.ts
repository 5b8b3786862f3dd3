import { fireEvent, screen } from '@testing-library/react-native';

import { mockApi, pressButton } from '@/__tests__/support';

export const smsChallenge = {
  challengeId: 'challenge-1',
  method: 'sms',
  mobileSuffix: '156',
  resendAfterSeconds: 30,
  enrolment: null,
};

export async function submitPassword() {
  fireEvent.changeText(await screen.findByLabelText('Username or email'), 'priya.nair');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-horse');
  await pressButton('Continue');
}

export async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

export async function signInAs(user) {
  mockApi('post', '/auth/login', smsChallenge);
  mockApi('post', '/auth/verify', { token: `token-${user.id}`, user });
  mockApi('get', '/me', user);
  await submitPassword();
  await enterCode('482913');
}
