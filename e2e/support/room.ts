import type { Locator, Page } from '@playwright/test';

import { getButton } from './records';

export function getChildRow(page: Page, name: string): Locator {
  return page.getByTestId('room-list').getByRole('checkbox', { name });
}

/** Taps a button of the selection bar, and returns the sheet that it opens. */
export async function chooseTool(page: Page, label: string): Promise<Locator> {
  await getButton(page.getByTestId('selection-bar'), label).click();
  return page.getByTestId('action-sheet');
}

export async function proposeForChild(page: Page, name: string, label: string): Promise<Locator> {
  await getChildRow(page, name).click();
  return chooseTool(page, label);
}

/** Counts the taps that the page receives while `performSteps` runs. */
export async function countTaps(page: Page, performSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return counter.evaluate(({ tapCount }) => tapCount);
}
