import { formatInvitation, parseJoinCode, parseSignInCode } from '../codes';

test.each([
  ['48', '48'],
  ['482 001', '482001'],
  ['4820017', '482001'],
  ['111111482001', '482001'],
  ['Your code is 482001. It works for 10 minutes.', '482001'],
])('reads the sign-in code in "%s"', (text, expectedCode) => {
  expect(parseSignInCode(text)).toBe(expectedCode);
});

test.each(['k7mw-4qxd', ' K7MW 4QXD\n', 'K7MW4QXDZ', 'napling://join/K7MW4QXD'])(
  'reads the join code in %j',
  (text) => {
    expect(parseJoinCode(text)).toBe('K7MW4QXD');
  },
);

test('reads the join code in a pasted invitation', () => {
  expect(parseJoinCode(formatInvitation('Mila', 'K7MW4QXD'))).toBe('K7MW4QXD');
});
