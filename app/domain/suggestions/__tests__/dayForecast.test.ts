import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';

import { computeDayForecast } from '../dayForecast';
import { parseInterval } from './helpers';

function getForecast(time, todaySessions = [], { dayCount = 7, birthDate = '2026-07-01' } = {}) {
  const baby = buildBaby({ birthDate, recommendationModel: 'adaptive' });
  const sessions = [...buildRegularDays(dayCount), ...todaySessions];
  return computeDayForecast(buildBabyLog({ baby, sessions }), parseTime(time));
}

const buildNapEntry = (start, end) => ({ kind: 'nap', ...parseInterval(start, end) });
const buildBedtimeEntry = (start) => ({ kind: 'night', start: parseTime(start), end: null });

test('lists the naps and bedtime after the suggested nap', () => {
  expect(getForecast('08:00')).toEqual([
    buildNapEntry('12:30', '14:00'),
    buildNapEntry('17:00', '17:30'),
    buildBedtimeEntry('19:30'),
  ]);
});

test('continues from the usual end of a running nap', () => {
  expect(getForecast('13:00', [buildSleepSession('12:10', null)])).toEqual([
    buildNapEntry('16:40', '17:10'),
    buildBedtimeEntry('19:20'),
  ]);
});

test('moves later, in steps of 5 min, while a nap outlasts the usual', () => {
  const [nextNap] = getForecast('14:19', [buildSleepSession('12:30', null)]);
  expect(nextNap).toEqual(buildNapEntry('17:20', '17:50'));
});

test('leaves out a nap that would start within 90 min of bedtime', () => {
  const forecast = getForecast('15:10', [buildSleepSession('12:30', null)]);
  expect(forecast).toEqual([buildBedtimeEntry('19:30')]);
});

test('lists only bedtime once the window has passed', () => {
  expect(getForecast('11:00')).toEqual([buildBedtimeEntry('19:30')]);
});

test('lists no bedtime in the past', () => {
  expect(getForecast('20:00', [buildSleepSession('12:30', '14:00')])).toEqual([]);
});

test('lists naps until the evening when no nights are logged', () => {
  const naps = buildRegularDays(7).filter(({ kind }) => kind === 'nap');
  const log = buildBabyLog({ sessions: [...naps, buildSleepSession('09:00', null)] });
  expect(computeDayForecast(log, parseTime('09:10'))).toEqual([
    buildNapEntry('12:30', '14:00'),
    buildNapEntry('17:00', '17:30'),
  ]);
});

test('takes the length of an interrupted nap from its first start to its last end', () => {
  const schedule = {
    naps: [
      ['09:00', '10:00'],
      ['13:00', '13:40'],
      ['13:50', '15:00'],
    ],
    night: ['19:00', '07:00'],
  };
  const sessions = [...buildRegularDays(7, { schedule }), buildSleepSession('09:00', null)];
  expect(computeDayForecast(buildBabyLog({ sessions }), parseTime('09:10'))).toEqual([
    buildNapEntry('13:00', '15:00'),
    buildBedtimeEntry('19:00'),
  ]);
});

test('is empty under 3 months of age', () => {
  expect(getForecast('08:00', [], { birthDate: '2026-10-10' })).toEqual([]);
});

test('is empty with two days of history', () => {
  expect(getForecast('08:00', [], { dayCount: 2 })).toEqual([]);
});

test.each([
  ['when bedtime is next', '18:00', [buildSleepSession('17:00', '17:30')]],
  ['during a night', '20:00', [buildSleepSession('19:30', null, { kind: 'night' })]],
  ['during a nap open for over 4 h', '13:30', [buildSleepSession('09:00', null)]],
  ['without a recent wake', '16:00', []],
])('is empty %s', (_situation, time, todaySessions) => {
  expect(getForecast(time, todaySessions)).toEqual([]);
});
