import { buildBaby, buildBabyLog, buildFeed, buildSleepSession, parseTime } from '@/test/builders';
import { buildRegularDays } from '@/test/schedules';
import { setTimeZone } from '@/test/timeZone';

import { describeHandoff } from '../describeHandoff';
import { formatHandoffMessage } from '../formatHandoffMessage';

function getHandoff(time, log) {
  return describeHandoff(buildBabyLog(log), {
    now: parseTime(time),
    clockFormat: '24h',
    amountUnit: 'ml',
  });
}

const adaptiveBaby = buildBaby({ birthDate: '2026-07-01', recommendationModel: 'adaptive' });
const firstStretch = buildSleepSession('19:30', '22:00', { kind: 'night' });

describe('today’s naps', () => {
  test.each(['America/New_York', 'Pacific/Honolulu', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
    'follow the local date in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const sessions = [
        buildSleepSession('2027-01-08 22:00', '2027-01-08 23:00'),
        buildSleepSession('13:00', '14:00'),
      ];
      expect(getHandoff('21:50', { sessions }).naps).toMatchObject([{ text: '13:00 – 14:00' }]);
    },
  );

  test('include a running nap and no nights', () => {
    const sessions = [
      buildSleepSession('02:00', '07:00', { kind: 'night' }),
      buildSleepSession('09:00', null),
    ];
    expect(getHandoff('09:30', { sessions }).naps).toMatchObject([
      { text: 'Since 09:00', duration: 'still asleep' },
    ]);
  });
});

describe('a night waking', () => {
  test('gives the range as a duration after the morning wake', () => {
    expect(getHandoff('22:10', { sessions: [firstStretch] }).guidance).toMatchObject({
      headline: 'Awake for 10 min',
      subheading: 'Night waking · 2 h 30 m slept so far',
      value: '75–120 min',
      hint: 'after the morning wake',
    });
  });

  test('takes the adaptive range from the mornings', () => {
    const log = { baby: adaptiveBaby, sessions: [...buildRegularDays(7), firstStretch] };
    expect(getHandoff('22:10', log).guidance.value).toBe('111–141 min');
  });
});

test('says that a session open beyond 16 h may have ended', () => {
  const { guidance } = getHandoff('2027-01-10 07:00', {
    sessions: [buildSleepSession('13:00', null)],
  });
  expect(guidance.hint).toBe('The end of this sleep may not have been logged');
});

test('dates a feed that is over 24 h old', () => {
  const { lastFeed } = getHandoff('12:00', { feeds: [buildFeed('2027-01-07 18:00')] });
  expect(lastFeed).toEqual({ time: '18:00', date: 'Thu 7 Jan', elapsed: null, detail: 'Bottle' });
});

test('shows a feed from a fast clock without negative time', () => {
  const { lastFeed } = getHandoff('12:00', { feeds: [buildFeed('08:00'), buildFeed('12:04')] });
  expect(lastFeed).toMatchObject({ time: '12:04', elapsed: 'Just now' });
});

describe('formatHandoffMessage', () => {
  test('writes every part with clock times', () => {
    const handoff = getHandoff('10:30', {
      baby: adaptiveBaby,
      sessions: [...buildRegularDays(7), buildSleepSession('09:00', '10:00')],
      feeds: [buildFeed('10:05', { amountMl: 150 })],
    });
    expect(formatHandoffMessage(handoff, 'Back by 17:00').split('\n')).toEqual([
      'Mila, as of 10:30',
      'Next nap: 12:15 – 12:45',
      'Last wake: 10:00 (Slept 1 h 0 m)',
      'Last feed: 10:05 (Bottle, 150 ml)',
      '',
      'Today’s naps',
      '• 09:00 – 10:00 (1 h 0 m)',
      '',
      'Rest of today (estimates)',
      '• Nap around 17:00 (about 30 min)',
      '• Bedtime around 19:30',
      '',
      'Note',
      'Back by 17:00',
    ]);
  });

  test('writes only the range when nothing is logged', () => {
    expect(formatHandoffMessage(getHandoff('10:30'), '')).toBe(
      'Mila, as of 10:30\nNext nap: 75–120 min after waking',
    );
  });

  test.each([
    ['09:30', [buildSleepSession('09:00', null)], 'Asleep since 09:00'],
    ['14:00', [buildSleepSession('09:00', '10:00')], 'Next nap: 11:15 – 12:00 (passed)'],
    ['22:10', [firstStretch], 'First nap: 75–120 min after the morning wake'],
    ['2027-01-10 00:10', [firstStretch], 'Last wake: Yesterday 22:00'],
  ])('describes the state at %s', (time, sessions, expectedLine) => {
    expect(formatHandoffMessage(getHandoff(time, { sessions }), '')).toContain(expectedLine);
  });
});
