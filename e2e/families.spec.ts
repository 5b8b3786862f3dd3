import { expect, test } from './support';
import type { AppDriver } from './support/AppDriver';
import { sendRequest } from './support/chat';
import { getButton } from './support/records';

async function readReceived(app: AppDriver, resource: string) {
  const payloads = await app.callDevRoute('centre-system/received');
  return payloads.filter((payload) => payload.resource === resource).map(({ body }) => body);
}

test('acceptance 8: an educator without financial access is refused a balance', async ({
  page,
  app,
}) => {
  await app.signIn('jess.carter');

  const reply = await sendRequest(page, "What's the balance for Noah's family?");

  await expect(reply).toContainText("Your account doesn't have access to that");
  await expect(reply).not.toContainText('$');
});

test('a manager with financial access sees who owes money', async ({ page, app }) => {
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'Who owes money?');

  await expect(reply).toContainText('$184.50');
});

test("asking to call Noah's dad puts him first", async ({ page, app }) => {
  await app.signIn('jess.carter');

  const reply = await sendRequest(page, "Call Noah's dad");

  await expect(getButton(reply, /^Call /).first()).toHaveAccessibleName('Call Josh Williams');
});

test('a parent message says Sent only once the centre system accepts it', async ({ page, app }) => {
  await app.signIn('priya.nair');
  const reply = await sendRequest(page, "Tell Ava's mum we need more nappies");

  await app.setCentreSystemMode('html');
  await getButton(reply, 'Confirm').click();
  await expect(reply).toContainText('Not sent');
  await app.setCentreSystemMode('normal');
  await getButton(reply, 'Retry').click();

  await expect(reply).toContainText(/Sent 10:\d\d/);
  expect(await readReceived(app, 'messages')).toMatchObject([
    {
      recipient: { name: 'Kate Thompson' },
      body: expect.stringContaining('We need more nappies.'),
    },
  ]);
});

test('an incident is prefilled, edited and saved as a draft', async ({ page, app }) => {
  await app.loadScenario('demo', '15:26');
  await app.signIn('priya.nair');
  const reply = await sendRequest(
    page,
    'Hunter tripped in the sandpit at 3:10 and grazed his knee, ice pack, Jess saw it',
  );
  const form = page.getByTestId('send-form');

  await getButton(reply, 'Edit').click();
  await form.getByLabel('First aid').fill('Cleaned, ice pack');
  await getButton(form, 'Confirm').click();

  await expect(reply.getByText('Incident draft for Hunter Brown')).toBeVisible();
  expect(await readReceived(app, 'incident-drafts')).toMatchObject([
    {
      occurredAt: '2027-02-09T04:10:00Z',
      location: 'Sandpit',
      injury: 'Grazed his knee',
      firstAid: 'Cleaned, ice pack',
      witnesses: 'Jess',
    },
  ]);
});

test('a ticket with a screenshot gets a number and a receipt', async ({ page, app }) => {
  await app.signIn('jess.carter');
  const reply = await sendRequest(page, 'Log a ticket, the kiosk keeps freezing');
  const form = page.getByTestId('send-form');

  await getButton(reply, 'Edit').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(form, 'Add a screenshot').click();
  await (await fileChooser).setFiles('assets/splash-icon.png');
  await expect(form.getByText('Attached')).toBeVisible();
  await getButton(form, 'Confirm').click();

  await expect(reply.getByText(/Ticket HD-\d+/)).toBeVisible();
  expect(await readReceived(app, 'tickets')).toMatchObject([
    { subject: 'The kiosk keeps freezing', screenshotJpeg: expect.any(String) },
  ]);
  expect(await app.callDevRoute('mail')).toMatchObject([{ to: ['jess.carter@example.com'] }]);
});
