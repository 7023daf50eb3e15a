import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { setTimeZone } from '@/test/timeZone';

import { getRestStatus } from '../restStatus';

function getStatus(sessions, time, baby = buildBaby()) {
  return getRestStatus(buildBabyLog({ baby, sessions }), parseTime(time));
}

test('has too short a history with no sessions', () => {
  expect(getStatus([], '12:00')).toEqual({
    type: 'shortHistory',
    totalMin: 0,
    typicalRange: { lowMin: 720, highMin: 900 },
  });
});

test('has too short a history until 24 h after the first start', () => {
  expect(getStatus(buildRegularDays(1), '08:59').type).toBe('shortHistory');
  expect(getStatus(buildRegularDays(1), '09:00').type).toBe('restingWell');
});

test('gives no verdict while a session is open beyond 16 h', () => {
  const sessions = [...buildRegularDays(2), buildSleepSession('13:00', null)];
  expect(getStatus(sessions, '2027-01-10 07:00').type).toBe('openBeyondLimit');
});

test('is resting well at the low end of the range, even with an unlogged gap', () => {
  const sessions = buildRegularDays(2, { schedule: { naps: [], night: ['19:00', '07:00'] } });
  expect(getStatus(sessions, '08:00')).toMatchObject({ type: 'restingWell', totalMin: 720 });
});

test('is resting well at the low end of the range when the period cuts a minute', () => {
  const sessions = buildRegularDays(2, {
    schedule: {
      naps: [
        ['09:00', '10:00'],
        ['13:00', '14:00'],
      ],
      night: ['21:00', '07:00'],
    },
  });
  expect(getStatus(sessions, '00:00:10').type).toBe('restingWell');
});

test.each([
  ['between two sessions', '06:00'],
  ['at the start of the period', '08:00'],
  ['at the end of the period', '16:00'],
])('gives no verdict on a low total with a gap of over 8 h %s', (_position, time) => {
  const sessions = buildRegularDays(2, { schedule: { naps: [], night: ['20:00', '07:00'] } });
  expect(getStatus(sessions, time).type).toBe('unloggedGap');
});

test('is below typical for a fully logged day under the range', () => {
  const schedule = { naps: [['13:00', '13:59']], night: ['20:00', '07:00'] };
  const status = getStatus(buildRegularDays(2, { schedule }), '08:00');
  expect(status).toMatchObject({ type: 'belowTypical', totalMin: 719 });
});

test('clips the oldest session to the period', () => {
  expect(getStatus(buildRegularDays(2), '09:45').totalMin).toBe(825);
});

test('includes the open session', () => {
  const sessions = [...buildRegularDays(2), buildSleepSession('08:00', null)];
  expect(getStatus(sessions, '08:20').totalMin).toBe(890);
});

test('counts nothing for an open session that a fast clock started in the future', () => {
  const sessions = [...buildRegularDays(2), buildSleepSession('08:05', null)];
  expect(getStatus(sessions, '08:00').totalMin).toBe(870);
});

test('counts overlapping sessions once', () => {
  const sessions = [buildSleepSession('19:50', '20:36'), buildSleepSession('20:35', '21:10')];
  expect(getStatus(sessions, '22:00').totalMin).toBe(80);
});

test('uses the adjusted age for the range', () => {
  const baby = buildBaby({ premature: true, gestationalWeeks: 32 });
  expect(getStatus([], '12:00', baby).typicalRange).toEqual({ lowMin: 840, highMin: 1020 });
});

test.each([
  ['2024-10-27', 930],
  ['2025-03-30', 810],
])('totals elapsed time across the clock change on %s', (today, totalMin) => {
  setTimeZone('Europe/Berlin');
  expect(getStatus(buildRegularDays(2, { today }), `${today} 08:00`).totalMin).toBe(totalMin);
});
