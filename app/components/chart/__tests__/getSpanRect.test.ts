import { getSpanRect } from '../getSpanRect';

const SHAPE = { y: 0, height: 20, rx: 5 };

test('covers its span of the bar', () => {
  expect(getSpanRect(SHAPE, { left: 0.25, right: 0.5 }, 320)).toMatchObject({ x: 80, width: 80 });
});

test('widens an empty span around its centre', () => {
  expect(getSpanRect(SHAPE, { left: 0.5, right: 0.5 }, 320)).toMatchObject({ x: 157, width: 6 });
});

test('keeps a widened span inside the bar', () => {
  expect(getSpanRect(SHAPE, { left: 1, right: 1 }, 320)).toMatchObject({ x: 314, width: 6 });
});
