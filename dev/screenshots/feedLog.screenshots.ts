import type { Page } from '@playwright/test';

import { openDay } from '@/dev/playwright/openDay';
import { pickValue, pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

const openFeedLog = (page: Page): Promise<void> => pressButton(page, 'Feed');

defineScreenshot('feed-first', { scenario: 'first-launch' }, openFeedLog);
defineScreenshot('feed-new', { scenario: 'upcoming' }, openFeedLog);
defineScreenshot('feed-night-12h', { scenario: 'night-asleep', clock: '12h' }, openFeedLog);
defineScreenshot('feed-large-text', { scenario: 'long-name', hasLargeText: true }, openFeedLog);

defineScreenshot('feed-existing', { scenario: 'upcoming' }, async (page) => {
  await openDay(page, 'Friday');
  await page
    .getByRole('button', { name: /^(Bottle|Left side), / })
    .first()
    .click();
});

defineScreenshot('feed-errors', { scenario: 'upcoming' }, async (page) => {
  await openFeedLog(page);
  await page.getByRole('radio', { name: 'oz' }).click();
  await page.getByLabel('Amount (oz)').fill('45');
  await page.getByLabel('Minutes', { exact: true }).fill('0');
  await pickValue(page, /^Feed time/, '15:00');
  await pressButton(page, 'Save');
});
