import { INITIAL_STATE } from '@/app/store/state';
import { formatTime } from '@/app/text/formatTime';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildAppState, buildBedtimeSessions } from '@/test/handsFree/builders';
import { buildShare } from '@/test/testStore';

import { createWidgetSnapshot } from '../createWidgetSnapshot';

function createSnapshot(records, time, share) {
  const state = buildAppState(buildBabyLog(records), share);
  return createWidgetSnapshot(state, { now: parseTime(time), clockFormat: '24h' });
}

function describeEntries({ entries }) {
  return entries.map(({ start, headline, label, value, hint }) =>
    [formatTime(start, '24h'), headline, label, value, hint].join(' | '),
  );
}

const MORNING_NAP = { sessions: [buildSleepSession('07:00', '08:00')] };
const OPEN_NAP = { sessions: [buildSleepSession('13:05', null)] };

test('holds every state that follows a wake', () => {
  expect(describeEntries(createSnapshot(MORNING_NAP, '08:10'))).toEqual([
    '08:10 | Awake since 08:00 | Nap window | 09:15 – 10:00 | typical for this age',
    '09:15 | Awake since 08:00 | Nap window | 09:15 – 10:00 | Open until 10:00',
    '10:00 | Awake since 08:00 | Nap window | 09:15 – 10:00 | Window has passed',
    '16:00 | Awake | Nap window | 75–120 min | after waking',
  ]);
});

test('reads a window as passed hours after it closed', () => {
  expect(createSnapshot(MORNING_NAP, '14:00').entries[0].hint).toBe('Window has passed');
});

test('shows the night so far, and no nap window, during a night waking', () => {
  const sessions = [buildSleepSession('2027-01-08 19:30', '03:00', { kind: 'night' })];
  const snapshot = createSnapshot({ sessions, feeds: [buildFeed('01:00')] }, '03:00');
  expect(describeEntries(snapshot)[0]).toBe(
    '03:00 | Awake since 03:00 | Tonight so far | 7 h 30 m | Last feed 01:00',
  );
});

test('shows the bedtime window', () => {
  expect(describeEntries(createSnapshot({ sessions: buildBedtimeSessions() }, '18:00'))[0]).toBe(
    '18:00 | Awake since 17:30 | Bedtime | 19:20 – 19:40 | from 3 evenings',
  );
});

test('shows the start of an open session, and its age after 16 hours', () => {
  expect(describeEntries(createSnapshot(OPEN_NAP, '13:30'))).toEqual([
    '13:30 | Napping | Asleep since | 13:05 | Open Napling to end',
    '05:05 | Over 16 h ago | Asleep since | 13:05 | Open Napling to end',
  ]);
});

test('runs no timer for a session that has been open beyond 16 hours', () => {
  expect(createSnapshot(OPEN_NAP, '2027-01-10 07:00').entries).toMatchObject([
    { sleepStart: null },
  ]);
});

test('invites setup when there is no baby', () => {
  const snapshot = createWidgetSnapshot(INITIAL_STATE, {
    now: parseTime('12:00'),
    clockFormat: '24h',
  });
  expect(describeEntries(snapshot)).toEqual([
    '12:00 | Not set up yet | Welcome | Add your baby | Tap to get started',
  ]);
});

test.each([
  ['a baby on this phone only', undefined, null],
  ['a shared baby before the first sync', buildShare(), 'Not synced yet'],
  ['a shared baby', buildShare({ lastSyncedAt: parseTime('08:02') }), 'Synced 08:02, 9 Jan'],
])('gives the sync note of %s', (_name, share, expectedNote) => {
  expect(createSnapshot(MORNING_NAP, '08:10', share).syncNote).toBe(expectedNote);
});

test('gives Siri a reply and an entry for each kind while the baby is awake', () => {
  expect(createSnapshot(MORNING_NAP, '08:10').voiceOutcomes).toMatchObject([
    { kind: 'nap', reply: 'Started Mila’s nap.', entry: { headline: 'Napping' } },
    { kind: 'night', reply: 'Started Mila’s night sleep.', entry: { headline: 'Night sleep' } },
  ]);
});

test('gives Siri only the refusal while the baby is asleep', () => {
  expect(createSnapshot(OPEN_NAP, '13:30')).toMatchObject({
    voiceOutcomes: [],
    voiceRefusal: 'Mila is already asleep.',
  });
});
