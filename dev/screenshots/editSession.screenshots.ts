import type { Page } from '@playwright/test';

import { createScenario } from '@/dev/demo/scenarios';
import { openTab, pickValue, pressButton } from '@/dev/playwright/openPreview';
import type { Seed } from '@/dev/seedKeyValueStore';

import { defineScreenshot } from './defineScreenshot';

const USUAL_DAY = { scenario: 'upcoming' } as const;

const INVALID_TIMES = {
  future: { control: /^End time/, time: '15:00' },
  'end-before-start': { control: /^End time/, time: '08:00' },
  'too-long': { control: /^Start time/, time: '17:00' },
  overlap: { control: /^Start time/, time: '05:00' },
};

async function openNap(page: Page, name = /^Nap, /): Promise<void> {
  await openTab(page, 'Timeline');
  await page.getByRole('button', { name }).first().click();
}

/** The usual history, logged one time zone to the east. */
function createTravelSeed(): Seed {
  const { seed } = createScenario('upcoming');
  const sessions = seed.sessions.map((session) => ({
    ...session,
    utcOffsetMin: (session.utcOffsetMin ?? 0) + 60,
  }));
  return { ...seed, sessions };
}

defineScreenshot('edit-session-new', { scenario: 'first-launch' }, async (page) => {
  await openTab(page, 'Timeline');
  await pressButton(page, 'Add a past sleep');
});
defineScreenshot('edit-session-existing', USUAL_DAY, openNap);
defineScreenshot('edit-session-last-year', USUAL_DAY, async (page) => {
  await openTab(page, 'Timeline');
  await pickValue(page, /Go to a date$/, '2026-12-23');
  await openNap(page);
});
defineScreenshot('edit-session-open', { scenario: 'napping' }, (page) =>
  openNap(page, /^Nap, Since/),
);
defineScreenshot(
  'edit-session-travel-12h',
  { ...USUAL_DAY, seed: createTravelSeed(), clock: '12h' },
  openNap,
);
defineScreenshot(
  'edit-session-large-text',
  { scenario: 'long-name', clock: '12h', hasLargeText: true },
  openNap,
);
defineScreenshot('edit-session-discard', USUAL_DAY, async (page) => {
  await openNap(page);
  await page.getByRole('radio', { name: 'Night' }).click();
  await pressButton(page, 'Back');
});

for (const [errorName, { control, time }] of Object.entries(INVALID_TIMES)) {
  defineScreenshot(`edit-session-error-${errorName}`, USUAL_DAY, async (page) => {
    await openNap(page);
    await pickValue(page, control, time);
    await pressButton(page, 'Save');
  });
}
