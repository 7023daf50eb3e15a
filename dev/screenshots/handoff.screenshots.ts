import type { Page } from '@playwright/test';

import { createScenario } from '@/dev/demo/scenarios';
import { pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

const LONG_NOTE = 'The sleep sack is on the cot rail, and there’s a bottle in the fridge door. '
  .repeat(7)
  .slice(0, 500);

const openHandoff = (page: Page): Promise<void> => pressButton(page, 'Handoff');

async function openRestOfToday(page: Page): Promise<void> {
  await openHandoff(page);
  await page.getByText(/^Estimates from/).scrollIntoViewIfNeeded();
}

defineScreenshot('handoff-awake', { scenario: 'upcoming' }, openHandoff);
defineScreenshot('handoff-rest-of-today', { scenario: 'upcoming' }, openRestOfToday);
defineScreenshot('handoff-napping', { scenario: 'napping' }, openHandoff);
defineScreenshot('handoff-night-asleep', { scenario: 'night-asleep' }, openHandoff);
defineScreenshot('handoff-night-waking', { scenario: 'night-waking' }, openHandoff);
defineScreenshot('handoff-nothing-logged', { scenario: 'first-launch' }, openHandoff);
defineScreenshot('handoff-12-hour', { scenario: 'long-name', clock: '12h' }, openHandoff);
defineScreenshot('handoff-large-text', { scenario: 'upcoming', hasLargeText: true }, openHandoff);

const { babies = [] } = createScenario('first-launch').seed;
const handoffNotes = Object.fromEntries(babies.map(({ id }) => [id, LONG_NOTE]));
defineScreenshot(
  'handoff-long-note',
  { seed: { babies, settings: { handoffNotes } }, now: '2027-01-09T09:40' },
  openHandoff,
);
