import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildLawSection } from '../../test/factories/laws';
import { buildPlace } from '../../test/factories/places';
import { createLawSearch } from './createLawSearch';
import { splitHighlights } from './highlights';

const places = [
  buildPlace({ id: 'froid', name: 'St. Froid Lake', town: 'Winterville' }),
  buildPlace({ id: 'long-lake', name: 'Long Lake', town: 'Bridgton' }),
  buildPlace({ id: 'tyler', name: 'Tyler Pond', town: 'Manchester' }),
  buildPlace({ name: 'Togus Pond' }),
];
const sections = [
  buildLawSection({ id: 'bait', title: 'Live bait', body: 'The limit is lower for fly anglers.' }),
  buildLawSection({ id: 'bag', title: 'Bag limit', body: 'Two salmon or togue a day.' }),
  buildLawSection({ id: 'fly', title: 'Fly only', placeIds: ['long-lake', 'tyler', 'removed'] }),
  buildLawSection({ id: 'motors', title: 'No motors', placeIds: ['froid'] }),
];
const search = createLawSearch(sections, places);

test.each([
  ['ranks a title above a body', 'limit', ['bag', 'bait']],
  ['ignores case, accents and punctuation', '  SÁLMON! ', ['bag']],
  ['matches the start of a word', 'salm', ['bag']],
  ['does not match the middle of a word', 'mon', []],
  ['finds the singular of a plural', 'limits', ['bag', 'bait']],
  ['needs every word, in any order', 'anglers live', ['bait']],
  ['forgives a typo', 'slamon', ['bag']],
  ['does not read the name of a water as a typo or a plural', 'togus', []],
  ['finds a section by the name of its water', 'tyler pond', ['fly']],
  ['finds a section by the town of its water', 'winterville', ['motors']],
  ['reads "Saint" as "St."', 'saint froid', ['motors']],
  ['combines a water with a word of the text', 'tyler fly', ['fly']],
  ['does not combine the names of two waters', 'long pond', []],
])('%s', (_name, query, expectedIds) => {
  expect(search(query).matches.map(match => match.section.id)).toEqual(expectedIds);
});

test('returns only the places that the query names', () => {
  expect(search('tyler').matches[0].places.map(place => place.id)).toEqual(['tyler']);
});

test('ranks a phrase above its scattered words', () => {
  const scattered = buildLawSection({ body: 'Fishing through the ice.' });
  const phrase = buildLawSection({ body: 'Closed to ice fishing.' });

  const { matches } = createLawSearch([scattered, phrase], [])('ice fishing');

  expect(matches.map(match => match.section)).toEqual([phrase, scattered]);
});

test('any query gives each section at most once', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 100 }), query => {
      const ids = search(query).matches.map(match => match.section.id);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    { examples: [['(salmon['], ['a '.repeat(50)]] },
  );
});

test('any word of a body finds its section and is highlighted', () => {
  const anyWord = fc.stringMatching(/^[A-Za-zéÉ0-9]{1,10}$/);
  fc.assert(
    fc.property(fc.array(anyWord), anyWord, (otherWords, word) => {
      const body = [...otherWords, word].join(', ');

      const result = createLawSearch([buildLawSection({ body })], [])(word);

      expect(result.matches).toHaveLength(1);
      expect(splitHighlights(body, result.prefixes).at(-1)).toEqual({ text: word, isMatch: true });
    }),
    { examples: [[[], 'St']] },
  );
});
