import { buildBaby, parseTime } from '@/test/builders';

import { describeAge } from '../describeAge';

test.each([
  ['2027-01-09', 'Born today'],
  ['2027-01-08', '1 day'],
  ['2026-12-27', '13 days'],
  ['2026-12-26', '2 weeks'],
  ['2026-11-10', '8 weeks'],
  ['2026-11-09', '2 months'],
  ['2025-01-10', '23 months'],
  ['2025-01-09', '2 years'],
  ['2024-12-09', '2 years 1 month'],
])('describes a baby born on %s as %s', (birthDate, expected) => {
  expect(describeAge(buildBaby({ birthDate }), parseTime('12:00'))).toBe(expected);
});

test('says when the age is adjusted', () => {
  const baby = buildBaby({ birthDate: '2026-10-09', premature: true, gestationalWeeks: 32 });
  expect(describeAge(baby, parseTime('12:00'))).toBe('5 weeks adjusted');
});
