import { isClosedSession } from '@/app/domain/records';
import { buildBaby, buildSleepSession } from '@/test/builders';

import { createScenario, SCENARIO_NAMES } from '@/dev/demo/scenarios';
import { pressButton } from '@/dev/playwright/openPreview';

import { defineScreenshot } from './defineScreenshot';

for (const scenario of SCENARIO_NAMES) defineScreenshot(`home-${scenario}`, { scenario });

defineScreenshot('home-12-hour-clock', { scenario: 'window-open', clock: '12h' });
defineScreenshot('home-large-text', { scenario: 'napping', hasLargeText: true });

const { seed } = createScenario('upcoming');
const shortenedSessions = seed.sessions.filter(isClosedSession).map((session) => ({
  ...session,
  start: session.start + (session.end - session.start) / 4,
}));
defineScreenshot('home-below-typical', {
  scenario: 'upcoming',
  seed: { ...seed, sessions: shortenedSessions },
});

defineScreenshot('home-undo', { scenario: 'window-open' }, (page) =>
  pressButton(page, 'Start nap'),
);

defineScreenshot('home-first-sleep', { scenario: 'first-launch' }, async (page) => {
  await pressButton(page, 'Start nap');
  await page.evaluate(() => window.napling.clock.setNow(window.napling.clock.getNow() + 4000));
  await pressButton(page, 'End sleep');
});

defineScreenshot('home-save-failed', { scenario: 'window-open' }, async (page) => {
  await page.evaluate(() => window.napling.standIns.keyValueStore.failWrites());
  await pressButton(page, 'Start nap');
});

defineScreenshot('sheet-rate', { scenario: 'napping' }, async (page) => {
  await pressButton(page, 'End sleep');
  await page.getByRole('radio', { name: 'Easy' }).click();
  await page.getByRole('radio', { name: 'Calm' }).click();
});
defineScreenshot('sheet-rate-large-text', { scenario: 'napping', hasLargeText: true }, (page) =>
  pressButton(page, 'End sleep'),
);
defineScreenshot('sheet-adjust-start', { scenario: 'napping' }, (page) =>
  pressButton(page, 'Adjust the start'),
);
defineScreenshot('sheet-status', { scenario: 'upcoming' }, (page) =>
  pressButton(page, 'Resting well'),
);
defineScreenshot('sheet-forecast', { scenario: 'upcoming' }, (page) =>
  pressButton(page, /rest of today/),
);
defineScreenshot('sheet-babies', { scenario: 'twins' }, (page) =>
  pressButton(page, /Switch or add/),
);
defineScreenshot('sheet-end-time', { scenario: 'open-over-16-hours' }, (page) =>
  pressButton(page, 'Choose a time'),
);

const overlappingSessions = [buildSleepSession('12:40', null), buildSleepSession('13:15', '13:55')];
defineScreenshot('home-overlap', {
  seed: { babies: [buildBaby()], sessions: overlappingSessions },
  now: '2027-01-09T14:10',
});
