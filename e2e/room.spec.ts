import { expect, test } from './support';
import { sendRequest } from './support/chat';
import { confirmSheet, getButton, readRecords } from './support/records';
import { chooseTool, countTaps, getChildRow, proposeForChild } from './support/room';

test.describe('in Possums', () => {
  test.beforeEach(({ app }) => app.signIn('priya.nair', { url: '/room' }));

  for (const { child, tool, value, expectedTapCount, expectedText } of [
    { child: 'Ava', tool: 'Sign in', expectedTapCount: 3, expectedText: 'In at 10:0' },
    { child: 'Leo', tool: 'Sleep', expectedTapCount: 3, expectedText: 'Asleep' },
    { child: 'Isla', tool: 'Nappy', value: 'Wet', expectedTapCount: 4, expectedText: 'Nappy 10:0' },
    { child: 'Leo', tool: 'Meal', value: 'Most', expectedTapCount: 4, expectedText: 'tea 10:0' },
    {
      child: 'Leo',
      tool: 'Bottle',
      value: '120 ml',
      expectedTapCount: 4,
      expectedText: 'Bottle 10:0',
    },
  ]) {
    test(`${tool} takes ${expectedTapCount} taps`, async ({ page }) => {
      const tapCount = await countTaps(page, async () => {
        const sheet = await proposeForChild(page, child, tool);
        if (value) await sheet.getByRole('radio', { name: value, exact: true }).click();
        await confirmSheet(page);
      });

      expect(tapCount).toBe(expectedTapCount);
      await expect(getChildRow(page, child)).toContainText(expectedText);
    });
  }

  test('a nappy for the whole room takes 4 taps and leaves out a sleeper', async ({ page }) => {
    const tapCount = await countTaps(page, async () => {
      await getButton(page, 'Select all').click();
      const sheet = await chooseTool(page, 'Nappy');
      await sheet.getByRole('radio', { name: 'Wet', exact: true }).click();
      await confirmSheet(page);
    });

    expect(tapCount).toBe(4);
    await expect(getChildRow(page, 'Nappy 10:0')).toHaveCount(7);
    await expect(getChildRow(page, 'Zoë')).not.toContainText('Nappy 10:0');
  });

  test('a sleep check for every sleeper takes 2 taps', async ({ page }) => {
    const tapCount = await countTaps(page, async () => {
      await getButton(page.getByTestId('due-care'), 'Check').click();
      await confirmSheet(page);
    });

    expect(tapCount).toBe(2);
    await expect(page.getByTestId('upcoming-care')).toContainText('Zoë · due at 10:1');
  });

  test("an allergy shows in the list and on the child's bottle card", async ({ page }) => {
    await expect(getChildRow(page, 'Noah')).toContainText('Allergy');

    const sheet = await proposeForChild(page, 'Noah', 'Bottle');

    await expect(sheet).toContainText("Cow's milk allergy");
  });

  test('a move that causes a breach warns, and is still saved', async ({ page }) => {
    await getButton(page, 'Select all').click();
    const sheet = await chooseTool(page, 'More records');
    await getButton(page, 'Move room').click();
    await sheet.getByRole('radio', { name: 'Koalas' }).click();

    await expect(sheet).toContainText(/Koalas .*short/);
    await confirmSheet(page);

    await expect(page.getByText('0 here')).toBeVisible();
  });

  test('a booked child is marked absent', async ({ page, app }) => {
    await proposeForChild(page, 'Ava', 'Absent');
    await confirmSheet(page);

    expect(await readRecords(app, 'absence', { child: 'Ava Thompson' })).toHaveLength(1);
  });

  test('a record made by tap is undone from its toast', async ({ page, app }) => {
    await proposeForChild(page, 'Ava', 'Sign in');
    await confirmSheet(page);

    await getButton(page.getByTestId('toast'), 'Undo').click();
    await confirmSheet(page);

    expect(await readRecords(app, 'signIn', { child: 'Ava Thompson' })).toEqual([]);
  });

  test('a timeline row is corrected', async ({ page }) => {
    await getButton(page, 'Open Noah Williams').click();
    const bottleRow = getButton(page.getByTestId('timeline'), /^Bottle/).first();

    await bottleRow.click();
    await getButton(page, /^Correct/).click();
    await page.getByRole('radio', { name: '240 ml' }).click();
    await confirmSheet(page);

    await expect(bottleRow).toContainText('240 ml');
  });

  test('removing a sign-in that has later records is refused', async ({ page }) => {
    await getButton(page, 'Open Noah Williams').click();

    await getButton(page.getByTestId('timeline'), /^Signed in/).click();
    await getButton(page, /^Remove/).click();

    const sheet = page.getByTestId('action-sheet');
    await expect(sheet.getByRole('alert')).toBeVisible();
    await expect(getButton(sheet, 'Confirm')).toBeDisabled();
  });

  test('a child opens to their contacts', async ({ page }) => {
    await getButton(page, 'Open Noah Williams').click();

    await page.getByRole('radio', { name: 'Contacts' }).click();

    await expect(getButton(page, /Call Emma Williams/)).toBeVisible();
  });
});

test.describe('in Koalas', () => {
  test.beforeEach(({ app }) => app.signIn('jess.carter', { url: '/room' }));

  test('a child who was signed out can return', async ({ page, app }) => {
    await proposeForChild(page, 'Kai', 'Sign out');
    await confirmSheet(page);
    await expect(getChildRow(page, 'Kai')).toContainText('Left at');

    await proposeForChild(page, 'Kai', 'Record return');
    await confirmSheet(page);

    expect(await readRecords(app, 'return', { room: 'Koalas' })).toHaveLength(1);
  });

  test('an unbooked child is signed in, with a note', async ({ page }) => {
    const sheet = await proposeForChild(page, 'Charlotte', 'Sign in');

    await expect(sheet).toContainText('Charlotte has no booking');
    await confirmSheet(page);

    await expect(page.getByText('7 here')).toBeVisible();
  });

  test('a sign-out records the authorised contact who collected', async ({ page, app }) => {
    const sheet = await proposeForChild(page, 'Hunter', 'Sign out');

    await sheet.getByRole('radio', { name: '(Mother)' }).click();
    await confirmSheet(page);

    const [signOut] = await readRecords(app, 'signOut', { child: 'Hunter Brown' });
    expect(signOut.collectedBy).toMatch(/Brown$/);
  });

  test('a restricted collector is not offered, and typing the name shows red notes', async ({
    page,
  }) => {
    const sheet = await proposeForChild(page, 'Hunter', 'Sign out');
    await expect(sheet).toContainText('Collection restriction: Craig Brown');
    await expect(sheet.getByRole('radio', { name: 'Craig' })).toBeHidden();

    await sheet.getByRole('radio', { name: 'Someone else' }).click();
    await page.getByRole('textbox', { name: 'Their full name' }).fill('Craig Brown');
    await getButton(page, 'Update card').click();

    await expect(sheet).toContainText("Craig Brown isn't listed as authorised to collect Hunter");
  });

  test('a headcount saves only the children who were ticked', async ({ page, app }) => {
    await getButton(page, 'Headcount').click();
    const sheet = page.getByTestId('action-sheet');

    await sheet.getByRole('checkbox', { name: 'Hunter' }).click();
    await sheet.getByRole('checkbox', { name: 'Kai' }).click();
    await expect(sheet).toContainText('4 children not counted');
    await confirmSheet(page);

    expect(await readRecords(app, 'headcount', { room: 'Koalas' })).toHaveLength(2);
  });
});

test.describe('in a room of 30 children', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadScenario('long-content');
    await app.signIn('priya.nair', { url: '/room' });
  });

  test('the choices, the allergy notice and Confirm need no scrolling', async ({ page }) => {
    await getButton(page, 'Select all').click();

    const sheet = await chooseTool(page, 'Meal');

    await expect(sheet.getByRole('radio', { name: 'Most' })).toBeInViewport();
    await expect(sheet.getByText(/^Check the notes? for .*Noah/)).toBeInViewport();
    await expect(getButton(sheet, /^Confirm/)).toBeInViewport({ ratio: 1 });
  });

  test('a sign-in keeps the scroll position', async ({ page }) => {
    await page.getByTestId('room-list').hover();
    await page.mouse.wheel(0, 5000);
    await proposeForChild(page, 'Ava Thompson', 'Sign in');

    await confirmSheet(page);

    await expect(page.getByText('31 here')).toBeVisible();
    await expect(getChildRow(page, 'Zoë')).toBeInViewport();
  });
});

test("a chat answer about due care opens that room's tab", async ({ page, app }) => {
  await app.signIn('jess.carter');
  const reply = await sendRequest(page, "Who's asleep in Possums?");
  await expect(reply).toContainText('(since 09:19)');

  await getButton(reply, 'Open Possums').click();

  await expect(getChildRow(page, 'Isla')).toContainText('Nappy due');
});

test('turning reminders on schedules the next sleep check', async ({ page, app }) => {
  await app.loadScenario('demo', '09:52');
  await app.signIn('priya.nair');
  const notifications = await page.evaluateHandle(() => window.automation.services.notifications);
  await notifications.evaluate((scheduler) => (scheduler.permission = 'undetermined'));
  await app.navigate('/room');
  await expect(page.getByText('Reminders are off')).toBeVisible();
  await notifications.evaluate(({ scheduled }) => scheduled.clear());

  await getButton(page, 'Turn on').click();

  await expect
    .poll(() => notifications.evaluate(({ scheduled }) => [...scheduled.values()]))
    .toMatchObject([{ body: "It's time to check the sleeping children in Possums." }]);
});
