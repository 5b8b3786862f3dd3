import { expect, test } from './support';
import { getMessageField } from './support/chat';

test('acceptance 12: the tour appears once on a fresh install', async ({ page, app }) => {
  await app.loadScenario();
  await page.goto('/');
  await app.signInWithForm('jess.carter');

  for (const title of [
    'Say it, check it, done',
    'Know your ratios',
    'Your day, sorted',
    'Stuck? Just ask',
  ]) {
    await expect(page.getByText(title)).toBeInViewport();
    await page.getByRole('button', { name: /Next|Get started/ }).click();
  }
  await expect(getMessageField(page)).toBeVisible();

  await app.signOut();
  await app.signInWithForm('jess.carter');

  await expect(getMessageField(page)).toBeVisible();
  await expect(page.getByText('Say it, check it, done')).toHaveCount(0);
});
