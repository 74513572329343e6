import { expect, test } from 'vitest';
import { getInitials, getSurname, isSameSurname } from './personName';

test.each([
  ["O'Brien", 'O’BRIEN'],
  ["O'Brien", 'O Brien'],
  ['Côté', 'cote'],
  ['St. Pierre', 'Pierre'],
  ['Smith-Jones', 'Smith Jones'],
])('%s and %s are the same surname', (first, second) => {
  expect(isSameSurname(first, second)).toBe(true);
});

test.each([
  ['Smith', 'Smithson'],
  ['李', '王'],
])('%s and %s are different surnames', (first, second) => {
  expect(isSameSurname(first, second)).toBe(false);
});

test('a generation suffix is not a surname', () => {
  expect(getSurname("Pat O'Brien, Jr.")).toBe("O'Brien");
});

test.each([
  ['pat q. côté III', 'PC'],
  ['Pat', 'P'],
])('the initials of %s are %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
