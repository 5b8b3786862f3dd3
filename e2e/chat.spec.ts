import { expect, test } from './support';
import { getMessageField, sendRequest, waitForReply } from './support/chat';
import { readRecords } from './support/records';

const noah = { child: 'Noah Williams' };

test('two requests in one sentence are saved from one card', async ({ page, app }) => {
  await app.signIn('alex.reid');

  const reply = await sendRequest(page, "Noah had 135 mils and Leo's asleep");
  await reply.getByRole('button', { name: 'Confirm 2' }).click();

  await expect(reply.getByText(/Saved/)).toBeVisible();
  expect((await readRecords(app, 'bottle', noah)).at(-1)).toMatchObject({ amountMl: 135 });
  expect(await readRecords(app, 'sleepStart', { child: 'Leo Papadopoulos' })).toHaveLength(1);
});

test('a correction replaces the open card', async ({ page, app }) => {
  await app.signIn('alex.reid');
  const firstReply = await sendRequest(page, 'Noah had 135 mils');

  const correction = await sendRequest(page, 'actually 155');

  await expect(firstReply.getByText(/Cancelled/)).toBeVisible();
  await expect(correction.getByText('155 ml')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm' })).toHaveCount(1);
});

test('a correction after Confirm changes the saved record', async ({ page, app }) => {
  await app.signIn('alex.reid');

  for (const text of ['Noah had 135 mils', 'actually 155']) {
    const reply = await sendRequest(page, text);
    await reply.getByRole('button', { name: 'Confirm' }).click();
    await expect(reply.getByText(/Saved/)).toBeVisible();
  }

  const amounts = (await readRecords(app, 'bottle', noah)).map((entry) => entry.amountMl);
  expect(amounts).toContain(155);
  expect(amounts).not.toContain(135);
});

test('"undo that" after Confirm removes the saved record', async ({ page, app }) => {
  await app.signIn('alex.reid');

  for (const text of ['Noah had 135 mils', 'undo that']) {
    const reply = await sendRequest(page, text);
    await reply.getByRole('button', { name: 'Confirm' }).click();
    await expect(reply.getByText(/Saved/)).toBeVisible();
  }

  const amounts = (await readRecords(app, 'bottle', noah)).map((entry) => entry.amountMl);
  expect(amounts).not.toContain(135);
});

test('a request that is not understood offers chips that work', async ({ page, app }) => {
  await app.signIn('alex.reid');
  const reply = await sendRequest(page, 'purple monkey dishwasher');
  await expect(reply).toContainText("I didn't understand “purple monkey dishwasher”");

  const chip = reply.getByRole('button', { name: 'What I can do' });
  const nextReply = await waitForReply(page, () => chip.click());

  await expect(nextReply).toContainText('See everything I can do');
});

test('medication is not recorded, and never becomes a bottle', async ({ page, app }) => {
  await app.signIn('alex.reid');

  const reply = await sendRequest(page, 'Noah had 5 ml of Panadol');

  await expect(reply).toContainText(/medication/i);
  await expect(reply.getByTestId('action-card')).toHaveCount(0);
});

test('an unavailable assistant keeps the text for a retry', async ({ page, app }) => {
  await app.signIn('alex.reid');
  await page.route('**/chat', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await getMessageField(page).fill('Sign Ava in at 8:15');

  await getMessageField(page).press('Enter');

  await expect(page.getByText('The assistant is unavailable, try again')).toBeVisible();
  await expect(getMessageField(page)).toHaveValue('Sign Ava in at 8:15');
  const reply = await waitForReply(page, () => page.getByRole('button', { name: 'Retry' }).click());
  await expect(reply).toContainText('Ava Thompson');
});

test('a write from All my centres continues once a centre is chosen', async ({ page, app }) => {
  await app.signIn('priya.nair', { centre: 'all' });
  const question = await sendRequest(page, 'Sign Ava in at 8:15');
  await expect(question).toContainText('Which centre is this for?');

  const chip = question.getByRole('button', { name: /Banksia Street/ });
  const reply = await waitForReply(page, () => chip.click());

  await expect(reply.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  await expect(page.getByTestId('chat-header')).toContainText('Banksia Street');
});

test('an answer taller than the screen is shown from its first line', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn('priya.nair');

  const reply = await sendRequest(page, 'Ratios at all my centres');

  await expect(reply.getByText(/^Banksia Street: /)).toBeInViewport();
});

test('an example in What I can do is sent to Chat', async ({ page, app }) => {
  await app.signIn('alex.reid');
  await page.getByRole('button', { name: 'What I can do' }).click();

  const example = page.getByRole('button', { name: "Who's asleep?" });
  const reply = await waitForReply(page, () => example.click());

  await expect(reply).toContainText('Zoë is asleep.');
});

test('scrolling up loads earlier messages', async ({ page, app }) => {
  const api = await app.createApiClient('alex.reid');
  for (const text of ['Hello', ...Array(15).fill('Thanks')]) {
    await api.post('/chat', { data: { text } });
  }
  await app.signIn('alex.reid');
  await page.getByTestId('message-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(page.getByText('Hello', { exact: true })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100], timeout: 15_000 });
});
