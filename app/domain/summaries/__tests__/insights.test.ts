import { assert, array, constantFrom, integer, property, record } from 'fast-check';

import { buildBaby, buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { buildDayRange, buildRoutine } from '@/test/summaryBuilders';

import { getCoveredMin } from '../../intervals';
import { type Baby, SLEEP_KINDS, type SleepSession } from '../../records';
import { addMinutes } from '../../time';
import { computeInsights } from '../insights';
import { filterByStatus } from '../periodSummary';
import { getTypicalBands } from '../trend';

const buildFullDays = (firstDate: string, lastDate?: string) =>
  buildRoutine(buildDayRange(firstDate, lastDate), {
    naps: ['09:30-11:00', '14:00-15:30'],
    night: ['19:30-06:30'],
  });

const buildDaycareDays = (firstDate: string, lastDate?: string) =>
  buildRoutine(buildDayRange(firstDate, lastDate), { night: ['19:30-05:20'] });

function getInsights(sessions: SleepSession[], weekCount = 4, baby: Partial<Baby> = {}) {
  const log = buildBabyLog({ baby: buildBaby({ birthDate: '2026-04-01', ...baby }), sessions });
  return computeInsights(log, weekCount, parseTime('12:00'));
}

describe('the week', () => {
  test('totals the seven days before today', () => {
    const sessions = [
      ...buildFullDays('2027-01-01', '2027-01-08'),
      buildSleepSession('09:00', '10:00'),
    ];

    expect(getInsights(sessions).week.totals).toEqual({
      sleepMin: 5880,
      napMin: 1260,
      nightMin: 4620,
      napCount: 14,
    });
  });

  test('leaves days without sessions out of the averages', () => {
    expect(getInsights(buildFullDays('2027-01-05')).week.averages).toMatchObject({
      totalMin: 840,
      napMin: 180,
      napCount: 2,
      nightMin: 660,
    });
  });

  describe('with five partly logged days', () => {
    const { week } = getInsights([
      ...buildDaycareDays('2027-01-02', '2027-01-06'),
      ...buildFullDays('2027-01-07', '2027-01-08'),
    ]);

    test('leaves them out of the nap and total averages', () => {
      expect(filterByStatus(week.days, 'partlyLogged')).toHaveLength(5);
      expect(week.averages).toMatchObject({ napMin: 180, napCount: 2, totalMin: 840 });
    });

    test('keeps their nights in the night average', () => {
      expect(week.averages.nightMin).toBe(610);
    });
  });

  test('leaves the nap of a partly logged day out of the mean nap length', () => {
    const { observations } = getInsights([
      buildSleepSession('2027-01-06 17:30', '2027-01-06 17:45'),
      ...buildDaycareDays('2027-01-06'),
      ...buildFullDays('2027-01-07', '2027-01-08'),
    ]);

    expect(observations).toContainEqual({ type: 'napLength', meanMin: 90 });
  });

  test('averages only the naps of a log without nights', () => {
    const sessions = buildRoutine(buildDayRange('2027-01-02', '2027-01-08'), {
      naps: ['12:00-14:00'],
    });

    expect(getInsights(sessions).week.averages).toMatchObject({
      napMin: 120,
      nightMin: null,
      totalMin: null,
    });
  });

  test('finds the night with the longest stretch', () => {
    const sessions = [...buildFullDays('2027-01-04'), ...buildDaycareDays('2027-01-05')];

    expect(getInsights(sessions).week.longestStretchNight).toMatchObject({
      dayStart: parseTime('2027-01-04 00:00'),
      longestStretchMin: 660,
    });
  });
});

describe('the trend', () => {
  test.each([
    [1, 'day', 8],
    [4, 'day', 29],
    [13, 'week', 13],
    [52, 'week', 52],
  ])('draws %d weeks with a bar for each %s', (weekCount, expectedUnit, expectedBarCount) => {
    const { unit, bars } = getInsights([], weekCount).trend;

    expect([unit, bars.length]).toEqual([expectedUnit, expectedBarCount]);
  });

  test('draws today as a partial bar', () => {
    const { bars } = getInsights([buildSleepSession('09:00', '10:00')]).trend;

    expect(bars.at(-1)).toMatchObject({ napMin: 60, nightMin: 0, isPartial: true });
  });

  test('averages a weekly bar over its complete days', () => {
    const sessions = [...buildDaycareDays('2027-01-07'), ...buildFullDays('2027-01-08')];

    expect(getInsights(sessions, 13).trend.bars.at(-1)).toMatchObject({
      napMin: 180,
      nightMin: 660,
      isPartial: false,
    });
  });

  test('starts the typical range at birth and changes it with age', () => {
    expect(getTypicalBands(getInsights([], 52).trend)).toEqual([
      { firstIndex: 11, barCount: 18, lowMin: 840, highMin: 1020 },
      { firstIndex: 29, barCount: 23, lowMin: 720, highMin: 900 },
    ]);
  });

  test('takes the typical range from the adjusted age', () => {
    const baby = { birthDate: '2026-08-01', premature: true, gestationalWeeks: 30 };

    expect(getInsights([], 1, baby).trend.bars.at(-1)?.typicalRange).toEqual({
      lowMin: 840,
      highMin: 1020,
    });
  });

  test('extends the axis above a bar that exceeds the typical range', () => {
    const sessions = buildRoutine(buildDayRange('2027-01-08'), {
      naps: ['08:00-17:30'],
      night: ['19:00-06:00'],
    });

    expect(getInsights(sessions).trend.maxHours).toBe(21);
  });
});

test('counts every logged minute once, whatever the overlaps, kinds and offsets', () => {
  const sessionFields = record({
    startMin: integer({ min: 0, max: 7 * 24 * 60 }),
    durationMin: integer({ min: 1, max: 960 }),
    kind: constantFrom(...SLEEP_KINDS),
    utcOffsetMin: constantFrom(-720, -300, 0, 345, 840),
  });
  assert(
    property(array(sessionFields, { maxLength: 40 }), (fieldsList) => {
      const sessions = fieldsList
        .map(({ startMin, durationMin, ...fields }) => {
          const start = addMinutes(parseTime('2026-12-20 00:00'), startMin);
          return {
            ...buildSleepSession('09:00', null, fields),
            start,
            end: addMinutes(start, durationMin),
          };
        })
        .sort((first, second) => first.start - second.start);

      expect(getInsights(sessions).chartPeriod.totals.sleepMin).toBe(getCoveredMin(sessions));
    }),
  );
});
