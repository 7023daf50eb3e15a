import { buildSleepSession, parseTime } from '@/test/builders';

import { getProposedEnd, isLongOpenNap, isOpenBeyondLimit } from '../openSession';

const openNap = buildSleepSession('13:00', null);

test('reports a session as beyond the limit only after 16 h', () => {
  expect(isOpenBeyondLimit(openNap, parseTime('2027-01-10 05:00:00'))).toBe(false);
  expect(isOpenBeyondLimit(openNap, parseTime('2027-01-10 05:00:01'))).toBe(true);
});

test('reports a nap as long only after 4 h', () => {
  expect(isLongOpenNap(openNap, parseTime('17:00:00'))).toBe(false);
  expect(isLongOpenNap(openNap, parseTime('17:00:01'))).toBe(true);
});

test('never reports a night as a long nap', () => {
  expect(isLongOpenNap({ ...openNap, kind: 'night' }, parseTime('23:00'))).toBe(false);
});

describe('getProposedEnd', () => {
  test('adds the median duration of recent sessions of the same kind', () => {
    const sessions = [
      buildSleepSession('2027-01-08 09:00', '2027-01-08 09:20'),
      buildSleepSession('2027-01-08 13:00', '2027-01-08 15:30'),
      buildSleepSession('2027-01-08 19:00', '06:00', { kind: 'night' }),
      buildSleepSession('09:00', '09:50'),
      openNap,
    ];
    expect(getProposedEnd(sessions, openNap)).toBe(parseTime('13:50'));
  });

  test('proposes nothing from sessions older than 14 days', () => {
    const sessions = [buildSleepSession('2026-12-26 09:00', '2026-12-26 09:50'), openNap];
    expect(getProposedEnd(sessions, openNap)).toBeNull();
  });

  test('proposes a whole second', () => {
    const sessions = [
      buildSleepSession('08:00', '08:50:00'),
      buildSleepSession('10:00', '10:50:01'),
    ];
    expect(getProposedEnd(sessions, openNap)).toBe(parseTime('13:50:00'));
  });
});
