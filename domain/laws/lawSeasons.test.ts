import { expect, test } from 'vitest';
import { buildLawSection } from '../../test/factories/laws';
import { groupBySeason } from './lawSeasons';

test('lists the current season before the next and the last', () => {
  const sections = [2026, 2028, 2027].map(seasonYear => buildLawSection({ seasonYear }));

  expect(groupBySeason(sections, 2027).map(group => group.seasonYear)).toEqual([2027, 2028, 2026]);
});

test("lists a season's general law before its special laws", () => {
  const special = buildLawSection({ placeIds: ['pond'] });
  const general = buildLawSection();

  const groups = groupBySeason([special, general], 2027);

  expect(groups.map(group => group.sections)).toEqual([[general], [special]]);
});
