import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildAppState, buildBedtimeSessions } from '@/test/handsFree/builders';
import { buildShare } from '@/test/testStore';

import { planNotifications } from '../planNotifications';

function getBodies(sessions, time, share) {
  const state = buildAppState(buildBabyLog({ sessions }), share);
  return planNotifications(state, { now: parseTime(time), clockFormat: '24h' }).map(
    ({ body }) => body,
  );
}

const MORNING_NAP = [buildSleepSession('09:00', '10:00')];

test('names the last known wake of a shared baby', () => {
  expect(getBodies(MORNING_NAP, '10:00', buildShare())).toEqual([
    'Mila’s next nap window is 11:15 – 12:00. The last wake this phone knows of was at 10:00.',
  ]);
});

test('names no wake once the baby is no longer shared', () => {
  expect(getBodies(MORNING_NAP, '10:00', buildShare({ isGone: true }))).toEqual([
    'Mila’s next nap window is 11:15 – 12:00.',
  ]);
});

test('calls the window after the last nap bedtime', () => {
  expect(getBodies(buildBedtimeSessions(), '17:30')).toEqual([
    'Mila’s bedtime window is 19:20 – 19:40.',
  ]);
});
