import { expect, test } from '../support';
import { sendRequest } from '../support/chat';
import { confirmSheet, getButton } from '../support/records';

const SCREENS = ['ratios', 'my-day', 'team', 'briefing', 'summary'];

const VARIANTS = [
  { suffix: '', scenario: 'demo', centre: 'Banksia' },
  { suffix: '-all-centres', scenario: 'demo', centre: 'all' },
  { suffix: '-long', scenario: 'long-content', centre: 'Banksia' },
  { suffix: '-empty', scenario: 'empty', centre: 'Banksia' },
] as const;

const CHAT_REQUESTS = {
  ratios: 'ratios at all my centres',
  'responsible-person': 'Who is the Responsible Person?',
  break: 'Can I go on my break?',
  roster: "What's my roster this week?",
  team: "Who's on leave today?",
  briefing: 'Morning briefing',
  summary: 'Room summary for yesterday',
};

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

test('Team for an educator', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/team' });
  await expect(page.getByTestId('team-screen')).toContainText("doesn't have access");
  await captureScreen('team-forbidden');
});

test('reports in Chat', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair');
  for (const [name, request] of Object.entries(CHAT_REQUESTS)) {
    await sendRequest(page, request);
    await captureScreen(`chat-report-${name}`);
  }
});
