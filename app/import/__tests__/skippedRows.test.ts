import { previewLines } from './previewLines';

const HEADER = 'Start,End,Duration (min),Notes';

test.each([
  [',2026-10-21 10:30,', { reason: 'missingStart' }],
  ['09:20,10:30,', { reason: 'missingDate' }],
  ['2026-10-21 09:20,,', { reason: 'missingEnd' }],
  ['after lunch,,30', { reason: 'invalidTime', cellText: 'after lunch' }],
  ['2026-10-21 09:20,25:00,', { reason: 'invalidTime', cellText: '25:00' }],
  ['2026-02-30 09:20,,30', { reason: 'invalidDate', cellText: '2026-02-30' }],
  ['21 Oct 09:20,,30', { reason: 'invalidDate', cellText: '21 Oct' }],
  ['2026-10-21 09:20,,a while', { reason: 'invalidDuration', cellText: 'a while' }],
  ['2026-10-21 09:20,,0', { reason: 'zeroDuration' }],
  ['2026-10-21 09:20,09:20,', { reason: 'zeroDuration' }],
  ['2026-10-21 09:20,2026-10-21 09:00,', { reason: 'notAfterStart' }],
  ['2026-10-21 09:20,,961', { reason: 'tooLong' }],
  ['2027-01-09 11:30,,31', { reason: 'inFuture' }],
])('skips %s with %j', async (row, skip) => {
  const preview = await previewLines([HEADER, row]);

  expect(preview).toMatchObject({ sessions: [], skippedRows: [{ lineNumber: 2, ...skip }] });
});

test.each([
  ['lasts exactly 16 hours', '2026-10-21 17:00,,960'],
  ['ends now', '2027-01-09 11:30,,30'],
])('keeps a row that %s', async (_, row) => {
  const { sessions } = await previewLines([HEADER, row]);

  expect(sessions).toHaveLength(1);
});

test('counts titles, blank lines and line breaks inside notes in a line number', async () => {
  const { skippedRows } = await previewLines([
    'Sleep diary',
    HEADER,
    '2026-10-21 09:20,,70,"first line',
    'second line"',
    '',
    '2026-10-21 14:00,,0',
  ]);

  expect(skippedRows).toMatchObject([{ lineNumber: 6, reason: 'zeroDuration' }]);
});

test('quotes the date and start of a skipped row', async () => {
  const { skippedRows } = await previewLines(['Date,Start,End', '21 Oct 2026,14:00,']);

  expect(skippedRows).toMatchObject([{ startText: '21 Oct 2026 14:00' }]);
});
