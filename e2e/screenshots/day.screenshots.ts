import { expect, test } from '../support';
import { confirmSheet, getButton } from '../support/records';
import { getChildRow } from '../support/room';

const SCREENS = ['ratios', 'my-day', 'team', 'briefing', 'summary'];

const VARIANTS = [
  { suffix: '', scenario: 'demo', centre: 'Banksia' },
  { suffix: '-all-centres', scenario: 'demo', centre: 'all' },
  { suffix: '-long', scenario: 'long-content', centre: 'Banksia' },
  { suffix: '-empty', scenario: 'empty', centre: 'Banksia' },
] as const;

for (const { suffix, scenario, centre } of VARIANTS) {
  test(`screens of ${scenario} at ${centre}`, async ({ page, app, captureScreen }) => {
    await app.loadScenario(scenario);
    await app.signIn('priya.nair', { centre });
    for (const name of SCREENS) {
      await app.navigate(`/${name}`);
      await expect(
        page.getByTestId(`${name}-screen`).getByTestId('centre-section').first(),
      ).toBeVisible();
      await captureScreen(name + suffix);
    }
  });
}

test('a shift from sign-in to a break', async ({ page, app, captureScreen }) => {
  await app.signIn('dan.petrovic', { url: '/my-day' });
  const shiftCard = page.getByTestId('shift-card');
  await expect(shiftCard).toBeVisible();
  await captureScreen('my-day-signed-out');

  await getButton(shiftCard, 'Sign in to shift').click();
  await confirmSheet(page);
  await getButton(shiftCard, 'Start break').click();
  await confirmSheet(page);
  await expect(shiftCard).toContainText('On a break');
  await captureScreen('my-day-break');
});

test('what the briefing links to', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/briefing' });
  await page.getByTestId('flag-vacantShift').click();
  await expect(page.getByTestId('team-week')).toBeVisible();
  await captureScreen('team-week');

  await getButton(page.getByTestId('team-screen'), 'Back').click();
  await page.getByTestId('flag-childSignOut').click();
  await expect(getButton(page, 'Sign out Will Harris')).toBeVisible();
  await captureScreen('summary-missing-sign-out');

  await getButton(page.getByTestId('summary-screen'), 'Back').click();
  await page.getByTestId('flag-forecastBreach').click();
  await captureScreen('briefing-breach');
});

test('a breach at nap time', async ({ page, app, captureScreen }) => {
  await app.loadScenario('demo', '12:48');
  await app.signIn('sarah.doyle', { url: '/ratios' });
  await expect(getButton(page, /^Move me here/)).toBeVisible();
  await captureScreen('ratios-breach');

  await app.navigate('/room');
  await page.getByRole('heading', { name: 'Kangaroos' }).first().click();
  await page.getByRole('radio', { name: 'Possums' }).click();
  await expect(getChildRow(page, 'Noah')).toBeVisible();
  await captureScreen('room-breach');
});

test('Chat at closing time', async ({ page, app, captureScreen }) => {
  await app.loadScenario('demo', '18:05');
  await app.signIn('priya.nair');
  await expect(page.getByTestId('summary-tile')).toContainText('attended');
  await captureScreen('chat-evening');
});
