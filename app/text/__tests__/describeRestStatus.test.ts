import { describeRestStatus } from '../describeRestStatus';

const FIGURES = { totalMin: 800, typicalRange: { lowMin: 720, highMin: 900 } };

test.each([
  ['restingWell', 'Resting well'],
  ['belowTypical', 'A bit less than typical'],
  ['shortHistory', 'Not enough data'],
  ['openBeyondLimit', 'Not enough data'],
  ['unloggedGap', 'Not enough data'],
])('labels %s as %s', (type, label) => {
  expect(describeRestStatus({ type, ...FIGURES }).label).toBe(label);
});

test('formats the total and the typical range', () => {
  expect(describeRestStatus({ type: 'restingWell', ...FIGURES })).toMatchObject({
    total: '13 h 20 m',
    typicalRange: '12–15 h',
  });
});

test('does not round a total up into the typical range', () => {
  const { total } = describeRestStatus({ ...FIGURES, type: 'belowTypical', totalMin: 719.7 });
  expect(total).toBe('11 h 59 m');
});
