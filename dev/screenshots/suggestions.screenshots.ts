import type { Page } from '@playwright/test';

import { createScenario } from '@/dev/demo/scenarios';
import type { PreviewOptions } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

/** A five-month-old's days for a baby of two months, whose bounds they exceed. */
function createClampedOptions(): PreviewOptions {
  const { seed } = createScenario('first-days');
  const babies = seed.babies?.map((baby) => ({ ...baby, birthDate: '2026-11-01' }));
  return { seed: { ...seed, babies }, now: '2027-01-09T12:00' };
}

const openHowItWorks = openFromTab('Settings', 'How it works');

async function openDisclaimer(page: Page): Promise<void> {
  await openHowItWorks(page);
  await page
    .getByText(/neither sleep training/)
    .last()
    .scrollIntoViewIfNeeded();
}

const openSuggestions = openFromTab('Settings', /^Suggestions/);

defineScreenshot('how-it-works', { scenario: 'upcoming' }, openHowItWorks);
defineScreenshot('how-it-works-disclaimer', { scenario: 'adaptive', clock: '12h' }, openDisclaimer);
defineScreenshot('how-it-works-nothing-logged', { scenario: 'first-launch' }, openHowItWorks);
defineScreenshot('how-it-works-clamped', createClampedOptions(), openHowItWorks);
defineScreenshot(
  'how-it-works-large-text',
  { scenario: 'long-name', hasLargeText: true },
  openHowItWorks,
);

defineScreenshot('suggestions-standard', { scenario: 'upcoming' }, openSuggestions);
defineScreenshot('suggestions-adaptive', { scenario: 'adaptive' }, openSuggestions);
defineScreenshot(
  'suggestions-large-text',
  { scenario: 'adaptive', hasLargeText: true },
  openSuggestions,
);
defineScreenshot('suggestions-too-few-naps', { scenario: 'first-launch' }, async (page) => {
  await openSuggestions(page);
  await page.getByRole('switch', { name: /own rhythm/ }).click();
});
