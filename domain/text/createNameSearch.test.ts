import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createNameSearch } from './createNameSearch';

const waters = [
  { name: 'Little Long Pond', town: 'Sanford' },
  { name: 'Long Pond Stream', town: 'Willimantic' },
  { name: 'Long Pond', town: 'Belgrade' },
  { name: 'Mud Pond', town: 'Long Island' },
  { name: 'Lone Pond', town: 'Waterboro' },
  { name: 'St. Froid Lake', town: 'Winterville' },
  { name: 'Saint George River', town: 'Union' },
  { name: 'Martin Stream', town: 'Turner' },
  { name: 'Rivière Noire', town: 'Allagash' },
  { name: 'Moosehead Lake', town: 'Greenville' },
];
const search = createNameSearch(waters, {
  getNames: water => [water.name],
  getContext: water => water.town,
});
const findNames = (query: string) => search(query, { limit: 10 }).map(water => water.name);

test.each([
  ['case', 'MOOSEHEAD', 'Moosehead Lake'],
  ['a prefix', 'moos', 'Moosehead Lake'],
  ['word order', 'lake moosehead', 'Moosehead Lake'],
  ['a missing accent', 'riviere', 'Rivière Noire'],
  ['"Saint" for "St."', 'saint froid', 'St. Froid Lake'],
  ['"St" for "Saint"', 'st george', 'Saint George River'],
  ['"st" as the start of "stream"', 'martin st', 'Martin Stream'],
  ['a wrong letter', 'noosehead', 'Moosehead Lake'],
  ['a missing letter', 'mosehead', 'Moosehead Lake'],
  ['an extra letter', 'mooosehead', 'Moosehead Lake'],
  ['swapped letters', 'moosehaed', 'Moosehead Lake'],
  ['a typo that spells another indexed word', 'lone pond belgrade', 'Long Pond'],
  ['an extra space', 'moose head lake', 'Moosehead Lake'],
  ['a missing space', 'mudpond', 'Mud Pond'],
  ['a town after the name', 'long pond, belgrade', 'Long Pond'],
])('accepts %s', (_description, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('ranks the whole name, then its start, then its words, then the context', () => {
  expect(findNames('long pond')).toEqual([
    'Long Pond',
    'Long Pond Stream',
    'Little Long Pond',
    'Mud Pond',
  ]);
});

test('ranks a misspelled whole name above longer names, whatever the sort key', () => {
  const results = search('lnog pond', { limit: 1, getSortKey: water => -water.name.length });

  expect(results).toEqual([{ name: 'Long Pond', town: 'Belgrade' }]);
});

test('orders equally good matches by the sort key before it applies the limit', () => {
  const results = search('lake', { limit: 1, getSortKey: water => -water.town.length });

  expect(results).toEqual([{ name: 'St. Froid Lake', town: 'Winterville' }]);
});

test('matches any of the names of an item', () => {
  const loon = ['Common Loon', 'Gavia immer'];
  const searchSpecies = createNameSearch([loon], { getNames: names => names });

  expect(searchSpecies('gavia', { limit: 1 })).toEqual([loon]);
});

test.each(['', '  ', '.*', 'xylophone'])('finds nothing for "%s"', query => {
  expect(findNames(query)).toEqual([]);
});

test('finds a name after any one letter is replaced', () => {
  const word = fc.stringMatching(/^[a-z]{4,12}$/);
  fc.assert(
    fc.property(word, fc.nat(), fc.stringMatching(/^[a-z]$/), (name, offset, letter) => {
      const query = [...name].with(offset % name.length, letter).join('');
      const searchName = createNameSearch([name], { getNames: item => [item] });

      expect(searchName(query, { limit: 1 })).toEqual([name]);
    }),
  );
});
