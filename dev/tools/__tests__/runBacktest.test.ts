import { buildBabyLog, buildSleepSession } from '@/test/builders';
import { buildNapsWithGaps, buildRegularDays } from '@/test/schedules';

import { runBacktest } from '../runBacktest';

const backtestSessions = (sessions) => runBacktest(buildBabyLog({ sessions }));

test('scores naps that follow a gap of 20 to 480 min', () => {
  expect(backtestSessions(buildNapsWithGaps([19, 20, 480, 481], '22:00')).napCount).toBe(2);
});

test('covers both edges and charges 10 for each minute outside', () => {
  expect(backtestSessions(buildNapsWithGaps([75, 120, 135], '18:00')).baseline).toEqual({
    meanAbsoluteErrorMin: 27.5,
    coverage: 0.667,
    meanWidthMin: 45,
    intervalScore: 95,
  });
});

test('does not let a nap inform its own range', () => {
  const { standard } = backtestSessions(buildNapsWithGaps([200], '18:00'));
  expect(standard.meanAbsoluteErrorMin).toBe(102.5);
});

test('scores bedtime from the fourth evening on', () => {
  expect(backtestSessions(buildRegularDays(5)).bedtime).toEqual({
    eveningCount: 2,
    meanAbsoluteErrorMin: 0,
    coverage: 1,
    meanWidthMin: 20,
    intervalScore: 20,
    callCount: 4,
    callAccuracy: 1,
  });
});

test('counts a bedtime window that a nap follows as a wrong call', () => {
  const lateNaps = [buildSleepSession('16:00', '16:30'), buildSleepSession('18:00', '18:20')];
  const { bedtime } = backtestSessions([...buildRegularDays(5), ...lateNaps]);
  expect(bedtime).toMatchObject({ callCount: 5, callAccuracy: 0.8 });
});

test('counts a forecast of two later naps as wrong when none follows', () => {
  const sessions = [...buildRegularDays(4), buildSleepSession('09:00', '10:00')];
  expect(backtestSessions(sessions).forecast).toEqual({
    forecastCount: 5,
    exactCountShare: 0.8,
    withinOneShare: 0.8,
  });
});

test('gives null figures for an empty log', () => {
  expect(backtestSessions([])).toMatchObject({ napCount: 0, adaptive: { coverage: null } });
});
