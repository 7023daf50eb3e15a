import { listSessions, previewLines } from './previewLines';

test.each([
  ['Start,End', '2026-10-21 20:05,2026-10-22 06:20'],
  ['Start,End', '2026-10-21 20:05,6:20'],
  ['Start,End', '46316.83681,46317.26389'],
  ['Date,Start time,End time', '10/21/2026,8:05 pm,6:20 am'],
  ['Date,From,To', '2026-10-21 00:00:00,20.05,06.20'],
  ['Day,Bedtime,Wake time,Time asleep', '"Wed, 21 Oct 2026",20:05,06:20,10:15'],
  ['Start date,Start time,End date,End time', '21/10/2026,20:05,22/10/2026,06:20'],
  ['Date,Start,End,Feeds,Method', '2026-10-21,20:05,06:20,2,rocked'],
  ['Date (dd/mm/yyyy),Start (24h),End (hh:mm)', '21/10/2026,2005,0620'],
  ['Sleep date,Put down at,Asleep at,Woke at', '2026-10-21,19:40,20:05,06:20'],
  ['Date,Awake time,Start,Duration (h:mm)', '2026-10-21,3:00,20:05,10:15'],
  ['Start,Duration', '2026-10-21 20:05,615'],
  ['Start,Duration', '2026-10-21 20:05,10:15'],
  ['Start,End,Duration', '2026-10-21 20:05,#####,10h 15m'],
  ['Date;Time;Hours slept', '21.10.2026;20:05;10,25'],
  ['Date,Length (seconds)', '2026-10-21 20:05,36900'],
])('reads a night past midnight under %s from %s', async (header, row) => {
  const preview = await previewLines([header, row]);

  expect(listSessions(preview)).toEqual([['night', '2026-10-21 20:05', 615]]);
});

test('gives a row with a blank date the date above it', async () => {
  const preview = await previewLines(['Date,Start,End', '2026-10-21,09:20,10:30', ',14:00,14:45']);

  expect(listSessions(preview)).toEqual([
    ['nap', '2026-10-21 09:20', 70],
    ['nap', '2026-10-21 14:00', 45],
  ]);
});

test('takes the kind from the type column', async () => {
  const { sessions } = await previewLines([
    'Type,Start,End',
    'Morning nap,2026-10-21 05:30,06:00',
    'Bedtime,2026-10-21 17:00,18:00',
  ]);

  expect(sessions.map((session) => session.kind)).toEqual(['nap', 'night']);
});

test.each([
  ['Noon nap', 'nap'],
  ['Nap (car)', 'nap'],
  ['😴 Sleep', 'nap'],
  ['Sleep - night', 'night'],
])('reads the activity %s as a %s', async (activity, kind) => {
  const preview = await previewLines(['Activity,Start,End', `${activity},2026-10-21 18:00,19:00`]);

  expect(listSessions(preview)).toEqual([[kind, '2026-10-21 18:00', 60]]);
});

test('skips a row with a blank activity below another activity', async () => {
  const { skippedRows } = await previewLines([
    'Activity,Start,End',
    'Sleep,2026-10-21 09:20,10:30',
    'Bottle,2026-10-21 11:00,11:20',
    ',2026-10-21 14:00,14:20',
  ]);

  expect(skippedRows).toMatchObject([{ lineNumber: 4, reason: 'missingActivity' }]);
});

test.each([
  'Nappy',
  'No nap',
  'Failed nap',
  'Nap attempt',
  'Woke from nap',
  'Night feed',
  'Bedtime routine',
])('does not read the activity %s as a sleep', async (activity) => {
  const preview = await previewLines([
    'Activity,Start,End',
    'Sleep,2026-10-21 09:20,10:30',
    `${activity},2026-10-21 19:00,19:20`,
  ]);

  expect(listSessions(preview)).toEqual([['nap', '2026-10-21 09:20', 70]]);
});

test('reads ratings as the app words them', async () => {
  const { sessions } = await previewLines([
    'Start,End,Ease,Mood',
    '2026-10-21 09:20,10:30,Some effort,Calm',
  ]);

  expect(sessions).toMatchObject([{ ease: 'effort', mood: 'calm' }]);
});
