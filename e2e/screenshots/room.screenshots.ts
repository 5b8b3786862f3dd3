import { expect, test } from '../support';
import { confirmSheet, getButton } from '../support/records';
import { chooseTool, getChildRow, proposeForChild } from '../support/room';

test('a nappy for two children', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/room' });
  await expect(getChildRow(page, 'Aarav')).toBeVisible();
  await captureScreen('room');

  await getChildRow(page, 'Aarav').click();
  await getChildRow(page, 'Isla').click();
  await captureScreen('room-selection');

  const sheet = await chooseTool(page, 'Nappy');
  await sheet.getByRole('radio', { name: 'Wet', exact: true }).click();
  await captureScreen('room-nappy');

  await confirmSheet(page);
  await captureScreen('room-saved');
});

test('sign-out and headcount', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/room' });
  const sheet = await proposeForChild(page, 'Hunter', 'Sign out');
  await sheet.getByRole('radio').first().click();
  await captureScreen('room-sign-out');

  await confirmSheet(page);
  await getButton(page, 'Headcount').click();
  await sheet.getByRole('checkbox').first().click();
  await captureScreen('room-headcount');
});

test('a record by tap while offline', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/room' });
  await getChildRow(page, 'Kai').click();
  await page.context().setOffline(true);
  await expect(await chooseTool(page, 'Meal')).toContainText('Nothing was recorded');
  await captureScreen('room-not-recorded');
});

test('the child screen', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/room' });
  await getButton(page, 'Open Noah Williams').click();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await captureScreen('child');

  await getButton(page.getByTestId('timeline'), /^Bottle/)
    .first()
    .click();
  await getButton(page, /^Correct/).click();
  await expect(page.getByTestId('action-sheet')).toContainText('Correct record');
  await captureScreen('child-correction');
});

test('long content in all centres', async ({ page, app, captureScreen }) => {
  await app.loadScenario('long-content');
  await app.signIn('priya.nair', { url: '/room', centre: 'all' });
  await getButton(page, 'Select all').click();
  const sheet = await chooseTool(page, 'Meal');
  await sheet.getByRole('radio', { name: 'Most' }).click();
  await captureScreen('room-long-meal');

  await getButton(sheet, 'Cancel').click();
  await page.getByRole('heading', { name: 'Possums' }).click();
  await captureScreen('room-picker');
});

test('an empty room', async ({ page, app, captureScreen }) => {
  await app.loadScenario('empty');
  await app.signIn('priya.nair', { url: '/room' });
  await expect(page.getByText('No children are enrolled')).toBeVisible();
  await captureScreen('room-empty');
});
