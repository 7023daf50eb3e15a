import { buildFeed, buildSleepSession, parseTime } from '@/test/builders';

import { getClosedSessionsOverlapping, getFeedsIn, getSessionInterval } from '../logQueries';

const morning = { start: parseTime('06:00'), end: parseTime('12:00') };

test('a period includes a feed at its start and excludes one at its end', () => {
  const feeds = ['05:59', '06:00', '11:59', '12:00'].map((time) => buildFeed(time));

  expect(getFeedsIn(feeds, morning)).toEqual([feeds[1], feeds[2]]);
});

test('finds a session that started before the period', () => {
  const night = buildSleepSession('2027-01-08 19:30', '06:10');

  expect(getClosedSessionsOverlapping([night], morning)).toEqual([night]);
});

test('leaves out a session that ends as the period starts', () => {
  const night = buildSleepSession('2027-01-08 19:30', '06:00');

  expect(getClosedSessionsOverlapping([night], morning)).toEqual([]);
});

test('an open session that starts after now is empty', () => {
  const interval = getSessionInterval(buildSleepSession('13:05', null), parseTime('13:02'));

  expect(interval).toEqual({ start: parseTime('13:05'), end: parseTime('13:05') });
});
