import { describeAccuracyBasis, describeCoverage } from '../describeAccuracy';

test.each([
  [0.04, 'Our range matched fewer than 1 in 10 recent naps'],
  [0.76, 'Our range matched about 8 in 10 recent naps'],
  [0.97, 'Our range matched nearly every recent nap'],
  [1, 'Our range matched every recent nap'],
])('words a coverage of %d as "%s"', (coverage, expected) => {
  expect(describeCoverage(coverage)).toBe(expected);
});

test('says how many naps remain until there is an accuracy', () => {
  expect(describeAccuracyBasis({ napCount: 7, byModel: null }, 'Mila')).toBe(
    'After about 3 more naps, you’ll see how often each range matched.',
  );
});
