import { parseTime } from '@/test/builders';

import { getLastDays } from '../getLastDays';

const buildNight = (start: string, end: string, utcOffsetMin = 0) => ({
  kind: 'night' as const,
  start: parseTime(start),
  end: parseTime(end),
  ease: null,
  mood: null,
  utcOffsetMin,
});

test('splits a night at the midnight of the place where it was logged', () => {
  const days = getLastDays([buildNight('2026-10-21 23:00', '2026-10-22 08:00', -300)]);

  expect(days).toEqual([
    { dayStart: parseTime('2026-10-21'), blocks: [{ kind: 'night', left: 0.75, right: 1 }] },
    { dayStart: parseTime('2026-10-22'), blocks: [{ kind: 'night', left: 0, right: 0.125 }] },
  ]);
});

test('keeps the last seven days that hold a sleep', () => {
  const sessions = [10, 11, 12, 13, 14, 15, 16, 25].map((day) =>
    buildNight(`2026-10-${day} 20:00`, `2026-10-${day} 23:00`),
  );

  const days = getLastDays(sessions).map(({ dayStart }) => new Date(dayStart).getDate());

  expect(days).toEqual([11, 12, 13, 14, 15, 16, 25]);
});
