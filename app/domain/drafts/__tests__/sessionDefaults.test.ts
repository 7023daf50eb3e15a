import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import type { BabyLog } from '../../records';
import { getDefaultInterval, inferSleepKind } from '../sessionDefaults';

const getDefault = (now: string, records: Partial<BabyLog> = {}) =>
  getDefaultInterval(buildBabyLog(records), parseTime(now));

test('proposes a 45-minute nap that just ended when nothing is logged', () => {
  expect(getDefault('14:00:40')).toEqual({ start: parseTime('13:15'), end: parseTime('14:00') });
});

test('proposes the usual nap length of the baby', () => {
  const sessions = [buildSleepSession('2027-01-08 12:30', '2027-01-08 14:00')];
  expect(getDefault('14:00', { sessions }).start).toBe(parseTime('12:30'));
});

test('starts no earlier than the last wake', () => {
  const sessions = [buildSleepSession('12:30', '13:40')];
  expect(getDefault('14:00', { sessions }).start).toBe(parseTime('13:40'));
});

test('ends no later than the start of an open session', () => {
  const sessions = [buildSleepSession('13:30', null)];
  expect(getDefault('14:00', { sessions }).end).toBe(parseTime('13:30'));
});

test('proposes the whole night on a morning with none of it logged', () => {
  expect(getDefault('07:00').start).toBe(parseTime('2027-01-08 19:30'));
});

test('does not propose a whole night for a newborn', () => {
  const baby = buildBaby({ birthDate: '2026-12-26' });
  expect(getDefault('07:00', { baby }).start).toBe(parseTime('06:15'));
});

test.each([
  ['09:00', '10:30', 'nap'],
  ['18:30', '19:10', 'nap'],
  ['18:30', '23:00', 'night'],
  ['19:00', '19:40', 'night'],
  ['04:30', '07:00', 'night'],
])('reads %s to %s as a %s', (start, end, expected) => {
  expect(inferSleepKind({ start: parseTime(start), end: parseTime(end) })).toBe(expected);
});
