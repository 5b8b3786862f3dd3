import { expect, test } from './support';

test('the emergency roll is ticked offline, survives a restart and is saved once online', async ({
  page,
  app,
}) => {
  const prefetch = page.waitForResponse('**/emergency-roll?*', { timeout: 60_000 });
  await app.signIn('jess.carter');
  await prefetch;
  await app.setFault('offline');

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /Emergency roll/ }).click();
  await page.getByRole('checkbox', { name: /Noah Williams/ }).click();
  await page.getByRole('button', { name: 'Add a name' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Sam Lee');
  await page.getByRole('button', { name: 'Add to roll' }).click();
  await expect(page.getByText(/^2 of \d+ accounted for/)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: /Noah Williams/ })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Save once online' })).toBeDisabled();

  await app.setFault('none');
  await page.getByRole('button', { name: 'Save roll' }).click();
  await expect(page.getByTestId('action-sheet')).toContainText('Sam Lee');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText(/^0 of \d+ accounted for/)).toBeVisible();
});

test('a help answer opens its article', async ({ page, app }) => {
  await app.signIn('jess.carter', { url: '/help' });
  await page.getByLabel('Ask a question').fill('How do I mark a child absent?');
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByTestId('help-answer')).toContainText('ratio forecast');

  const articlePage = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Open article: Recording an absence' }).click();

  await expect((await articlePage).getByRole('heading', { level: 1 })).toHaveText(
    'Recording an absence',
  );
});
