import { formatShortName } from '../formatShortName';

test.each([
  ['Anna Lena', 'Anna Lena'],
  ['Maximiliana Wilhelmina', 'Maximiliana'],
])('formats %s as %s', (name, expected) => {
  expect(formatShortName(name)).toBe(expected);
});
