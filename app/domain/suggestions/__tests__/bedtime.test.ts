import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { setTimeZone } from '@/test/timeZone';

import { computeBedtimePattern } from '../bedtime';
import { getStateAt, parseInterval } from './helpers';

function buildEvening(date, bedtime, napEnd = '16:00') {
  return [
    buildSleepSession(`${date} 10:00`, `${date} ${napEnd}`),
    buildSleepSession(`${date} ${bedtime}`, `${date} 21:00`, { kind: 'night' }),
  ];
}

function getPattern(sessions) {
  return computeBedtimePattern(buildBabyLog({ sessions }), parseTime('17:30'));
}

describe('the bedtime pattern', () => {
  const twoEvenings = [
    ...buildEvening('2027-01-02', '19:00'),
    ...buildEvening('2027-01-05', '19:00'),
  ];

  test('weighs recent evenings more, and takes the median gap', () => {
    expect(getPattern([...twoEvenings, ...buildEvening('2027-01-08', '19:35')])).toMatchObject({
      meanBedtimeMinuteOfDay: expect.closeTo(19 * 60 + 20, 0),
      halfWidthMin: expect.closeTo(26, 0),
      preBedtimeGapMin: 180,
    });
  });

  test('needs three evenings', () => {
    expect(getPattern(twoEvenings)).toBeNull();
  });

  test('leaves out a night that starts before 17:00', () => {
    expect(getPattern([...twoEvenings, ...buildEvening('2027-01-08', '16:59')])).toBeNull();
  });

  test('leaves out a night that starts over 480 min after a nap', () => {
    expect(
      getPattern([...twoEvenings, ...buildEvening('2027-01-08', '19:01', '11:00')]),
    ).toBeNull();
  });

  test('takes only the first night start of an evening', () => {
    const sessions = [
      ...twoEvenings,
      buildSleepSession('2027-01-05 21:30', '2027-01-05 22:00'),
      buildSleepSession('2027-01-05 23:00', '2027-01-06 06:00', { kind: 'night' }),
    ];
    expect(getPattern(sessions)).toBeNull();
  });
});

describe('bedtimeWindow', () => {
  const buildDaysUntil = (napEnd) => [...buildRegularDays(3), buildSleepSession('15:00', napEnd)];

  test('centres between the usual gap and the mean bedtime', () => {
    expect(getStateAt('17:20', buildDaysUntil('17:10'))).toMatchObject({
      type: 'bedtimeWindow',
      window: parseInterval('19:10', '19:30'),
      phase: 'upcoming',
      eveningCount: 3,
    });
  });

  test('is next once the usual gap ends within 90 min of the mean bedtime', () => {
    expect(getStateAt('16:10', buildDaysUntil('15:59')).type).toBe('napWindow');
    expect(getStateAt('16:10', buildDaysUntil('16:00')).type).toBe('bedtimeWindow');
  });

  test('shifts later after a late nap, keeping its width', () => {
    expect(getStateAt('20:10', buildDaysUntil('20:00')).window).toEqual(
      parseInterval('20:53', '21:13'),
    );
  });

  test('needs an adjusted age of 3 months', () => {
    const baby = { premature: true, gestationalWeeks: 32 };
    expect(getStateAt('17:40', buildDaysUntil('17:30'), baby).type).toBe('napWindow');
  });

  test.each([
    ['11:59', 'napWindow'],
    ['12:00', 'bedtimeWindow'],
  ])('follows the only nap of the day, ending at %s, with %s', (napEnd, type) => {
    const schedule = { naps: [['11:00', '12:30']], night: ['18:30', '06:45'] };
    const sessions = [...buildRegularDays(3, { schedule }), buildSleepSession('11:00', napEnd)];
    expect(getStateAt('12:10', sessions).type).toBe(type);
  });

  test.each([
    ['19:30', '16:40', 'nap'],
    ['19:30', '18:04', 'nap'],
    ['19:30', '18:05', 'night'],
    ['17:30', '16:59', 'nap'],
    ['17:30', '17:00', 'night'],
  ])(
    'with a usual bedtime of %s, defaults the toggle at %s to %s',
    (bedtime, time, defaultKind) => {
      const schedule = { naps: [['13:00', '14:30']], night: [bedtime, '07:00'] };
      const sessions = [...buildRegularDays(5, { schedule }), buildSleepSession('13:00', '14:00')];
      const state = getStateAt(time, sessions, { birthDate: '2026-02-01' });
      expect(state).toMatchObject({ type: 'bedtimeWindow', defaultKind });
    },
  );

  test.each([
    ['Europe/Berlin', '2027-03-28', '2026-11-01'],
    ['Europe/Berlin', '2027-10-31', '2027-06-01'],
    ['America/Los_Angeles', '2027-03-14', '2026-11-01'],
    ['Asia/Kathmandu', '2027-03-14', '2026-11-01'],
  ])('keeps the wall-clock bedtime in %s on %s', (timeZone, today, birthDate) => {
    setTimeZone(timeZone);
    const lastNap = buildSleepSession(`${today} 17:00`, `${today} 17:30`);
    const state = getStateAt(`${today} 18:00`, [...buildRegularDays(5, { today }), lastNap], {
      birthDate,
    });
    expect(state.window).toEqual(parseInterval(`${today} 19:20`, `${today} 19:40`));
  });
});
