import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';

import { getGuidanceState } from '../guidanceState';

export function getStateAt(time, sessions, babyOverrides = {}) {
  const log = buildBabyLog({ baby: buildBaby(babyOverrides), sessions });
  return getGuidanceState(log, parseTime(time));
}

export function parseInterval(start, end) {
  return { start: parseTime(start), end: parseTime(end) };
}

export function buildNightEndingAt(end) {
  return buildSleepSession('2027-01-08 19:30', end, { kind: 'night' });
}
