import { buildBaby, parseTime } from '@/test/builders';

import { validateBabyProfile } from '../validateBabyProfile';

const now = parseTime('2027-01-09 10:00');

test.each([
  ['a name of 40 code points', { name: '🐣'.repeat(40) }],
  ['a name that fits once trimmed', { name: ` ${'a'.repeat(40)}\n` }],
  ['markup and other scripts in a name', { name: '<b>Zoë & "Jo"/李' }],
  ['a birth today', { birthDate: '2027-01-09' }],
  ['a birth exactly 36 months ago', { birthDate: '2024-01-09' }],
  ['22 weeks', { premature: true, gestationalWeeks: 22 }],
  ['36 weeks', { premature: true, gestationalWeeks: 36 }],
])('accepts %s', (_, fields) => {
  expect(validateBabyProfile(buildBaby(fields), { now })).toBeNull();
});

test.each([
  ['  ', 'required'],
  ['a'.repeat(41), 'tooLong'],
  ['Mi\u0000la', 'invalidCharacter'],
  ['Mi\nla', 'invalidCharacter'],
  ['Mila\ud83d', 'invalidCharacter'],
])('rejects the name %j as %s', (name, expected) => {
  expect(validateBabyProfile(buildBaby({ name }), { now })).toEqual({ name: expected });
});

test.each([
  ['2027-01-10', 'inFuture'],
  ['2024-01-08', 'tooOld'],
  ['2026-02-30', 'invalid'],
  ['2026-09', 'invalid'],
  ['1999-12-31', 'invalid'],
])('rejects the birth date %s as %s', (birthDate, expected) => {
  expect(validateBabyProfile(buildBaby({ birthDate }), { now })).toEqual({ birthDate: expected });
});

test.each([21, 37, 30.5, null])('rejects %s weeks for a premature baby', (gestationalWeeks) => {
  const profile = buildBaby({ premature: true, gestationalWeeks });
  expect(validateBabyProfile(profile, { now })).toEqual({ gestationalWeeks: 'outOfRange' });
});

test('applies no age limit to an unchanged birth date', () => {
  const previous = buildBaby({ birthDate: '2022-05-01' });
  expect(validateBabyProfile({ ...previous, name: 'Jo' }, { now, previous })).toBeNull();
});
