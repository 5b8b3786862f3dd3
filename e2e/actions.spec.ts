import { expect, test } from './support';
import { sendRequest } from './support/chat';
import { confirmSheet, getButton, readRecords } from './support/records';

const ava = { child: 'Ava Thompson' };

test('acceptance 1: a sign-in is saved only after Confirm', async ({ page, app }) => {
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'Sign Ava in at 8:15');
  await expect(getButton(reply, 'Confirm')).toBeEnabled();
  expect(await readRecords(app, 'signIn', ava)).toEqual([]);

  await getButton(reply, 'Confirm').click();

  await expect(reply).toContainText('Saved 08:15');
  const [signIn] = await readRecords(app, 'signIn', ava);
  expect(new Date(signIn.occurredAt)).toEqual(new Date('2027-02-09T08:15:00+11:00'));
});

test('acceptance 2: Cancel creates no record', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Sign Ava in at 8:15');

  await getButton(reply, 'Cancel').click();

  await expect(reply).toContainText('Cancelled · nothing was saved');
  expect(await readRecords(app, 'signIn', ava)).toEqual([]);
});

test('acceptance 3: a future time is refused', async ({ page, app }) => {
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'Sign Noah out at 17:30');

  await expect(reply.getByRole('alert')).toContainText('future');
  await expect(getButton(reply, 'Confirm')).toBeDisabled();
});

test('acceptance 4: a nappy round saves one event for each ticked child', async ({ page, app }) => {
  await app.signIn('jess.carter');
  const earlierNappies = await readRecords(app, 'nappy', { room: 'Koalas' });
  const reply = await sendRequest(page, 'Wet nappy for the whole room');
  await expect(reply.getByRole('checkbox', { checked: true })).toHaveCount(6);

  await reply.getByRole('checkbox', { name: 'Hunter' }).click();
  await getButton(reply, 'Confirm 5').click();

  await expect(reply).toContainText('Nappy change for 5 children');
  expect(await readRecords(app, 'nappy', { room: 'Koalas' })).toHaveLength(
    earlierNappies.length + 5,
  );
});

test('acceptance 5: a bottle over 500 ml cannot be confirmed', async ({ page, app }) => {
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'bottle 800 ml');
  await reply.getByRole('radio', { name: 'Leo' }).click();

  await expect(reply.getByRole('radio', { name: 'Leo' })).toBeChecked();
  await expect(reply).toContainText('between 0 and 500 ml');
  await expect(getButton(reply, 'Confirm')).toBeDisabled();
});

test('a time is saved and shown in the timezone of the centre, not of the device', async ({
  page,
  app,
}) => {
  await app.signIn('priya.nair', { centre: 'Riverside' });
  const reply = await sendRequest(page, 'Sunscreen on everyone in Joeys at 8:55');

  await getButton(reply, /^Confirm/).click();

  await expect(reply).toContainText('Saved 08:55');
  const records = await readRecords(app, 'sunscreen', { room: 'Joeys' });
  expect(records.map(({ occurredAt }) => new Date(occurredAt))).toContainEqual(
    new Date('2027-02-09T08:55:00+10:00'),
  );
});

test('a device clock 3 minutes fast saves at the time of the server', async ({ page, app }) => {
  await page.clock.setSystemTime('2027-02-09T10:03:00+11:00');
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Wet nappy Isla');

  await getButton(reply, 'Confirm').click();

  await expect(reply).toContainText('Saved 10:00');
});

test('a stalled Confirm offers Retry within 20 s and keeps the edits', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Leo had 120 mils');
  await getButton(reply, 'Edit').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('135');
  await getButton(page, 'Update card').click();
  await page.route('**/confirm', () => {}, { times: 1 });

  await getButton(reply, 'Confirm').click();
  await getButton(reply, 'Retry').click({ timeout: 20_000 });

  await expect(reply).toContainText('Saved');
  const bottles = await readRecords(app, 'bottle', { child: 'Leo Papadopoulos' });
  expect(bottles.filter(({ amountMl }) => amountMl === 135)).toHaveLength(1);
});

test('Undo removes a saved record after its own Confirm', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, 'Sign Ava in at 8:15');
  await getButton(reply, 'Confirm').click();

  await getButton(reply, 'Undo').click();
  await confirmSheet(page);

  await expect(reply).toContainText('Undone or corrected');
  expect(await readRecords(app, 'signIn', ava)).toEqual([]);
});

test('a restricted collector named in chat is shown on the card', async ({ page, app }) => {
  await app.signIn('jess.carter');

  const reply = await sendRequest(page, "Hunter's dad just picked him up");

  await expect(reply).toContainText(/Collected by\s*Craig Brown/);
});
