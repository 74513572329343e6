import type { Database } from '../../../db/database';
import { formatWaterName } from '../names/formatName';
import { parseCode, parseLine } from '../values/parseText';
import { ValueError, type ValueParser } from '../values/ValueError';
import type { NonEmptyArray } from '../collections';
import { PlaceIndex } from './PlaceIndex';
import { describePlace, hasTown, loadPlaceRecords, type PlaceRecord } from './PlaceRecord';

function findByName(index: PlaceIndex, name: string): PlaceRecord[] {
  return [...new Set([...index.findByName(name), ...index.findByName(formatWaterName(name))])];
}

/**
 * The parser reads a place's id, its code, "Name, Town", or a name that only one place has.
 * It returns one place, or every reach of a river that shares the code.
 */
export async function loadPlaceParser(
  db: Database,
): Promise<ValueParser<NonEmptyArray<PlaceRecord>>> {
  const places = await loadPlaceRecords(db);
  const placesById = new Map(places.map(place => [place.id, place]));
  const index = new PlaceIndex(places);

  return text => {
    const reference = parseLine(text);
    const placeWithId = placesById.get(reference);
    if (placeWithId) return [placeWithId];

    const [, name = reference, town = null] = /^(.+?) ?, ?([^,]+)$/.exec(reference) ?? [];
    const codeMatches = index.findByCode(parseCode(reference));
    const [first, ...others] =
      [
        codeMatches,
        findByName(index, name).filter(place => town && hasTown(place, town)),
        findByName(index, reference),
      ].find(matches => matches.length > 0) ?? [];

    if (!first) {
      const nearMatches = index.listNearMatches(formatWaterName(name), town).join('; ');
      const hint = nearMatches ? ` (near matches: ${nearMatches})` : '';
      throw new ValueError(`names "${reference}", which is not a known place${hint}`);
    }
    const isOneRiver = codeMatches.length > 0 && others.every(place => place.name === first.name);
    if (others.length > 0 && !isOneRiver) {
      const choices = [first, ...others].map(place => `${place.id} (${describePlace(place)})`);
      throw new ValueError(`names several places; use one id: ${choices.join('; ')}`);
    }
    return [first, ...others];
  };
}
