import { region } from '../../../../region/region';
import { towns } from '../../../../region/towns';
import { toMatchKey } from '../names/matchKey';
import type { PlaceIndex } from './PlaceIndex';
import { describePlace, hasTown, isFlowingWater, type PlaceRecord } from './PlaceRecord';

export interface PlaceReference {
  name: string;
  town: string | null;
  county: string | null;
  code: string | null;
}

const regionCountyKeys = new Set(towns.map(town => toMatchKey(town.county)));

function findCodeMatches(index: PlaceIndex, { code, town }: PlaceReference): PlaceRecord[] {
  const places = index.findByCode(code);
  if (!town) return places;
  const placesInTown = places.filter(place => hasTown(place, town));
  return placesInTown.length > 0 ? placesInTown : places.filter(place => !isFlowingWater(place));
}

function listPlaces(places: PlaceRecord[]): string {
  return places.map(place => `${describePlace(place)} (${place.codes[0] ?? place.id})`).join('; ');
}

/**
 * The one known place that a row without a position names, by code or else by name and town.
 * Otherwise the reason, as a clause for a message. It never picks among several.
 */
export function matchPlace(index: PlaceIndex, reference: PlaceReference): PlaceRecord | string {
  const { name, town, county, code } = reference;
  const label = `"${describePlace(reference)}"`;
  const codeMatches = findCodeMatches(index, reference);
  const nameMatches = index.findByNameAndTown(name, town);
  const matches =
    codeMatches.length > 0
      ? codeMatches
      : nameMatches.filter(place => !code || place.codes.length === 0);
  const [place] = matches;

  if (matches.length > 1) return `${label} matches several: ${listPlaces(matches)}`;
  if (nameMatches.length > 0 && !(place && nameMatches.includes(place))) {
    return `code ${code} is not that of ${listPlaces(nameMatches)}`;
  }
  if (!place) {
    const nearMatches = index.listNearMatches(name, town).join('; ');
    return `${label} is not known (${nearMatches ? `near matches: ${nearMatches}` : 'no near match'})`;
  }
  if (county && county !== place.county && !regionCountyKeys.has(toMatchKey(county))) {
    return `${label} is given in ${county} County, which is not in ${region.name}`;
  }
  return place;
}
