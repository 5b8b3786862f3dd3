import { expect, test } from '../support';
import { holdMicrophone, speakSegment } from '../support/voice';

test('centre picker and tour', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { centre: null, tourDone: false });
  await expect(page.getByText('Where are you today?')).toBeVisible();
  await captureScreen('centre-picker');

  await page.getByRole('button', { name: /Banksia Street/ }).click();
  for (const topic of ['care', 'ratios', 'roster', 'help']) {
    await captureScreen(`tour-${topic}`);
    await page.getByRole('button', { name: /Next|Get started/ }).click();
  }
});

test('more and the centre switcher', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/more' });
  await captureScreen('more');

  await page.getByRole('button', { name: 'Switch centre', exact: true }).click();
  await captureScreen('centre-switcher');
});

test('settings', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/settings' });
  await captureScreen('settings');

  await page.getByRole('button', { name: /Voice language/ }).click();
  await captureScreen('settings-voice-language');
});

test('voice, listening', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  // A key press holds the button through the changes of viewport.
  await page.getByRole('button', { name: 'Speak' }).focus();
  await page.addStyleTag({ content: ':focus { outline: none; }' });
  await page.keyboard.down('Enter');
  await speakSegment(page, 'Mia Chen ate most of her');
  await captureScreen('voice-listening');
});

test('voice, microphone denied', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  await page.evaluate(() => (window.automation.services.speechRecognizer.permission = 'denied'));
  await holdMicrophone(page);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen('voice-denied');
});
