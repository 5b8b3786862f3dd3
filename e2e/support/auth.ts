import { expect, type Page } from '@playwright/test';

export async function submitPassword(page: Page, username: string, password = 'gumleaf-demo') {
  await page.getByLabel('Username or email').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
}

/** Enters five codes that differ from `correctCode`, awaiting each refusal. */
export async function exhaustCodeAttempts(page: Page, correctCode: string) {
  for (const [index, notice] of [/4 tries/, /3 tries/, /2 tries/, /1 try/, /is locked/].entries()) {
    await enterCode(page, String(1_000_001 + Number(correctCode) + index).slice(1));
    await expect(page.getByText(notice)).toBeVisible();
  }
}

export async function enterPin(page: Page, pin: string) {
  await expect(page.getByLabel('0 of 4 digits entered')).toBeVisible();
  for (const digit of pin) await page.getByRole('button', { name: digit, exact: true }).click();
}

export async function choosePin(page: Page, pin: string) {
  await enterPin(page, pin);
  await enterPin(page, pin);
  await expect(page.getByTestId('current-user-bar')).toBeVisible();
}
