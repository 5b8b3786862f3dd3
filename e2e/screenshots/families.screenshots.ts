import { expect, test } from '../support';
import { sendRequest } from '../support/chat';
import { getButton } from '../support/records';

test('Families', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/families' });
  const search = page.getByRole('textbox', { name: 'Search' });
  await expect(page.getByText('Chloe Baker')).toBeVisible();
  await captureScreen('families');

  await page.getByText('Balances', { exact: true }).click();
  await expect(page.getByText('total owing')).toBeVisible();
  await captureScreen('families-balances');

  await page.getByText('Children', { exact: true }).click();
  await search.fill('Quentin');
  await captureScreen('families-no-match');

  await search.fill('Noah');
  await getButton(page, /Noah Williams/).click();
  await expect(page.getByText('$184.50')).toBeVisible();
  await captureScreen('families-contact-sheet');
});

test('Families with long content, offline', async ({ page, app, captureScreen }) => {
  await app.loadScenario('long-content');
  await app.signIn('priya.nair', { url: '/families', centre: 'all' });
  await page.getByRole('textbox', { name: 'Search' }).fill('W');
  await expect(page.getByText(/\d+ child/).first()).toBeVisible();
  await page.getByRole('textbox', { name: 'Search' }).fill('Wil');
  await page.context().setOffline(true);
  await captureScreen('families-long-offline');
});

test('parent message', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  await sendRequest(page, "Tell Mia's mum we need more nappies");
  await captureScreen('message-card-choose-child');

  const reply = await sendRequest(page, 'Message all the Koalas families to pack a sun hat');
  await captureScreen('message-card-room');

  await getButton(reply, 'Edit').click();
  const form = page.getByTestId('send-form');
  await expect(form).toBeVisible();
  await captureScreen('message-form');

  await getButton(form, /10 children/).click();
  await expect(page.getByText('Whole room', { exact: true })).toBeVisible();
  await captureScreen('message-child-picker');
  await getButton(page, 'Done').click();

  await app.setCentreSystemMode('error');
  await getButton(form, 'Confirm').click();
  await expect(form).toContainText('Not sent');
  await captureScreen('message-form-failed');
});

test('incident draft', async ({ page, app, captureScreen }) => {
  await app.loadScenario('demo', '15:26');
  await app.signIn('priya.nair');
  const reply = await sendRequest(
    page,
    'Hunter tripped in the sandpit at 3:10 and grazed his knee, ice pack',
  );
  await captureScreen('incident-card');

  await getButton(reply, 'Edit').click();
  const form = page.getByTestId('send-form');
  await expect(form).toBeVisible();
  await captureScreen('incident-form');

  await form.getByLabel('Injury').fill('Bumped his head');
  await getButton(form, 'Confirm').click();
  await expect(form).toContainText('Tell the Responsible Person');
  await captureScreen('incident-form-serious');
});

test('incident draft by tap', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/families' });
  await getButton(page, 'Draft an incident report').click();
  const form = page.getByTestId('send-form');
  await getButton(form, 'Confirm').click();
  await captureScreen('incident-form-invalid');

  await getButton(form, /Choose a child/).click();
  await page.getByRole('radio', { name: /Chloe Baker/ }).click();
  await getButton(form, /^When/).click();
  await getButton(page, /^Time/).click();
  await page.getByTestId('time-picker').fill('09:40');
  await captureScreen('incident-form-time');
});

test('Families with no children', async ({ page, app, captureScreen }) => {
  await app.loadScenario('empty');
  await app.signIn('jess.carter', { url: '/families' });
  await expect(page.getByText(/No children are enrolled/)).toBeVisible();
  await captureScreen('families-empty');
});

test('support ticket', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter');
  const reply = await sendRequest(page, 'Log a ticket, the kiosk keeps freezing');
  await getButton(reply, 'Confirm').click();
  await expect(reply).toContainText('Logged');
  await sendRequest(page, 'Log a ticket, our CCS session reports failed to submit');
  await captureScreen('ticket-cards');

  await app.navigate('/ticket');
  const form = page.getByTestId('send-form');
  await form.getByLabel('Subject').fill('Photos will not upload');
  await getButton(form, 'Confirm').click();
  await captureScreen('ticket-form-invalid');

  await getButton(form, 'Cancel').click();
  await captureScreen('ticket-form-discard');
});
