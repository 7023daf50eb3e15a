import { getTouchTarget } from '../spans';

const matchSpan = (left: number, right: number) => ({
  left: expect.closeTo(left, 6),
  right: expect.closeTo(right, 6),
});

test('widens a short block around its middle', () => {
  expect(getTouchTarget({ left: 0.49, right: 0.51 }, [])).toEqual(matchSpan(0.4225, 0.5775));
});

test('leaves a long block as it is', () => {
  expect(getTouchTarget({ left: 0, right: 0.3 }, [])).toEqual(matchSpan(0, 0.3));
});

test('widens a block at the end of the bar inwards', () => {
  expect(getTouchTarget({ left: 0.99, right: 1 }, [])).toEqual(matchSpan(0.845, 1));
});

test('stops halfway to the blocks on each side', () => {
  const neighbors = [
    { left: 0.4, right: 0.45 },
    { left: 0.53, right: 0.6 },
  ];
  expect(getTouchTarget({ left: 0.49, right: 0.51 }, neighbors)).toEqual(matchSpan(0.47, 0.52));
});
