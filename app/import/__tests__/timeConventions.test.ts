import { listSessions, previewLines } from './previewLines';

test('skips times without am or pm when nothing shows a 24-hour clock', async () => {
  const { skippedRows } = await previewLines([
    'Date,Start,End',
    '2026-10-21,1:15,2:30',
    '2026-10-22,1:15 pm,2:30',
  ]);

  expect(skippedRows).toMatchObject([
    { lineNumber: 2, reason: 'missingDayPeriod', cellText: '1:15' },
    { lineNumber: 3, reason: 'missingDayPeriod', cellText: '2:30' },
  ]);
});

test.each([
  ['a spreadsheet padded with a zero', '01:15,02:30'],
  ['only the end marks as pm', '8:30,11:00 pm'],
  ['only the start marks as pm', '8:30 pm,11:00'],
])('skips times that %s', async (_, times) => {
  const { skippedRows } = await previewLines(['Date,Start,End', `2026-10-21,${times}`]);

  expect(skippedRows).toMatchObject([{ reason: 'missingDayPeriod' }]);
});

test.each([
  ['1:15', 0],
  ['01:15', 0],
  ['01:15+01:00', 10],
])('ten dated rows that all start at %s give %d sleeps', async (time, sessionCount) => {
  const rows = Array.from({ length: 10 }, (_, index) => `2026-10-${index + 13} ${time},75`);

  const { sessions } = await previewLines(['Start,Duration (min)', ...rows]);

  expect(sessions).toHaveLength(sessionCount);
});

test.each(['', '2026-10-21'])('continues a night past midnight under the date %j', async (date) => {
  const preview = await previewLines([
    'Date,Start,End',
    '2026-10-21,7:30 pm,1:00 am',
    `${date},1:30 am,4:00 am`,
    `${date},4:20 am,6:30 am`,
    '2026-10-22,9:00 am,10:00 am',
  ]);

  expect(listSessions(preview)).toEqual([
    ['night', '2026-10-21 19:30', 330],
    ['night', '2026-10-22 01:30', 150],
    ['night', '2026-10-22 04:20', 130],
    ['nap', '2026-10-22 09:00', 60],
  ]);
});

test('keeps the date of an early row in a sheet that runs newest first', async () => {
  const preview = await previewLines([
    'Date,Start,End',
    '2026-10-22,19:30,23:00',
    ',01:30,06:30',
    '2026-10-21,19:30,01:00',
  ]);

  expect(listSessions(preview)).toEqual([
    ['night', '2026-10-21 19:30', 330],
    ['night', '2026-10-22 01:30', 300],
    ['night', '2026-10-22 19:30', 210],
  ]);
});
