import type { Page } from '@playwright/test';

import { openTab, pressButton } from '@/dev/playwright/openPreview';

/** Returns a step that opens the tab, then presses each of `buttonNames` in turn. */
export function openFromTab(
  tabName: string,
  ...buttonNames: (string | RegExp)[]
): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, tabName);
    for (const name of buttonNames) await pressButton(page, name);
  };
}
