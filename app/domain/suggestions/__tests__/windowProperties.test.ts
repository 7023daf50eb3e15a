import * as fc from 'fast-check';

import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { getAdjustedAge } from '../../age';
import { getBaseline } from '../../baseline';
import { EASES, MOODS } from '../../records';
import {
  addCalendarDays,
  addMinutes,
  getMinuteOfDay,
  getUtcOffsetMin,
  toCalendarDate,
} from '../../time';
import { computeBedtimePattern, getBedtimeRange } from '../bedtime';
import { computeDayForecast } from '../dayForecast';
import { estimateWakeWindow } from '../recommendation';

const RUN_OPTIONS = { seed: 20270109, numRuns: 300 };

/** A negative gap overlaps the session before, as when two phones log one sleep. */
const sleepArbitrary = fc.record({
  gapMin: fc.integer({ min: -20, max: 520 }),
  durationMin: fc.integer({ min: 21, max: 240 }),
  ease: fc.constantFrom(null, ...EASES),
  mood: fc.constantFrom(null, ...MOODS),
});

/** Each first date falls shortly before a clock change in one of the time zones. */
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/New_York', 'Asia/Kathmandu'),
  firstDate: fc.constantFrom('2026-03-01', '2026-03-22', '2026-10-18', '2026-10-25'),
  ageDays: fc.integer({ min: 0, max: 1200 }),
  sleeps: fc.array(sleepArbitrary, { minLength: 1, maxLength: 70, size: 'max' }),
});

function buildScenario({ timeZone, firstDate, ageDays, sleeps }) {
  setTimeZone(timeZone);
  let wake = parseTime(firstDate);
  const baby = buildBaby({ birthDate: toCalendarDate(addCalendarDays(wake, -ageDays)) });
  const template = buildSleepSession(firstDate, firstDate);
  const sessions = sleeps.map(({ gapMin, durationMin, ease, mood }) => {
    const start = addMinutes(wake, gapMin);
    const hour = getMinuteOfDay(start) / 60;
    const kind = hour >= 6 && hour < 18 ? 'nap' : 'night';
    wake = addMinutes(start, durationMin);
    return {
      ...template,
      kind,
      start,
      end: wake,
      ease,
      mood,
      utcOffsetMin: getUtcOffsetMin(start),
    };
  });
  return { log: buildBabyLog({ baby, sessions }), wake };
}

function checkProperty(assertProperty) {
  const property = fc.property(scenarioArbitrary, (scenario) =>
    assertProperty(buildScenario(scenario)),
  );
  fc.assert(property, RUN_OPTIONS);
}

test('keeps a standard range at least 15 min wide and within the baseline ± 30%', () => {
  checkProperty(({ log, wake }) => {
    const { range, baseline } = estimateWakeWindow(log, wake, 'standard');
    expect(range.highMin - range.lowMin).toBeGreaterThanOrEqual(15);
    expect(range.lowMin).toBeGreaterThanOrEqual((baseline.lowMin * 7) / 10);
    expect(range.highMin).toBeLessThanOrEqual((baseline.highMin * 13) / 10);
  });
});

test('keeps an adaptive range at least 15 min wide and within 20–480 min', () => {
  checkProperty(({ log, wake }) => {
    const { range } = estimateWakeWindow(log, wake, 'adaptive');
    expect(range.highMin - range.lowMin).toBeGreaterThanOrEqual(15);
    expect(range.lowMin).toBeGreaterThanOrEqual(20);
    expect(range.highMin).toBeLessThanOrEqual(480);
  });
});

test('keeps a bedtime range 20–120 min wide and no earlier than 70% of the baseline', () => {
  checkProperty(({ log, wake }) => {
    const pattern = computeBedtimePattern(log, wake);
    const range = pattern && getBedtimeRange(pattern, wake);
    fc.pre(range !== null);
    const baseline = getBaseline(getAdjustedAge(log.baby, wake).months);
    expect(range.highMin - range.lowMin).toBeGreaterThanOrEqual(20);
    expect(range.highMin - range.lowMin).toBeLessThanOrEqual(120);
    expect(range.lowMin).toBeGreaterThanOrEqual((baseline.lowMin * 7) / 10);
  });
});

test('keeps a forecast in order and in the future', () => {
  checkProperty(({ log, wake }) => {
    const forecast = computeDayForecast(log, wake);
    const instants = [wake, ...forecast.flatMap(({ start, end }) => [start, end ?? start])];
    expect(instants).toEqual([...instants].sort((first, second) => first - second));
  });
});
