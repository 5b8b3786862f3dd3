import { expect, test } from '../support';
import { sendRequest } from '../support/chat';
import { getButton } from '../support/records';

test('saved and proposed cards', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  const signIn = await sendRequest(page, 'Sign Ava in at 8:15');
  await captureScreen('action-sign-in');

  await getButton(signIn, 'Confirm').click();
  await expect(signIn).toContainText('Saved');
  const twoRecords = await sendRequest(page, "Noah had 120 mils at 10 and Leo's asleep");
  await captureScreen('action-two-records');

  await getButton(twoRecords, 'Edit').click();
  await captureScreen('action-editor');
});

test('whole-room and invalid cards', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  const wholeRoom = await sendRequest(page, 'Wet nappy for the whole room');
  await captureScreen('action-whole-room');

  await getButton(wholeRoom, 'Cancel').click();
  const bottle = await sendRequest(page, 'Mia had a bottle, 800 ml');
  await bottle.getByRole('radio', { name: 'Mia Rossi' }).click();
  await captureScreen('action-invalid');
});

test('saving and failed cards', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  const bottle = await sendRequest(page, 'Leo had 4 oz');

  const heldRoute = new Promise((resolve) => page.route('**/confirm', resolve));
  await getButton(bottle, 'Confirm').click();
  await captureScreen('action-saving');

  await (await heldRoute).abort();
  await expect(getButton(bottle, 'Retry')).toBeVisible();
  await captureScreen('action-failed');
});
