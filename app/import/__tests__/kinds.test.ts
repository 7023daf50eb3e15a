import { previewLines } from './previewLines';

async function inferKinds(...rows: string[]) {
  const { sessions } = await previewLines(['Start,End', ...rows.map((row) => `2026-10-21 ${row}`)]);
  return sessions.map((session) => session.kind);
}

test.each([
  ['05:59,06:30', 'night'],
  ['06:00,06:30', 'nap'],
  ['21:30,22:00', 'nap'],
  ['21:30,22:01', 'night'],
  ['17:30,19:30', 'night'],
  ['17:30,19:29', 'nap'],
  ['17:29,20:00', 'nap'],
])('classifies a lone sleep of %s as a %s', async (row, kind) => {
  expect(await inferKinds(row)).toEqual([kind]);
});

test.each([
  ['an evening sleep 45 min before a night', ['19:00,19:30', '20:15,23:00'], ['night', 'night']],
  ['an evening sleep 46 min before a night', ['19:00,19:29', '20:15,23:00'], ['nap', 'night']],
  ['an afternoon sleep just before a night', ['17:00,17:45', '18:00,23:00'], ['nap', 'night']],
  ['a morning sleep soon after a night', ['03:00,06:30', '07:00,07:40'], ['night', 'night']],
  ['a sleep from 08:00 after a night', ['03:00,07:45', '08:00,08:40'], ['night', 'nap']],
  [
    'a second morning sleep',
    ['03:00,06:00', '06:30,07:00', '07:30,08:00'],
    ['night', 'night', 'nap'],
  ],
])('classifies %s', async (_, rows, kinds) => {
  expect(await inferKinds(...rows)).toEqual(kinds);
});

test('uses the clock of the file, not of the device', async () => {
  expect(await inferKinds('13:00+10:00,14:00')).toEqual(['nap']);
});
