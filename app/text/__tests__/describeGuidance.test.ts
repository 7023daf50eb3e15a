import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildNapsWithGaps, buildRegularDays } from '@/test/schedules';

import { describeGuidance } from '../describeGuidance';

function getLines(time, sessions, { feeds = [], kind, clockFormat = '24h' } = {}) {
  const now = parseTime(time);
  const state = getGuidanceState(buildBabyLog({ sessions, feeds }), now);
  const { headline, label, value, hint, basis } = describeGuidance(state, {
    now,
    clockFormat,
    kind,
  });
  return [headline, label, value, hint, basis];
}

const morningNap = buildSleepSession('09:00', '10:00');
const firstStretch = buildSleepSession('2027-01-08 19:30', '01:15', { kind: 'night' });

test('gives the range as a duration when nothing is logged', () => {
  expect(getLines('12:00', [])).toEqual([
    'Awake',
    'Next nap',
    '75–120 min',
    'after waking',
    'typical for this age',
  ]);
});

test('describes an upcoming nap window', () => {
  expect(getLines('11:06:30', buildNapsWithGaps(Array(9).fill(90), '10:00'))).toEqual([
    'Awake for 1 h 6 m',
    'Next nap',
    '11:23 – 11:43',
    'Opens in 17 min',
    'from 9 recent naps',
  ]);
});

test.each([
  ['11:30', 'Open now'],
  ['16:00', 'Window has passed'],
])('describes the window at %s as "%s"', (time, hint) => {
  expect(getLines(time, [morningNap])).toContain(hint);
});

test('follows the 12-hour clock', () => {
  expect(getLines('10:30', [morningNap], { clockFormat: '12h' })).toContain('11:15 am – 12:00 pm');
});

test('does not call the next sleep a nap while the toggle is on night', () => {
  expect(getLines('19:10', [buildSleepSession('17:30', '18:00')])).toContain('Next sleep');
});

test('describes a bedtime window', () => {
  const sessions = [...buildRegularDays(3), buildSleepSession('17:00', '17:30')];
  expect(getLines('18:00', sessions)).toEqual([
    'Awake for 30 min',
    'Bedtime',
    '19:20 – 19:40',
    'Opens in 1 h 20 m',
    'from 3 evenings',
  ]);
});

test('describes a running nap', () => {
  expect(getLines('13:47', [buildSleepSession('13:05', null)])).toEqual([
    'Asleep since 13:05',
    'Nap so far',
    '42 min',
    'The next window appears after this nap',
    null,
  ]);
});

test.each([
  [['09:40', '09:52', '10:11'], 'Naps at this time usually last 40–70 min'],
  [['09:49', '09:50', '09:52'], 'Naps at this time last about 50 min'],
])('describes naps from 09:00 to %j as "%s"', (ends, hint) => {
  const naps = ends.map((end, index) =>
    buildSleepSession(`2027-01-0${index + 1} 09:00`, `2027-01-0${index + 1} ${end}`),
  );
  expect(getLines('09:10', [...naps, buildSleepSession('09:00', null)])).toContain(hint);
});

test('describes a running night', () => {
  const sessions = [firstStretch, buildSleepSession('01:40', null, { kind: 'night' })];
  const feeds = [buildFeed('01:20', { type: 'breastLeft' })];
  expect(getLines('03:12', sessions, { feeds })).toEqual([
    'Asleep since 01:40',
    'Tonight so far',
    '7 h 17 m',
    '1 waking · last feed 01:20, left side',
    null,
  ]);
});

test('shows no window in a night waking', () => {
  expect(getLines('01:25', [firstStretch])).toEqual([
    'Awake for 10 min',
    'Tonight so far',
    '5 h 45 m',
    'Woke 01:15',
    null,
  ]);
});

test('shows the nap window in a night waking when the toggle is on nap', () => {
  expect(getLines('01:25', [firstStretch], { kind: 'nap' })).toContain('02:30 – 03:15');
});

test('shows no negative time for a start from a fast clock', () => {
  expect(getLines('13:00', [buildSleepSession('13:05', null)])).toContain('0 min');
});

test('shows no negative time for a wake from a fast clock', () => {
  expect(getLines('09:55', [morningNap])).toContain('Awake for 0 min');
});

test.each([
  ['02:59:40', '2 h 0 m'],
  [null, '1 h 59 m'],
])('at 02:59:40, totals a night from 01:00 with the end %s as %s', (end, expected) => {
  const session = buildSleepSession('01:00', end, { kind: 'night' });
  expect(getLines('02:59:40', [session])).toContain(expected);
});
