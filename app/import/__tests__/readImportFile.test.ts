import { generateImportFile } from '@/dev/bench/generateImportFile';

import { readImportFile } from '../readImportFile';
import { NOW, previewLines, runImport } from './previewLines';

const buildSource = (text: string) => ({ sizeBytes: text.length, readText: async () => text });

test('refuses a file over 20 MB without reading it', async () => {
  const readText = jest.fn();

  const reading = readImportFile({ sizeBytes: 20 * 1024 * 1024 + 1, readText });

  await expect(reading).rejects.toMatchObject({ code: 'tooLarge' });
  expect(readText).not.toHaveBeenCalled();
});

test.each([
  ['empty', ['\ufeff', ' ']],
  ['empty', ['Start,End']],
  ['unknownColumns', ['PK\u0003\u0004\u0014\u0000']],
  ['unknownColumns', ['Date,Weight', '2026-10-21,6.1']],
  ['notSleepFile', ['Baby,Time,Amount (ml)', 'Ada,2026-10-21 08:00,90']],
  ['notSleepFile', ['Baby,Time,Other activity,Duration (min)', 'Ada,2026-10-21 08:00,Bath,20']],
  ['notSleepFile', ['child_id,start,end,milestone', '4,2026-10-21 08:00,2026-10-21 08:10,']],
  ['severalSleepsPerRow', ['Date,Start,End,Start,End', '2026-10-21,09:20,10:30,14:00,14:45']],
  ['severalSleepsPerRow', ['Date,Wake,Nap 1,Nap 2,Bedtime', '2026-10-21,06:20,09:20,14:00,20:05']],
  ['severalSleepsPerRow', ['Date,Nap start,Nap end,Bedtime', '2026-10-21,12:30,14:00,19:30']],
  ['severalSleepsPerRow', ['Date,Wake up,Bedtime', '2026-10-21,06:20,20:05']],
  ['durationUnitMissing', ['Start,Duration', '2026-10-21 09:20,1.5']],
  ['durationUnitMissing', ['Start,Duration', '2026-10-21 09:20,4200']],
  ['noEntries', ['Type,Start,End', 'Bath,2026-10-21 18:00,18:15']],
])('rejects with %s for %j', async (code, lines) => {
  await expect(runImport(lines)).rejects.toMatchObject({ code });
});

test.each([1, 20_000])('names the line of a quote that hides %d later rows', async (rowCount) => {
  const lines = [
    'Start,End,Notes',
    '2026-10-21 09:20,10:30,"big nap',
    ...Array(rowCount).fill('2026-10-21 14:00,14:45,'),
  ];

  await expect(runImport(lines)).rejects.toMatchObject({ code: 'unclosedQuote', lineNumber: 2 });
});

test('reads past unescaped quotes that stay within their line', async () => {
  const { sessions } = await previewLines([
    'Start,End,Notes',
    '2026-10-21 09:20,10:30,"a "big" nap"',
    '2026-10-21 14:00,14:45,',
  ]);

  expect(sessions).toHaveLength(2);
});

test.each([
  ['quoted', (text: string) => text],
  ['unquoted', (text: string) => text.replaceAll('"', '')],
])('reads every row of a %s file that spans several chunks', async (_, rewrite) => {
  const { sessions, feeds, skippedRows, mergedRowCount } = await previewLines([
    rewrite(generateImportFile(6000, NOW)),
  ]);

  expect([sessions.length, feeds.length, skippedRows.length, mergedRowCount]).toEqual([
    3000, 2000, 0, 0,
  ]);
});

test('reports progress up to 1 while it reads', async () => {
  const percentages: number[] = [];

  await readImportFile(buildSource(generateImportFile(3000, NOW)), (fraction) => {
    percentages.push(Math.round(fraction * 10) * 10);
  });

  expect(percentages).toEqual([30, 60, 90, 100]);
});

test('stops reading when the progress listener rejects', async () => {
  const onProgress = jest.fn().mockRejectedValue(new Error('cancelled'));

  const reading = readImportFile(buildSource(generateImportFile(3000, NOW)), onProgress);

  await expect(reading).rejects.toThrow('cancelled');
  expect(onProgress).toHaveBeenCalledTimes(1);
});
