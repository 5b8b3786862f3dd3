import { expect, test } from '../support';

test('emergency roll', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/emergency-roll' });
  await page.getByRole('checkbox', { name: /Hunter/ }).click();
  await page.getByRole('checkbox', { name: /Kai/ }).click();
  await captureScreen('roll');

  await page.getByRole('button', { name: 'Save roll' }).click();
  await expect(page.getByTestId('action-sheet')).toContainText('Accounted for');
  await captureScreen('roll-card');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await app.setFault('offline');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Save once online' })).toBeVisible();
  await captureScreen('roll-offline');

  await page.getByRole('button', { name: 'Call a contact for Muhammad Khan' }).click();
  await captureScreen('roll-contacts');
});

test('emergency roll with long content, for all centres', async ({ page, app, captureScreen }) => {
  await app.loadScenario('long-content');
  await app.signIn('priya.nair', { url: '/emergency-roll', centre: 'all' });
  await expect(page.getByText(/^0 of \d+ accounted for/)).toBeVisible();
  await captureScreen('roll-long-content');
});

test('empty emergency roll', async ({ page, app, captureScreen }) => {
  await app.loadScenario('empty');
  await app.signIn('jess.carter', { url: '/emergency-roll' });
  await expect(page.getByText(/Nobody is signed in/)).toBeVisible();
  await captureScreen('roll-empty');

  await page.getByRole('button', { name: 'Add a name' }).click();
  await captureScreen('roll-add-name');
});

test('help', async ({ page, app, captureScreen }) => {
  await app.signIn('jess.carter', { url: '/help' });
  await expect(page.getByRole('link', { name: 'Recording an absence' })).toBeAttached();
  await captureScreen('help');

  await page.getByLabel('Ask a question').fill('How do I add a casual booking?');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByTestId('help-answer')).toBeVisible();
  await captureScreen('help-answer');

  await page.getByLabel('Ask a question').fill('The dishwasher is leaking');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByText(/couldn't find that/)).toBeVisible();
  await captureScreen('help-no-match');

  await page.goto(`${app.apiUrl}/guide/bookings`);
  await captureScreen('help-article');
});
