import { expect, type Locator, type Page } from '@playwright/test';

export function getMessageField(page: Page): Locator {
  return page.getByTestId('chat-screen').getByRole('textbox', { name: 'Message' });
}

/** Runs `trigger`, which sends a chat request, and returns the reply with its text and cards. */
export async function waitForReply(page: Page, trigger: () => Promise<void>): Promise<Locator> {
  const [response] = await Promise.all([
    page.waitForResponse(
      (each) => each.url().endsWith('/chat') && each.request().method() === 'POST',
    ),
    trigger(),
  ]);
  expect(response.status(), await response.text()).toBe(200);
  const reply = page.getByTestId(`chat-reply-${(await response.json()).id}`);
  await expect(reply).toBeVisible();
  return reply;
}

export async function sendRequest(page: Page, text: string): Promise<Locator> {
  await getMessageField(page).fill(text);
  return waitForReply(page, () => page.getByRole('button', { name: 'Send', exact: true }).click());
}
