import { listSessions, previewLines, runImport } from './previewLines';

const HEADER = 'Baby,Time,Duration (min)';
const TWIN_LINES = [
  HEADER,
  'Ada,2026-10-21 09:20,70',
  'Leo,2026-10-21 09:30,45',
  'Ada,2026-10-21 14:00,30',
];

test('asks which child when the file has several', async () => {
  expect(await runImport(TWIN_LINES)).toEqual({
    type: 'childQuestion',
    children: [
      { label: 'Ada', rowCount: 2 },
      { label: 'Leo', rowCount: 1 },
    ],
  });
});

test('imports only the chosen child', async () => {
  const preview = await previewLines(TWIN_LINES, { childName: 'Leo' });

  expect(listSessions(preview)).toEqual([['nap', '2026-10-21 09:30', 45]]);
});

test('skips a row that names no child when the file has several', async () => {
  const lines = [...TWIN_LINES, ',2026-10-21 16:00,20'];

  const { skippedRows } = await previewLines(lines, { childName: 'Leo' });

  expect(skippedRows).toMatchObject([{ lineNumber: 5, reason: 'missingChild' }]);
});

test('treats spellings that differ in case or accent encoding as one child', async () => {
  const { sessions } = await previewLines([
    HEADER,
    'Zo\u00eb,2026-10-21 09:20,70',
    'ZOE\u0308,2026-10-21 14:00,30',
  ]);

  expect(sessions).toHaveLength(2);
});

test('does not take a totals row for a child', async () => {
  const { skippedRows } = await previewLines([HEADER, 'Ada,2026-10-21 09:20,70', 'Total,,70']);

  expect(skippedRows).toMatchObject([{ lineNumber: 3, reason: 'missingStart' }]);
});
