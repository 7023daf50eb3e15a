import { isClosedSession } from '@/app/domain/records';
import { addMinutes } from '@/app/domain/time';
import { randomUUID } from 'node:crypto';

import { createScenario } from '@/dev/demo/scenarios';
import { openDay } from '@/dev/playwright/openDay';
import type { Seed } from '@/dev/seedKeyValueStore';

import { defineScreenshot } from './defineScreenshot';
import { openFromTab } from './openFromTab';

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

defineScreenshot('timeline-week', FULL_WEEK, openFromTab('Timeline'));
defineScreenshot('timeline-empty', { scenario: 'first-launch' }, openFromTab('Timeline'));
defineScreenshot('timeline-first-days', { scenario: 'first-days' }, openFromTab('Timeline'));
defineScreenshot('timeline-newborn', { scenario: 'newborn' }, openFromTab('Timeline'));
defineScreenshot(
  'timeline-napping-12h',
  { scenario: 'napping', clock: '12h' },
  openFromTab('Timeline'),
);
defineScreenshot('timeline-twins', { scenario: 'twins' }, openFromTab('Timeline', 'Previous week'));
defineScreenshot(
  'timeline-last-year',
  FULL_WEEK,
  openFromTab('Timeline', 'Previous week', 'Previous week'),
);
defineScreenshot('timeline-large-text', LARGE_TEXT, openFromTab('Timeline'));
defineScreenshot('timeline-add', FULL_WEEK, openFromTab('Timeline', 'Add a sleep or feed'));
defineScreenshot('timeline-overlap', OVERLAP, openFromTab('Timeline'));
defineScreenshot('timeline-overlap-review', OVERLAP, openFromTab('Timeline', /Review$/));
defineScreenshot('timeline-day', FULL_WEEK, (page) => openDay(page, 'Today'));
defineScreenshot('timeline-day-newborn', { scenario: 'newborn' }, (page) =>
  openDay(page, 'Friday'),
);
defineScreenshot('timeline-day-empty', { scenario: 'first-days' }, (page) =>
  openDay(page, 'Monday'),
);
defineScreenshot('timeline-day-large-text', LARGE_TEXT, (page) => openDay(page, 'Today'));
