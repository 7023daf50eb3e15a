import { parseDeepLink } from '../links';

test.each([
  ['napling://home', { type: 'home', babyId: null }],
  ['napling://home/6f1c2a54-8d3e', { type: 'home', babyId: '6f1c2a54-8d3e' }],
  ['napling://join/ABCD2345', { type: 'join', joinCode: 'ABCD2345' }],
  ['Napling://Join/abcd-2345/?from=chat', { type: 'join', joinCode: 'abcd-2345' }],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});

test.each([
  '',
  'napling://',
  'napling://join',
  'napling://join/a/b',
  'napling://expo-development-client',
  'other://home',
])('ignores "%s"', (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
