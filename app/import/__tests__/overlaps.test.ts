import { buildBabyLog, buildSleepSession } from '@/test/builders';

import { listSessions, previewLines } from './previewLines';

const buildLines = (...rows: string[]) => [
  'Start,End,Ease,Mood',
  ...rows.map((row) => `2026-10-21 ${row}`),
];

test('merges overlapping, contained and duplicate rows in any order', async () => {
  const preview = await previewLines(
    buildLines('10:00,10:50', '09:20,10:30', '09:30,09:40', '09:20,10:30'),
  );

  expect(listSessions(preview)).toEqual([['nap', '2026-10-21 09:20', 90]]);
  expect(preview.mergedRowCount).toBe(3);
});

test('keeps rows that only touch separate', async () => {
  const { sessions } = await previewLines(buildLines('09:20,10:30', '10:30,11:00'));

  expect(sessions).toHaveLength(2);
});

test('gives a merged session the first ease and the last mood', async () => {
  const { sessions } = await previewLines(
    buildLines('09:20,10:30,easy,fussy', '10:00,11:00,hard,calm'),
  );

  expect(sessions).toMatchObject([{ ease: 'easy', mood: 'calm' }]);
});

test('skips a row whose merge would pass 16 hours', async () => {
  const preview = await previewLines(buildLines('09:00,21:00', '20:00,06:00'));

  expect(preview.skippedRows).toMatchObject([{ lineNumber: 3, reason: 'tooLongWhenMerged' }]);
});

test('skips a row that overlaps a logged session', async () => {
  const log = buildBabyLog({
    sessions: [buildSleepSession('2026-10-21 10:29', '2026-10-21 11:00')],
  });

  const { skippedRows } = await previewLines(buildLines('09:20,10:30', '11:00,11:30'), { log });

  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason: 'alreadyLogged' }]);
});

test('skips a row that falls inside the open session', async () => {
  const log = buildBabyLog({ sessions: [buildSleepSession('09:00', null)] });

  const { skippedRows } = await previewLines(['Start,End', '2027-01-09 09:20,10:30'], { log });

  expect(skippedRows).toMatchObject([{ lineNumber: 2, reason: 'alreadyLogged' }]);
});
