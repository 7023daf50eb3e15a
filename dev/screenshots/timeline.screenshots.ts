import { isClosedSession } from '@/app/domain/records';
import { addMinutes } from '@/app/domain/time';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createScenario } from '@/dev/demo/scenarios';
import { openDay } from '@/dev/playwright/openDay';
import { openTab, pressButton } from '@/dev/playwright/openPreview';
import type { Seed } from '@/dev/seedKeyValueStore';

import { defineScreenshot } from './defineScreenshot';

/** Opens Timeline, then presses each of `buttonNames` in turn. */
const openTimeline =
  (...buttonNames: (string | RegExp)[]) =>
  async (page: Page): Promise<void> => {
    await openTab(page, 'Timeline');
    for (const name of buttonNames) await pressButton(page, name);
  };

/** The usual history, with its last nap logged again on a second phone. */
function createOverlapSeed(): Seed {
  const { seed } = createScenario('upcoming');
  const copies = seed.sessions
    .filter(isClosedSession)
    .slice(-1)
    .map((nap) => ({
      ...nap,
      id: randomUUID(),
      start: addMinutes(nap.start, 25),
      end: addMinutes(nap.end, 14),
    }));
  return { ...seed, sessions: [...seed.sessions, ...copies] };
}

const FULL_WEEK = { scenario: 'upcoming' } as const;
const LARGE_TEXT = { ...FULL_WEEK, clock: '12h', hasLargeText: true } as const;
const OVERLAP = { ...FULL_WEEK, seed: createOverlapSeed() };

defineScreenshot('timeline-week', FULL_WEEK, openTimeline());
defineScreenshot('timeline-empty', { scenario: 'first-launch' }, openTimeline());
defineScreenshot('timeline-first-days', { scenario: 'first-days' }, openTimeline());
defineScreenshot('timeline-newborn', { scenario: 'newborn' }, openTimeline());
defineScreenshot('timeline-napping-12h', { scenario: 'napping', clock: '12h' }, openTimeline());
defineScreenshot('timeline-twins', { scenario: 'twins' }, openTimeline('Previous week'));
defineScreenshot('timeline-last-year', FULL_WEEK, openTimeline('Previous week', 'Previous week'));
defineScreenshot('timeline-large-text', LARGE_TEXT, openTimeline());
defineScreenshot('timeline-add', FULL_WEEK, openTimeline('Add a sleep or feed'));
defineScreenshot('timeline-overlap', OVERLAP, openTimeline());
defineScreenshot('timeline-overlap-review', OVERLAP, openTimeline(/Review$/));
defineScreenshot('timeline-day', FULL_WEEK, (page) => openDay(page, 'Today'));
defineScreenshot('timeline-day-newborn', { scenario: 'newborn' }, (page) =>
  openDay(page, 'Friday'),
);
defineScreenshot('timeline-day-empty', { scenario: 'first-days' }, (page) =>
  openDay(page, 'Monday'),
);
defineScreenshot('timeline-day-large-text', LARGE_TEXT, (page) => openDay(page, 'Today'));
