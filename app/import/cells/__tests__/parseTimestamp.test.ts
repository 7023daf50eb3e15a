import { parseTimestamp } from '../parseTimestamp';

const toMs = (hour: number, minute: number, second = 0) =>
  ((hour * 60 + minute) * 60 + second) * 1000;

test.each([
  ['20:05', toMs(20, 5)],
  ['20.05', toMs(20, 5)],
  ['20 h 05', toMs(20, 5)],
  ['20:05:09.750', toMs(20, 5, 9)],
  ['8:05 PM', toMs(20, 5)],
  ['8:05 p. m.', toMs(20, 5)],
  ['8:05p', toMs(20, 5)],
  ['8pm', toMs(20, 0)],
  ['12:05 am', toMs(0, 5)],
  ['12:05 pm', toMs(12, 5)],
  ['Noon', toMs(12, 0)],
  ['2005', toMs(20, 5)],
  ['24:00', toMs(24, 0)],
])('reads the time %s', (text, timeOfDayMs) => {
  expect(parseTimestamp(text)).toMatchObject({ dateText: '', timeOfDayMs });
});

test.each([
  ['2026-10-21T20:05:00', '2026-10-21'],
  ['10/21/26, 8:05 PM', '10/21/26'],
  ['Oct 21, 2026 at 8:05 PM', 'Oct 21, 2026'],
  ['21.10.2026 klo 20.05.00', '21.10.2026'],
  ['21-10-26 20 h 05', '21-10-26'],
  ['2026/10/21 下午8:05', '2026/10/21'],
  ['2026. 10. 21. 오후 8:05', '2026. 10. 21.'],
  ['20:05 21/10/2026', '21/10/2026'],
  ['46316,8368', '46316'],
])('separates the date from the time in %s', (text, dateText) => {
  expect(parseTimestamp(text)).toMatchObject({ dateText, timeOfDayMs: toMs(20, 5) });
});

test.each([
  ['', null],
  ['Z', 'utc'],
  [' UTC', 'utc'],
  ['+00:00', 0],
  ['+05:30', 330],
  [' -0330', -210],
  [' GMT+01', 60],
])('reads the offset %j', (suffix, offset) => {
  expect(parseTimestamp(`2026-10-21 20:05:00${suffix}`)?.offset).toBe(offset);
});

test.each([
  '',
  '8',
  '24:01',
  '20:60',
  '20:05 am',
  '21.10.26',
  '2026-10-21',
  '09:20-10:30',
  '2026-10-21 20:05 EST',
  '2026-10-21 20:05+19:00',
  '1.7926E+12',
])('rejects %j', (text) => {
  expect(parseTimestamp(text)).toBeNull();
});
