import { expect, type Page } from '@playwright/test';

export async function holdMicrophone(page: Page) {
  await page.getByRole('button', { name: 'Speak' }).hover();
  await page.mouse.down();
}

export async function speakSegment(page: Page, segment: string) {
  await expect(page.getByText(/^Listening\./)).toBeVisible();
  await page.evaluate(
    (transcript) => window.automation.services.speechRecognizer.emitResult(transcript, true),
    segment,
  );
}
