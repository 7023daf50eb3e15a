import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange, buildRoutine, type Routine } from '@/test/summaryBuilders';
import { setTimeZone } from '@/test/timeZone';

import type { SleepSession } from '../../records';
import { summarizeDays } from '../daySummary';

const FULL_DAY: Routine = { naps: ['12:00-14:00'], night: ['19:30-06:30'] };

const buildMonday = (routine: Routine) => buildRoutine(buildDayRange('2027-01-04'), routine);
const buildTuesday = (routine: Routine) => buildRoutine(buildDayRange('2027-01-05'), routine);

/** The statuses of Monday and Tuesday. */
function getStatuses(sessions: SleepSession[], { now = '12:00', birthDate = '2026-04-01' } = {}) {
  const log = buildBabyLog({ baby: buildBaby({ birthDate }), sessions });
  const days = summarizeDays(log, buildDayRange('2027-01-04', '2027-01-05'), parseTime(now));
  return days.map(({ status }) => status);
}

test.each<[string, Routine, string]>([
  ['no sessions', {}, 'empty'],
  ['only a night', { night: ['19:30-06:30'] }, 'partlyLogged'],
  ['a gap of exactly 8 hours', { ...FULL_DAY, naps: ['14:30-15:30'] }, 'complete'],
  ['a longer gap before its nap', { ...FULL_DAY, naps: ['14:31-15:30'] }, 'partlyLogged'],
  ['a longer gap after its nap', { ...FULL_DAY, naps: ['10:00-11:29'] }, 'partlyLogged'],
  ['its naps and no night', { naps: ['09:00-10:00', '13:00-15:00'] }, 'napsOnly'],
  ['only a morning nap', { naps: ['09:00-10:00'] }, 'partlyLogged'],
])('classifies a day with %s after a complete day', (_, routine, expectedStatus) => {
  const sessions = [...buildMonday(FULL_DAY), ...buildTuesday(routine)];

  expect(getStatuses(sessions)).toEqual(['complete', expectedStatus]);
});

test('marks the day whose night is logged only until the evening, and not the next day', () => {
  const sessions = [
    ...buildMonday({ ...FULL_DAY, night: ['19:30-23:00'] }),
    ...buildTuesday(FULL_DAY),
  ];

  expect(getStatuses(sessions)).toEqual(['partlyLogged', 'complete']);
});

test('measures the gap from a wake before 06:00', () => {
  const sessions = [
    ...buildMonday({ ...FULL_DAY, night: ['19:30-05:00'] }),
    ...buildTuesday({ ...FULL_DAY, naps: ['13:30-15:00'] }),
  ];

  expect(getStatuses(sessions)).toEqual(['complete', 'partlyLogged']);
});

test('marks the first day of a log that begins with a night', () => {
  expect(getStatuses(buildTuesday({ night: ['19:30-06:30'] }))).toEqual(['empty', 'partlyLogged']);
});

test('accepts a day without a nap from the second birthday', () => {
  const sessions = buildRoutine(buildDayRange('2027-01-03', '2027-01-05'), {
    night: ['19:30-06:30'],
  });

  expect(getStatuses(sessions, { birthDate: '2025-01-05' })).toEqual(['partlyLogged', 'complete']);
});

test('measures a gap across a flight in elapsed time', () => {
  setTimeZone('America/New_York');
  const naps = buildTuesday({ naps: ['08:00-09:00'] });
  setTimeZone('Europe/London');
  const night = buildTuesday({ night: ['21:30-06:30'] });

  expect(getStatuses([...naps, ...night])).toEqual(['empty', 'complete']);
});

test.each([
  ['2027-01-06 03:10', 'inProgress'],
  ['2027-01-06 06:00', 'complete'],
])('at %s, the day before a 03:00 wake is %s', (now, expectedStatus) => {
  const sessions = buildTuesday({ ...FULL_DAY, night: ['19:30-03:00'] });

  expect(getStatuses(sessions, { now })).toEqual(['empty', expectedStatus]);
});

test('keeps a day in progress while its night is open', () => {
  const openNight = buildSleepSession('2027-01-05 19:30', null, { kind: 'night' });

  expect(getStatuses([openNight], { now: '2027-01-06 07:00' })).toEqual(['empty', 'inProgress']);
});
