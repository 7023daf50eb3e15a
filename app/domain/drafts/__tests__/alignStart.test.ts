import { buildSleepSession, parseTime } from '@/test/builders';

import { alignStart } from '../alignStart';

const SESSIONS = [buildSleepSession('09:00', '10:00:30')];

test('moves a start to the end of a session that ended in the same minute', () => {
  expect(alignStart(SESSIONS, parseTime('10:00'))).toBe(parseTime('10:00:30'));
});

test.each(['09:59', '10:01'])('leaves a start of %s as it is', (start) => {
  expect(alignStart(SESSIONS, parseTime(start))).toBe(parseTime(start));
});
