import type { Page } from '@playwright/test';

import { pickValue, pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

const now = '2027-01-09T20:41';

async function fillProfile(
  page: Page,
  name: string,
  birthDate: string,
  weeks: string,
): Promise<void> {
  await pressButton(page, 'Get started');
  await page.getByLabel('Name').fill(name);
  await pickValue(page, /Birth date/, birthDate);
  await page.getByRole('switch').click();
  await page.getByLabel('Weeks at birth').fill(weeks);
}

defineScreenshot('onboarding-welcome', { now });
defineScreenshot('onboarding-welcome-large-text', { now, hasLargeText: true });
defineScreenshot('onboarding-baby', { now }, (page) => pressButton(page, 'Get started'));
defineScreenshot('onboarding-premature', { now }, (page) =>
  fillProfile(page, 'Mila', '2026-10-09', '32'),
);

defineScreenshot('onboarding-errors-missing', { now }, async (page) => {
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
});
defineScreenshot('onboarding-errors-too-high', { now }, async (page) => {
  await fillProfile(page, 'Maximiliana Wilhelmina Featherstonehaugh II', '2027-02-01', '41');
  await pressButton(page, 'Continue');
});
defineScreenshot('onboarding-errors-too-low', { now }, async (page) => {
  await fillProfile(page, 'Mila', '2023-01-01', '20');
  await pressButton(page, 'Continue');
});
