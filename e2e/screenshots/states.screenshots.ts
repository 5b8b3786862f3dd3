import { expect, test } from '../support';
import { AppDriver } from '../support/AppDriver';
import { enterCode, submitPassword } from '../support/auth';
import { sendRequest } from '../support/chat';
import { emulateLargeText } from '../support/largeText';
import { findChildren, getButton } from '../support/records';
import { chooseTool, getChildRow } from '../support/room';

const DATA_ROUTES = [
  'room',
  'ratios',
  'my-day',
  'briefing',
  'summary',
  'team',
  'families',
  'child',
  'emergency-roll',
  'capabilities',
  'help',
  'incident',
];

const FAILURES = [
  { state: 'error', status: 500, message: 'Something went wrong. Try again.' },
  { state: 'forbidden', status: 403, message: "Your account doesn't have access to that" },
];

async function openRoute(app: AppDriver, route: string) {
  await app.dismissScreens();
  if (route !== 'child') return app.navigate(`/${route}`);
  const [{ id }] = await findChildren(app, { child: 'Hunter Brown' });
  await app.navigate(`/child/${id}`);
}

test('loading', async ({ page, app, captureScreen }) => {
  // A request that times out would end the state, so the page's requests never start.
  await page.addInitScript(() => (XMLHttpRequest.prototype.send = () => {}));

  await app.signIn('priya.nair');

  for (const route of ['', ...DATA_ROUTES]) {
    await openRoute(app, route);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
    await captureScreen(`${route || 'chat'}-loading`);
  }
});

for (const { state, status, message } of FAILURES) {
  test(state, async ({ page, app, captureScreen }) => {
    const json = { code: state, message, fieldErrors: [] };
    await page.route(
      (url) => url.origin === app.apiUrl && !url.pathname.startsWith('/health'),
      (route) => route.fulfill({ status, json }),
    );
    await app.signIn('priya.nair');
    await captureScreen(`chat-${state}`);

    for (const route of DATA_ROUTES) {
      await openRoute(app, route);
      await expect(page.getByText(message).last()).toBeVisible();
      await captureScreen(`${route}-${state}`);
    }
  });
}

test('offline, after only Chat and Room were opened', async ({ page, app, captureScreen }) => {
  await app.signIn('priya.nair', { url: '/room' });
  await expect(getChildRow(page, 'Noah')).toBeVisible();
  await page.context().setOffline(true);

  for (const route of DATA_ROUTES) {
    await openRoute(app, route);
    await expect(page.getByTestId('offline-banner').last()).toBeVisible();
    await captureScreen(`${route}-offline`);
  }
});

test.describe('200% text', () => {
  test.beforeEach(({ page }) => emulateLargeText(page));

  test('screens', async ({ page, app, captureScreen }) => {
    await app.loadScenario('demo', '12:48');
    await app.signIn('priya.nair');

    for (const route of ['', 'more', ...DATA_ROUTES, 'message', 'ticket', 'settings']) {
      await openRoute(app, route);
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await captureScreen(`${route || 'chat'}-large-text`);
    }
  });

  test('cards', async ({ page, app, captureScreen }) => {
    await app.signIn('priya.nair');
    await sendRequest(page, 'Noah had 120 mils');
    await captureScreen('action-large-text');
    await sendRequest(page, 'How are our ratios?');
    await captureScreen('answer-large-text');

    await app.navigate('/room');
    await getButton(page, 'Select all').click();
    await captureScreen('room-selection-large-text');
    await expect(await chooseTool(page, 'Nappy')).toContainText('Soiled');
    await captureScreen('room-nappy-large-text');
  });

  test('sign-in and tour', async ({ page, app, captureScreen }) => {
    await app.loadScenario();
    await page.goto('/');
    await expect(page.getByText('Welcome to Gumleaf')).toBeVisible();
    await captureScreen('sign-in-large-text');

    await submitPassword(page, 'jess.carter');
    await expect(page.getByText('Enter your code')).toBeVisible();
    await captureScreen('code-large-text');

    await enterCode(page, await app.readSmsCode());
    await expect(getButton(page, 'Skip')).toBeVisible();
    await captureScreen('tour-large-text');
  });
});
