import { expect, test } from './support';
import { sendRequest } from './support/chat';
import { confirmSheet, getButton } from './support/records';

const DANGER_COLOR = 'rgb(196, 40, 60)';
const WARNING_COLOR = 'rgb(138, 90, 0)';
const REFUSAL = "Your account doesn't have access to that";

test('acceptance 6: nine babies with two educators is a breach, in red', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Sign Ava in at 8:15');
  await getButton(reply, 'Confirm').click();
  await expect(reply).toContainText('Saved');

  await page.getByRole('tab', { name: 'Ratios, in breach' }).click();

  const possums = page.getByTestId(/^room-ratio-/).first();
  await expect(possums).toContainText(/Possums.*9children2educators3required/);
  await expect(possums.getByText('Breach')).toHaveCSS('color', DANGER_COLOR);
});

test('acceptance 7: a certificate that expires in 10 days is highlighted', async ({
  page,
  app,
}) => {
  await app.signIn('priya.nair');

  await page.getByTestId('briefing-tile').click();

  const flag = page.getByTestId('flag-expiringCertificate').filter({ hasText: 'Jess Carter' });
  await expect(flag).toContainText('First aid expires in 10 days');
  await expect(flag.getByText(/^Expiring/)).toHaveCSS('color', WARNING_COLOR);
  await expect(flag).toBeInViewport();
});

test('acceptance 9: Team is hidden from an educator and refused in chat', async ({ page, app }) => {
  await app.signIn('jess.carter');

  await expect(await sendRequest(page, 'Show me the full roster')).toContainText(REFUSAL);

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(getButton(page, /^Families/)).toBeVisible();
  await expect(getButton(page, /^Team/)).toHaveCount(0);
});

test('acceptance 9: a manager sees the full roster', async ({ page, app }) => {
  await app.signIn('priya.nair', { url: '/more' });

  await getButton(page, /^Team/).click();
  await page.getByRole('radio', { name: 'Weekly roster' }).click();

  for (const name of ['Vacant shift', 'Jess Carter', 'Sarah Doyle', 'Dan Petrovic']) {
    await expect(page.getByTestId('team-week')).toContainText(name);
  }
});

test('acceptance 10: ratios at all centres has a table for each', async ({ page, app }) => {
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'ratios at all my centres');

  await expect(reply.getByTestId('ratio-card')).toHaveText([
    /NSW rules.*Possums/,
    /QLD rules.*Joeys.*Breach/,
  ]);
});

test("a colleague's sign-in changes Ratios without a refresh", async ({ page, app }) => {
  await app.signIn('priya.nair', { url: '/ratios' });
  await expect(page.getByText(/^Live \d/)).toBeVisible();
  const colleague = await app.createApiClient('dan.petrovic');
  const [{ centre }] = await (await colleague.get('/centres')).json();
  const content = { kind: 'records', items: [{ arguments: { tool: 'sign_in_staff' } }] };
  const action = await (
    await colleague.post('/actions', { data: { centreId: centre.id, content } })
  ).json();

  await colleague.post(`/actions/${action.id}/confirm`, {
    data: { version: action.version, selectedItemIds: [action.content.items[0].id] },
  });

  await expect(page.getByTestId('room-ratio-Possums')).toContainText('3educators');
});

test('a break that causes a breach is warned about and still recorded', async ({ page, app }) => {
  await app.signIn('jess.carter', { url: '/my-day' });

  await getButton(page.getByTestId('shift-card'), 'Start break').click();
  await expect(page.getByTestId('action-sheet')).toContainText(/Koalas.*1 educator short/);
  await confirmSheet(page);

  await expect(page.getByTestId('shift-card')).toContainText('On a break');
});

test('a manager names the Responsible Person from Team', async ({ page, app }) => {
  await app.signIn('priya.nair', { url: '/team' });

  await page.getByTestId('staff-Jess Carter').click();
  await getButton(page, 'Make Responsible Person').click();
  await confirmSheet(page);

  await expect(page.getByTestId('staff-Jess Carter')).toContainText('In charge');
});

test("yesterday's missing sign-out is recorded from the briefing", async ({ page, app }) => {
  await app.signIn('priya.nair', { url: '/briefing' });

  await page.getByTestId('flag-childSignOut').click();
  await getButton(page, 'Sign out Will Harris').click();
  await getButton(page, 'Edit').click();
  await getButton(page, /^Time, /)
    .last()
    .click();
  await page.getByTestId('time-picker').fill('16:40');
  await getButton(page, 'Update card').click();
  await confirmSheet(page);

  await expect(page.getByTestId('summary-Will Harris')).toContainText('– 16:40');
});
