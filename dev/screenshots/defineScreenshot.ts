import { type Page, test } from '@playwright/test';

import { openPreview, type PreviewOptions } from '@/dev/playwright/openPreview';

interface ScreenshotOptions extends PreviewOptions {
  /** Emulates a system text size of 150%. */
  hasLargeText?: boolean;
}

/** Layout that depends on a measured size needs a few frames. */
const LAYOUT_DELAY_MS = 300;

/** A browser has no system text size, so this scales each text as the Text component does on a phone. */
function enlargeText(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isOnMoon = element.closest('[aria-label="End sleep"], [aria-label="Start nap"]');
    if (isOnMoon || fontFamily.includes('ionicons')) continue;
    const scale = fontFamily.includes('Fraunces') || element.closest('[role="tab"]') ? 1.2 : 1.5;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Saves screenshots/<theme>-<width>/<name>.png, after `prepare` has led the app to the state. */
export function defineScreenshot(
  name: string,
  { hasLargeText, ...options }: ScreenshotOptions,
  prepare?: (page: Page) => Promise<void>,
): void {
  test(name, async ({ page }, { project }) => {
    await openPreview(page, options);
    await prepare?.(page);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    if (hasLargeText) {
      await page.evaluate(enlargeText);
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
