import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from './paths';

const VIEWPORTS = [
  { label: '390', width: 390, height: 844 },
  { label: '320', width: 320, height: 640 },
  { label: 'tablet', width: 820, height: 1180 },
];

/** Layout callbacks and sheet animations run in JavaScript, where Playwright cannot await them. */
const SETTLE_DELAY_MS = 300;

/** Writes `screenshots/<name>-<light|dark>-<390|320|tablet>.png`. */
export async function captureVariants(page: Page, name: string) {
  const originalViewport = page.viewportSize();

  for (const { label, ...viewport } of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join(rootDirectory, 'screenshots', `${name}-${colorScheme}-${label}.png`),
      });
    }
  }

  await page.setViewportSize(originalViewport);
}
