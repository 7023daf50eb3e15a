import { setTimeZone } from '@/test/timeZone';

import { formatUtc, previewLines } from './previewLines';

/** `[start in UTC, minutes, utcOffsetMin]`. */
async function readTimes(row: string) {
  const { sessions } = await previewLines(['Start,End,Time zone', row]);
  return sessions.flatMap(({ start, end, utcOffsetMin }) => [
    formatUtc(start),
    (end - start) / 60_000,
    utcOffsetMin,
  ]);
}

beforeEach(() => setTimeZone('Europe/Berlin'));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['the device zone', '2026-07-21 09:20,10:30,', ['2026-07-21 07:20', 70, 120]],
  ['the row zone', '2026-07-21 09:20,10:30,America/Denver', ['2026-07-21 15:20', 70, -360]],
  ['a 45 min zone', '2026-07-21 09:20,10:30,Asia/Kathmandu', ['2026-07-21 03:35', 70, 345]],
  ['a written offset', '2026-07-21T09:20-04:00,10:30,', ['2026-07-21 13:20', 70, -240]],
  ['UTC with the device offset', '2026-07-21T09:20:00Z,10:30,', ['2026-07-21 09:20', 70, 120]],
])('reads a time in %s', async (_, row, expected) => {
  expect(await readTimes(row)).toEqual(expected);
});

test.each([
  ['2026-10-24 20:00,06:00,', ['2026-10-24 18:00', 660, 120]],
  ['2026-03-28 20:00,06:00,', ['2026-03-28 19:00', 540, 60]],
  ['2026-10-31 20:00,06:00,America/New_York', ['2026-11-01 00:00', 660, -240]],
  ['2026-09-26 20:00,06:00,Pacific/Auckland', ['2026-09-26 08:00', 540, 720]],
])('measures elapsed time across the clock change in %s', async (row, expected) => {
  expect(await readTimes(row)).toEqual(expected);
});

test('reads a repeated hour as its first occurrence', async () => {
  const times = await readTimes('2026-11-01 01:30,03:00,America/New_York');

  expect(times).toEqual(['2026-11-01 05:30', 150, -240]);
});

test('reads a zone when the platform formats with a 24-hour clock', async () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h23' }),
    );

  const times = await readTimes('2026-07-21 09:20,10:30,America/Chicago');

  expect(times).toEqual(['2026-07-21 14:20', 70, -300]);
});

test('skips a row with an unknown time zone', async () => {
  const { skippedRows } = await previewLines([
    'Start,End,Time zone',
    '2026-07-21 09:20,10:30,Home',
  ]);

  expect(skippedRows).toMatchObject([
    { lineNumber: 2, reason: 'invalidTimeZone', cellText: 'Home' },
  ]);
});
