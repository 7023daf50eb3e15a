import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { setTimeZone } from '@/test/timeZone';

import { computeDayForecast } from '../dayForecast';
import { getStateAt, parseInterval } from './helpers';

const ADAPTIVE_BABY = { birthDate: '2026-07-01', recommendationModel: 'adaptive' };

/** A regular week and `todayNaps`, logged in London. The device is then in New York. */
function logInLondon(todayNaps = []) {
  setTimeZone('Europe/London');
  const sessions = [
    ...buildRegularDays(7),
    ...todayNaps.map((times) => buildSleepSession(...times)),
  ];
  setTimeZone('America/New_York');
  return sessions;
}

describe('after the family travels west', () => {
  test('keeps bedtime at its usual wall-clock time', () => {
    const sessions = [...logInLondon(), buildSleepSession('17:00', '17:30')];
    expect(getStateAt('18:00', sessions).window).toEqual(parseInterval('19:20', '19:40'));
  });

  test('matches a local afternoon wake with the afternoons at home', () => {
    const sessions = [...logInLondon(), buildSleepSession('12:30', '14:00')];
    const { window } = getStateAt('14:10', sessions, ADAPTIVE_BABY);
    expect(window).toEqual(parseInterval('16:39', '17:09'));
  });
});

describe('on the phone of a partner in another time zone', () => {
  test('suggests the same bedtime instants as at home', () => {
    const { window } = getStateAt('18:00Z', logInLondon([['17:00', '17:30']]));
    expect(window).toEqual(parseInterval('19:20Z', '19:40Z'));
  });

  test('suggests the same adaptive window as at home', () => {
    const { window } = getStateAt('10:10Z', logInLondon([['09:00', '10:00']]), ADAPTIVE_BABY);
    expect(window).toEqual(parseInterval('12:15Z', '12:45Z'));
  });

  test('gives the same usual nap duration as at home', () => {
    const { usualNapDuration } = getStateAt('17:10Z', logInLondon([['17:00', null]]));
    expect(usualNapDuration).toEqual({ lowMin: 30, highMin: 30 });
  });

  test('forecasts the same instants as at home', () => {
    const sessions = logInLondon([['12:30', null]]);
    const log = buildBabyLog({ baby: buildBaby(ADAPTIVE_BABY), sessions });
    const starts = computeDayForecast(log, parseTime('13:00Z')).map(({ start }) => start);
    expect(starts).toEqual([parseTime('17:00Z'), parseTime('19:30Z')]);
  });
});
