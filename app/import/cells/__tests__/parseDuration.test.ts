import { parseDurationMs, parseDurationUnitMs } from '../parseDuration';

test.each([
  '90',
  '90.0',
  '9.00E+01',
  '1:30',
  '01:30:00',
  '1h30',
  '1h30m',
  '1 h 30 m',
  '1 hr 30 mins',
  '1 hour and 30 minutes',
  '1,5 hours',
  '89 min. 60 sec.',
])('reads %s as 90 minutes', (text) => {
  expect(parseDurationMs(text, 60_000)).toBe(5_400_000);
});

test.each(['', '-90', 'NaN', 'about 90', '1:75', '5,400', '1 day', '90 ml'])(
  'rejects %j',
  (text) => {
    expect(parseDurationMs(text, 60_000)).toBeNull();
  },
);

test.each([
  ['duration_min', 60_000],
  ['Length (h)', 3_600_000],
  ['SLEEP_durationSeconds', 1000],
  ['Duration', null],
])('reads the unit of the header %s', (header, unitMs) => {
  expect(parseDurationUnitMs(header)).toBe(unitMs);
});
