import type { Page } from '@playwright/test';

const FONT_SCALE = 2;

/** Runs in the page. Scales each text as a phone does, within the limits that its props set. */
function observeAndScaleText(fontScale: number) {
  function getTextScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
      const scale = getTextScale(element);
      // zoom would also enlarge an input's padding. Every input's font size is 1rem.
      if (element.matches('input, textarea'))
        Object.assign(element.style, { fontSize: `${scale}rem`, lineHeight: 1.375 });
      else element.style.zoom = String(scale);
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Emulates a 200% system text size, which react-native-web lacks. Call it before the app loads. */
export async function emulateLargeText(page: Page) {
  await page.addInitScript(observeAndScaleText, FONT_SCALE);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1', `fontScale:${FONT_SCALE}`);
    await route.fulfill({ response, body });
  });
}
