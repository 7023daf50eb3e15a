import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import { computeDayStrip } from '../dayStrip';
import { getGuidanceState } from '../suggestions/guidanceState';

const buildInterval = (start, end) => ({ start: parseTime(start), end: parseTime(end) });

function computeStripAt(time, sessions = [], overrides = {}) {
  const log = buildBabyLog({ sessions });
  const now = parseTime(time);
  return computeDayStrip(log, {
    guidance: getGuidanceState(log, now),
    suggestedWindow: null,
    forecast: [],
    now,
    ...overrides,
  });
}

test('covers 06:00 to 20:00 by day', () => {
  expect(computeStripAt('12:00').period).toEqual(buildInterval('06:00', '20:00'));
});

test('covers the night that began yesterday after midnight', () => {
  expect(computeStripAt('03:00').period).toEqual(buildInterval('2027-01-08 19:00', '07:00'));
});

test('grows to hold a night that started early', () => {
  const night = buildSleepSession('18:10', null, { kind: 'night' });

  expect(computeStripAt('18:30', [night]).period.start).toBe(parseTime('17:00'));
});

test('grows to hold a late window', () => {
  const suggestedWindow = buildInterval('19:40', '20:20');

  expect(computeStripAt('18:00', [], { suggestedWindow }).period.end).toBe(parseTime('22:00'));
});

test('clips last night to the start of the day', () => {
  const night = buildSleepSession('2027-01-08 19:30', '07:00', { kind: 'night' });

  expect(computeStripAt('09:00', [night]).sleeps).toEqual([
    { kind: 'night', ...buildInterval('06:00', '07:00') },
  ]);
});

test('draws an open session up to now', () => {
  const strip = computeStripAt('13:30', [buildSleepSession('13:00', null)]);

  expect(strip.sleeps).toEqual([{ kind: 'nap', ...buildInterval('13:00', '13:30') }]);
});
