import { expect, test } from './support';
import { getMessageField, sendRequest } from './support/chat';

function getBanner(page) {
  return page.getByRole('alert').filter({ hasText: /No connection · last updated/ });
}

test('acceptance 11: in airplane mode Confirm is disabled and shows "No connection"', async ({
  page,
  context,
  app,
}) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Sign Ava in at 8:15');
  const confirmButton = reply.getByRole('button', { name: 'Confirm' });
  const confirmRequests = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/confirm') && confirmRequests.push(request),
  );

  await context.setOffline(true);
  await expect(reply.getByText(/No connection/)).toBeVisible();
  await confirmButton.click({ force: true });

  await expect(confirmButton).toBeDisabled();
  await context.setOffline(false);
  await expect(confirmButton).toBeEnabled();
  expect(confirmRequests).toEqual([]);
});

test('typed text survives a lost connection', async ({ page, context, app }) => {
  await app.signIn('jess.carter');
  await getMessageField(page).fill('Wet nappy for Kai');

  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await context.setOffline(false);

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeEnabled();
  await expect(getMessageField(page)).toHaveValue('Wet nappy for Kai');
});

test('a cold start with an unreachable server shows the cached ratios', async ({ page, app }) => {
  await app.signIn('jess.carter', { url: '/ratios' });
  await expect(page.getByText('Whole service')).toBeVisible();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('/ratios'));

  await app.setFault('offline');
  await page.reload();

  await expect(getBanner(page)).toHaveText(/last updated 10:0\d/);
  await expect(page.getByText('Whole service')).toBeVisible();
});

test('a captive portal never makes a card say "Saved"', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Sign Ava in at 8:15');
  await page.route('**/confirm', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );

  await reply.getByRole('button', { name: 'Confirm' }).click();

  await expect(reply.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(reply.getByText(/Saved/)).toBeHidden();
});

test("a manager's balance, chat and Team data leave the device at sign-out", async ({
  page,
  app,
}) => {
  await app.signIn('priya.nair');
  await expect(await sendRequest(page, "What's Noah's balance?")).toContainText('$184.50');
  await app.navigate('/team');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('/team'));
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/\b184\.?50\b/);

  await app.signOut();
  await app.signInWithForm('jess.carter');
  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(getMessageField(page)).toBeVisible();
  await expect(page.getByText(/Noah's balance|184\.50/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Noah's balance|\/team/,
  );
});
