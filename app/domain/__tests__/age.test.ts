import { buildBaby, parseTime } from '@/test/builders';
import { setTimeZone } from '@/test/timeZone';

import { getAdjustedAge, getChronologicalAge, isAgeAdjusted } from '../age';

describe('getChronologicalAge', () => {
  test.each([
    ['2026-09-09', '2027-01-08 23:59', 3],
    ['2026-09-09', '2027-01-09 00:00', 4],
    ['2026-01-31', '2026-02-27 12:00', 0],
    ['2026-01-31', '2026-02-28 12:00', 1],
    ['2026-01-31', '2026-03-30 12:00', 1],
    ['2024-02-29', '2025-02-28 12:00', 12],
  ])('counts completed months from %s to %s as %i', (birthDate, time, months) => {
    expect(getChronologicalAge({ birthDate }, parseTime(time)).months).toBe(months);
  });

  test.each(['Pacific/Honolulu', 'Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
    'turns over at local midnight in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(getChronologicalAge(buildBaby(), parseTime('00:00'))).toEqual({
        months: 4,
        days: 122,
      });
    },
  );

  test('counts from a birth date whose midnight a clock change skipped', () => {
    setTimeZone('America/Santiago');
    const age = getChronologicalAge({ birthDate: '2024-09-08' }, parseTime('2024-10-08 00:30'));
    expect(age).toEqual({ months: 1, days: 30 });
  });
});

describe('getAdjustedAge', () => {
  const baby = buildBaby({ birthDate: '2026-01-01', premature: true, gestationalWeeks: 32 });

  test('is zero before the due date', () => {
    expect(getAdjustedAge(baby, parseTime('2026-01-15 12:00'))).toEqual({ months: 0, days: 0 });
  });

  test('counts from the due date', () => {
    expect(getAdjustedAge(baby, parseTime('2026-04-01 12:00'))).toEqual({ months: 1, days: 34 });
  });

  test('is chronological when the adjustment is switched off', () => {
    const age = getAdjustedAge({ ...baby, useAdjustedAge: false }, parseTime('2026-04-01 12:00'));
    expect(age).toEqual({ months: 3, days: 90 });
  });

  test('stops adjusting at a chronological age of 24 months', () => {
    expect(getAdjustedAge(baby, parseTime('2027-12-31 12:00')).months).toBe(22);
    expect(getAdjustedAge(baby, parseTime('2028-01-01 12:00')).months).toBe(24);
  });

  test('ignores gestationalWeeks for a baby who is not premature', () => {
    expect(isAgeAdjusted({ ...baby, premature: false }, parseTime('2026-04-01 12:00'))).toBe(false);
  });
});
