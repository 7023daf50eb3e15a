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

test.each(['Nappy', 'No nap', 'Night feed', 'Bedtime routine'])(
  'does not read the activity %s as a sleep',
  async (activity) => {
    const preview = await previewLines([
      'Activity,Start,End',
      'Sleep,2026-10-21 09:20,10:30',
      `${activity},2026-10-21 19:00,19:20`,
    ]);

    expect(listSessions(preview)).toEqual([['nap', '2026-10-21 09:20', 70]]);
  },
);

test('reads ratings as the app words them', async () => {
  const { sessions } = await previewLines([
    'Start,End,Ease,Mood',
    '2026-10-21 09:20,10:30,Some effort,Calm',
  ]);

  expect(sessions).toMatchObject([{ ease: 'effort', mood: 'calm' }]);
});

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
