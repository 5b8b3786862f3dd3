import { expect, test } from '../support';
import {
  choosePin,
  enterCode,
  enterPin,
  exhaustCodeAttempts,
  submitPassword,
} from '../support/auth';

test('sign-in and code', async ({ page, app, captureScreen }) => {
  await app.loadScenario();
  await page.goto('/');
  await expect(page.getByText('Welcome to Gumleaf')).toBeVisible();
  await captureScreen('sign-in');

  await submitPassword(page, 'priya.nair', 'wrong-password');
  await expect(page.getByText(/isn't right/)).toBeVisible();
  await captureScreen('sign-in-refused');

  await submitPassword(page, 'priya.nair');
  await enterCode(page, '482913');
  await expect(page.getByText('Code not accepted')).toBeVisible();
  await captureScreen('code-rejected');

  await page.getByRole('button', { name: 'Back' }).click();
  await submitPassword(page, 'jess.carter');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await exhaustCodeAttempts(page, await app.readSmsCode());
  await captureScreen('code-locked');

  await page.getByRole('button', { name: 'Back to sign-in' }).click();
  await submitPassword(page, 'nina.kovac');
  await expect(page.getByTestId('setup-key')).toBeVisible();
  await captureScreen('enrol');
});

test('password reset', async ({ page, app, captureScreen }) => {
  await app.loadScenario();
  await page.goto('/');
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByLabel('Email', { exact: true }).fill('jess.carter@example.com');
  await captureScreen('forgot-password');

  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen('forgot-password-sent');

  const [email] = await app.callDevRoute('mail');
  await page.goto(email.body.match(/http\S+/)[0]);
  await captureScreen('password-page');

  await page.goto(`${app.apiUrl}/admin/`);
  await captureScreen('admin-sign-in');
});

test('shared device', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/settings' });
  await page.getByRole('button', { name: /Shared device/ }).click();
  await captureScreen('shared-device-enable');

  await page.getByRole('button', { name: 'Turn on and choose a PIN' }).click();
  await captureScreen('shared-device-choose-pin');

  await choosePin(page, '2580');
  await captureScreen('shared-device-chat');

  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await captureScreen('shared-device-locked');

  await page.getByRole('button', { name: 'Jess Carter' }).click();
  await enterPin(page, '1111');
  await captureScreen('shared-device-wrong-pin');

  for (let attempt = 0; attempt < 4; attempt++) await enterPin(page, '1111');
  await captureScreen('shared-device-erased');
});
