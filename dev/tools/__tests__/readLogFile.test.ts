import { parseTime } from '@/test/builders';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseImportAnswers } from '../importOptions';
import { readLogFile } from '../readLogFile';

const TWIN_LINES = ['Baby,Time,Duration (min)', 'Ada,5/6/2024 09:20,70', 'Leo,5/6/2024 09:30,45'];

const directory = mkdtempSync(join(tmpdir(), 'napling-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeLogFile(lines: string[]) {
  const path = join(directory, 'log.csv');
  writeFileSync(path, lines.join('\n'));
  return path;
}

test('applies the answers from the command line', async () => {
  const answers = parseImportAnswers({ child: 'leo', 'date-order': 'month-first' });

  expect(await readLogFile(writeLogFile(TWIN_LINES), answers)).toMatchObject([
    { start: parseTime('2024-05-06 09:30'), end: parseTime('2024-05-06 10:15') },
  ]);
});

test.each([
  [TWIN_LINES, {}, 'Pass --child "Ada" or --child "Leo"'],
  [TWIN_LINES, { childName: 'Ada' }, 'Pass --date-order day-first (2024-06-05) or'],
  [
    TWIN_LINES,
    { childName: 'Max', dateOrder: 'dayFirst' },
    'No sleep or feed matches --child "Max"',
  ],
  [['Start,End', '2024-06-05 09:20,'], {}, 'Line 2: No end time or duration'],
  [['Date,Weight'], {}, 'No sleep columns found'],
] as const)('names the cause for %j with %j', async (lines, answers, message) => {
  await expect(readLogFile(writeLogFile([...lines]), answers)).rejects.toThrow(message);
});

test('rejects an unknown date order', () => {
  expect(() => parseImportAnswers({ 'date-order': 'dmy' })).toThrow(
    '--date-order must be one of day-first, month-first, year-first, got dmy',
  );
});
