import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { darkTheme, lightTheme } from '../../constants/theme';
import { rootDirectory } from './paths';

const VIEWPORTS = [
  { label: '390', width: 390, height: 844 },
  { label: '320', width: 320, height: 640 },
  { label: 'tablet', width: 820, height: 1180 },
];

/** Layout callbacks and sheet animations run in JavaScript, where Playwright cannot await them. */
const SETTLE_DELAY_MS = 300;

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const otherTextColor = (colorScheme === 'dark' ? lightTheme : darkTheme).colors.text;

  // Chromium drops the change event if a render reads the media query first, so it is sent again.
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForFrame(page);
    await page.emulateMedia({ colorScheme });
    await waitForFrame(page);
    expect(await page.evaluate(hasTextColor, otherTextColor)).toBe(false);
  }).toPass({ intervals: [50], timeout: 20_000 });
}

function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

/** Runs in the page. */
function hasTextColor(color: string): boolean {
  const { style } = document.createElement('span');
  style.color = color;
  return [...document.querySelectorAll('div')].some((text) => text.style.color === style.color);
}

/** Writes `screenshots/<name>-<light|dark>-<390|320|tablet>.png`. */
export async function captureVariants(page: Page, name: string) {
  const originalViewport = page.viewportSize();

  for (const { label, ...viewport } of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await setColorScheme(page, colorScheme);
      await page.screenshot({
        path: path.join(rootDirectory, 'screenshots', `${name}-${colorScheme}-${label}.png`),
        scale: label === '390' ? 'device' : 'css',
      });
    }
  }

  await page.setViewportSize(originalViewport);
}
