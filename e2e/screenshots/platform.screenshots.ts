import { expect, test } from '../support';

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
