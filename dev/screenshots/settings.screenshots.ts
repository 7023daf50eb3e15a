import type { Page } from '@playwright/test';

import { openTab, pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

/** Opens Settings, then presses each of `buttonNames` in turn. */
function openSetting(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
  return async (page) => {
    await openTab(page, 'Settings');
    for (const name of buttonNames) await pressButton(page, name);
  };
}

defineScreenshot('settings-device-only', { scenario: 'upcoming' }, openSetting());
defineScreenshot(
  'settings-large-text',
  { scenario: 'long-name', hasLargeText: true },
  openSetting(),
);
defineScreenshot('settings-theme', { scenario: 'upcoming' }, openSetting(/Theme/));
defineScreenshot('settings-units', { scenario: 'upcoming' }, openSetting(/Units/));
defineScreenshot('settings-profile', { scenario: 'premature' }, openSetting(/profile/));
defineScreenshot(
  'settings-remove-baby',
  { scenario: 'twins' },
  openSetting(/profile/, /Remove from/),
);
defineScreenshot('settings-add-baby', { scenario: 'upcoming' }, openSetting('Add a baby'));
