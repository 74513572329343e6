import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatProperName, formatWaterName, toTitleCase } from './formatName';
import { createSlug } from './matchKey';

const waterNames = [
  ['RANGE P (LOWER)', 'Lower Range Pond'],
  ['ELLIS (ROXBURY) P', 'Ellis (Roxbury) Pond'],
  ['OTTER R (WEST BRANCH)', 'West Branch Otter River'],
  ['W.B. OTTER R', 'West Branch Otter River'],
  ['HERON L (3RD)', 'Third Heron Lake'],
  ['HERON L (MUD P)', 'Heron Lake (Mud Pond)'],
  ['HERON L OUTLET', 'Heron Lake Outlet'],
  ['BALD MTN P (LO & MD)', 'Lower & Middle Bald Mountain Pond'],
  ['MT.PINE P #2', 'Mount Pine Pond #2'],
  ['B POND', 'B Pond'],
  ['B P', 'B Pond'],
  ['ELBOW (L) P', 'Elbow (L) Pond'],
  ['JOHN B SMITH B', 'John B Smith Brook'],
  ["MCNEIL'S MILL P", "McNeil's Mill Pond"],
  ["O'NEIL P", "O'Neil Pond"],
  ['LAKE OF THE WOODS', 'Lake of the Woods'],
  ['FOX,OWL,LONG P', 'Fox, Owl, Long Pond'],
  ['TOWN F&G CLUB P', 'Town F&G Club Pond'],
];

test.each(waterNames)('%s becomes %s', (name, expected) => {
  expect(formatWaterName(name)).toBe(expected);
});

test.each(["Lac de l'Est", 'deHart Pond', 'St. George Lake'])('%s is kept as written', name => {
  expect(formatWaterName(name)).toBe(name);
});

test('lower case gives the same water names as upper case', () => {
  for (const [name, expected] of waterNames)
    expect(formatWaterName(name.toLowerCase())).toBe(expected);
});

test('formatting a water name again changes nothing', () => {
  const reportName = fc
    .tuple(
      fc.stringMatching(/^[A-Z]{4,9}( [A-Z]{4,9})?$/),
      fc.constantFrom(' P', ' L', ' R', ' B', ' STREAM', ' P #3'),
      fc.constantFrom('', ' (UPPER)', ' (LITTLE SO)', ' (ECHO L)', ' (2ND)'),
    )
    .map(parts => parts.join(''));
  fc.assert(
    fc.property(reportName, name => {
      const formattedName = formatWaterName(name);
      expect(formatWaterName(formattedName)).toBe(formattedName);
    }),
  );
});

test.each(['T2 R9 WELS', 'TA R10 WELS', 'T19 ED BPP', 'Chain of Ponds Twp', 'Dover-Foxcroft'])(
  'the town %s is restored from any letter case',
  town => {
    expect([toTitleCase(town.toUpperCase()), toTitleCase(town.toLowerCase())]).toEqual([
      town,
      town,
    ]);
  },
);

test('a business name is recased only when it is all in one case', () => {
  expect(["ED'S BAIT", 'JJ deHart & Sons'].map(formatProperName)).toEqual([
    "Ed's Bait",
    'JJ deHart & Sons',
  ]);
});

test('any text gives a short id that is safe in a URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), text => {
      expect(createSlug(text)).toMatch(/^[a-z\d][a-z\d-]{0,60}$/);
    }),
  );
});
