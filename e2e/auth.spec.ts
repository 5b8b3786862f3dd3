import { execFileSync } from 'node:child_process';

import { expect, test } from './support';
import {
  choosePin,
  enterCode,
  enterPin,
  exhaustCodeAttempts,
  submitPassword,
} from './support/auth';
import { sendRequest } from './support/chat';
import { rootDirectory } from './support/paths';

function generateAuthenticatorCode(secret: string, serverTime: string) {
  const script = 'import pyotp, sys; print(pyotp.TOTP(sys.argv[1]).at(int(sys.argv[2])), end="")';
  const seconds = String(Math.floor(Date.parse(serverTime) / 1000));
  return execFileSync('scripts/with-server-env.sh', ['python', '-c', script, secret, seconds], {
    cwd: rootDirectory,
    encoding: 'utf8',
  });
}

test.describe('signed out', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.loadScenario();
    await page.goto('/');
  });

  test('portal staff sign in with a password and an SMS code', async ({ page, app }) => {
    await page.getByText('Portal staff').click();
    await submitPassword(page, 'Alex.Reid@example.com');
    await enterCode(page, await app.readSmsCode());

    await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  });

  test('five wrong codes lock the account for the next sign-in too', async ({ page, app }) => {
    await submitPassword(page, 'jess.carter');
    await exhaustCodeAttempts(page, await app.readSmsCode());

    await page.getByRole('button', { name: 'Back to sign-in' }).click();
    await submitPassword(page, 'jess.carter');

    await expect(page.getByText(/locked .* Try again in 15 minutes/)).toBeVisible();
  });

  test('a user with no second factor enrols an authenticator', async ({ page }) => {
    const loginResponse = page.waitForResponse('**/auth/login');
    await submitPassword(page, 'nina.kovac');
    const serverTime = (await loginResponse).headers()['x-server-time'];
    const secret = (await page.getByTestId('setup-key').innerText()).replaceAll(' ', '');

    await page.getByRole('button', { name: "I've added it" }).click();
    await enterCode(page, generateAuthenticatorCode(secret, serverTime));

    await expect(page.getByRole('button', { name: 'Skip' })).toBeVisible();
  });

  test('a forgotten password is replaced through the emailed link', async ({ page, app }) => {
    await page.getByRole('button', { name: 'Forgot your password?' }).click();
    await page.getByLabel('Email', { exact: true }).fill('jess.carter@example.com');
    await page.getByRole('button', { name: 'Send link' }).click();
    await expect(page.getByText('Check your email')).toBeVisible();

    const [email] = await app.callDevRoute('mail');
    await page.goto(email.body.match(/http\S+/)[0]);
    await page.getByLabel('New password', { exact: true }).fill('wattle-and-banksia');
    await page.getByLabel('New password confirmation').fill('wattle-and-banksia');
    await page.getByRole('button', { name: 'Save password' }).click();
    await expect(page.getByText('Password saved')).toBeVisible();

    await page.goto('/');
    await submitPassword(page, 'jess.carter', 'wattle-and-banksia');
    await expect(page.getByText('Enter your code')).toBeVisible();
  });
});

async function enableSharedDevice(page, app, pin) {
  await app.navigate('/settings');
  await page.getByRole('button', { name: /Shared device/ }).click();
  await page.getByRole('button', { name: 'Turn on and choose a PIN' }).click();
  await choosePin(page, pin);
  await expect(page.getByTestId('chat-screen')).toBeVisible();
}

test('a session ended on the server returns to sign-in with an explanation', async ({
  page,
  app,
}) => {
  const rollRequest = page.waitForRequest('**/emergency-roll?*', { timeout: 60_000 });
  await app.signIn('jess.carter');
  const { authorization } = (await rollRequest).headers();

  await page.request.post(`${app.apiUrl}/auth/logout`, { headers: { authorization } });
  await page.reload();

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test("a shared device keeps each user's chat and permissions apart", async ({ page, app }) => {
  const managerRequest = 'Who is on leave today?';
  await app.signIn('priya.nair');
  await sendRequest(page, managerRequest);
  await enableSharedDevice(page, app, '2580');

  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await page.getByRole('button', { name: "I'm not on the list" }).click();
  await app.signInWithForm('jess.carter');
  await choosePin(page, '1397');
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect(page.getByText('Good morning, Jess')).toBeVisible();
  await expect(page.getByText(managerRequest)).toBeHidden();
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: /Emergency roll/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Team/ })).toBeHidden();

  await app.setFault('offline');
  await page.reload();
  await page.getByRole('button', { name: 'Priya Nair' }).click();
  await enterPin(page, '2580');
  await expect(page.getByTestId('current-user-bar')).toContainText('Priya Nair');
  await expect(page.getByText(managerRequest)).toBeVisible();
});

test('a half-written incident is back after the device is unlocked', async ({ page, app }) => {
  const description = 'Tripped on the edge of the sandpit';
  await app.signIn('priya.nair');
  await enableSharedDevice(page, app, '2580');
  await app.navigate('/incident');
  await page.getByLabel('What happened').fill(description);

  await page.getByRole('button', { name: 'Lock', exact: true }).click();
  await page.getByRole('button', { name: 'Priya Nair' }).click();
  await enterPin(page, '2580');

  await expect(page.getByLabel('What happened')).toHaveValue(description);
});
