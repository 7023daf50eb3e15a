import { buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { shiftFeed, shiftSession } from '../travel';

test('a night logged in London keeps its clock times in New York', () => {
  setTimeZone('Europe/London');
  const night = buildSleepSession('2027-01-08 19:30', '06:30');
  setTimeZone('America/New_York');

  expect(shiftSession(night)).toMatchObject({
    start: parseTime('2027-01-08 19:30'),
    end: parseTime('06:30'),
  });
});

test('a feed logged in Tokyo keeps its clock time in Berlin', () => {
  setTimeZone('Asia/Tokyo');
  const feed = buildFeed('01:00');
  setTimeZone('Europe/Berlin');

  expect(shiftFeed(feed).time).toBe(parseTime('01:00'));
});

test('a session logged at home in summer is not shifted', () => {
  setTimeZone('Europe/Berlin');
  const nap = buildSleepSession('2026-07-01 13:00', '2026-07-01 14:00');

  expect(shiftSession(nap)).toBe(nap);
});
