import { buildBabyLog, buildSleepSession, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { getMinuteOfDay, getMinutesBetween, setMinuteOfDay } from '../../time';
import type { PickedTime } from '../pickedTime';
import {
  createNewSessionDraft,
  createSessionDraft,
  getShownTimes,
  type SessionDraft,
  setEnd,
  setKind,
  setStart,
} from '../sessionDraft';

type Edit = ['start' | 'end', string];

/** What a picker that opened at `shown` reports for `2027-01-08` or `19:30`. */
function createPickedTime(shown: number, text: string): PickedTime {
  return text.includes('-')
    ? { part: 'date', value: setMinuteOfDay(parseTime(text), getMinuteOfDay(shown)) }
    : { part: 'time', value: setMinuteOfDay(shown, getMinuteOfDay(parseTime(text))) };
}

function applyEdits(initialDraft: SessionDraft, edits: Edit[], time = '15:00') {
  const now = parseTime(time);
  return edits.reduce((draft, [field, text]) => {
    const picked = createPickedTime(getShownTimes(draft)[field] ?? now, text);
    return (field === 'start' ? setStart : setEnd)(draft, picked, now);
  }, initialDraft).fields;
}

function createNewDraft(now: string, end = now) {
  return createNewSessionDraft(buildBabyLog(), parseTime(end), parseTime(now));
}

const createSavedDraft = (start: string, end: string | null) =>
  createSessionDraft(buildSleepSession(start, end));

const parseTimes = (start: string, end: string) => ({
  start: parseTime(start),
  end: parseTime(end),
});

describe('a new session', () => {
  const LAST_NIGHT = parseTimes('2027-01-08 19:30', '06:10');
  const START_DATE: Edit = ['start', '2027-01-08'];
  const START_TIME: Edit = ['start', '19:30'];
  const END_TIME: Edit = ['end', '06:10'];

  describe.each(['06:30', '12:00', '17:00', '21:00'])('added at %s', (now) => {
    test('infers the end date from the start', () => {
      const fields = applyEdits(createNewDraft(now), [START_DATE, START_TIME, END_TIME], now);
      expect(fields).toMatchObject(LAST_NIGHT);
    });

    test('infers both dates from the two times', () => {
      expect(applyEdits(createNewDraft(now), [START_TIME, END_TIME], now)).toMatchObject(
        LAST_NIGHT,
      );
    });

    test('infers both dates when the end is picked first', () => {
      expect(applyEdits(createNewDraft(now), [END_TIME, START_TIME], now)).toMatchObject(
        LAST_NIGHT,
      );
    });
  });

  test('keeps an end date that was chosen', () => {
    const fields = applyEdits(createNewDraft('15:00'), [['end', '2027-01-07'], END_TIME]);
    expect(fields.end).toBe(parseTime('2027-01-07 06:10'));
  });

  test('keeps its start on the past day that it was added to', () => {
    const fields = applyEdits(createNewDraft('15:00', '2027-01-05 12:00'), [START_TIME, END_TIME]);
    expect(fields).toMatchObject(parseTimes('2027-01-05 19:30', '2027-01-06 06:10'));
  });

  test('takes its kind from its times', () => {
    expect(applyEdits(createNewDraft('15:00'), [START_TIME, END_TIME]).kind).toBe('night');
  });

  test('keeps a kind that was chosen', () => {
    const draft = setKind(createNewDraft('15:00'), 'nap');
    expect(applyEdits(draft, [START_TIME, END_TIME]).kind).toBe('nap');
  });

  test.each([
    ['Europe/Berlin', '2024-10-26', 660],
    ['Europe/Berlin', '2025-03-29', 540],
    ['America/New_York', '2024-11-02', 660],
    ['America/New_York', '2025-03-08', 540],
    ['Australia/Sydney', '2025-04-05', 660],
    ['Australia/Sydney', '2025-10-04', 540],
  ])('from 20:00 to 06:00 in %s on %s lasts %d minutes', (timeZone, date, expected) => {
    setTimeZone(timeZone);
    const { start, end } = applyEdits(createNewDraft('15:00'), [
      ['start', date],
      ['start', '20:00'],
      ['end', '06:00'],
    ]);
    expect(getMinutesBetween(start, end ?? NaN)).toBe(expected);
  });
});

describe('a saved session', () => {
  test('keeps its end to the second when its start time changes', () => {
    const fields = applyEdits(createSavedDraft('09:00:17', '10:00:43'), [['start', '08:50']]);
    expect(fields).toMatchObject(parseTimes('08:50', '10:00:43'));
  });

  test('keeps its end when its start date changes', () => {
    const fields = applyEdits(createSavedDraft('09:00', '10:00'), [['start', '2027-01-08']]);
    expect(fields).toMatchObject(parseTimes('2027-01-08 09:00', '10:00'));
  });

  test('keeps its seconds when a picker is confirmed unchanged', () => {
    const fields = applyEdits(createSavedDraft('09:00:17', '10:00:43'), [
      ['start', '09:00'],
      ['end', '2027-01-09'],
    ]);
    expect(fields).toMatchObject(parseTimes('09:00:17', '10:00:43'));
  });

  test.each([
    ['00:10', '23:50', '2027-01-08 23:50'],
    ['2027-01-08 23:50', '00:10', '00:10'],
  ])('moves a start of %s across midnight to %s', (start, picked, expected) => {
    const fields = applyEdits(createSavedDraft(start, '06:00'), [['start', picked]]);
    expect(fields.start).toBe(parseTime(expected));
  });

  test('leaves an end just before its start on the same day, for validation to refuse', () => {
    const fields = applyEdits(createSavedDraft('09:00', '10:00'), [['end', '08:30']]);
    expect(fields.end).toBe(parseTime('08:30'));
  });

  test('ends a session that was left open for days on the day of its start', () => {
    const fields = applyEdits(createSavedDraft('2027-01-06 13:00', null), [['end', '13:50']]);
    expect(fields.end).toBe(parseTime('2027-01-06 13:50'));
  });
});

describe('a session logged in London and edited in New York', () => {
  function createTravelDraft(start: string, end: string) {
    setTimeZone('Europe/London');
    const session = buildSleepSession(start, end);
    setTimeZone('America/New_York');
    return createSessionDraft(session);
  }

  test('shows the London times', () => {
    const draft = createTravelDraft('2027-01-08 19:30', '06:30');
    expect(getShownTimes(draft)).toEqual(parseTimes('2027-01-08 19:30', '06:30'));
  });

  test('reads a picked end as London time and leaves the start untouched', () => {
    const draft = createTravelDraft('2027-01-08 19:30:21', '06:30');
    expect(applyEdits(draft, [['end', '06:45']])).toMatchObject(
      parseTimes('2027-01-08T19:30:21Z', '2027-01-09T06:45Z'),
    );
  });

  test('keeps its London time when it moves across a New York clock change', () => {
    const draft = createTravelDraft('2026-03-06 13:00', '2026-03-06 14:00');
    expect(applyEdits(draft, [['start', '2026-03-10']]).start).toBe(parseTime('2026-03-10T13:00Z'));
  });
});
