import { distance as getEditDistance } from 'fastest-levenshtein';
import { addToGroup } from '../collections';
import { toMatchKey } from '../names/matchKey';
import { describePlace, type PlaceRecord } from './PlaceRecord';

const MAX_NEAR_MATCHES = 3;
/** Edits per character, up to which two spellings count as near. */
const MAX_EDIT_RATIO = 0.25;

function getEditRatio(a: string, b: string): number {
  return getEditDistance(a, b) / Math.max(a.length, b.length);
}

export class PlaceIndex {
  private readonly placesByCode = new Map<string, PlaceRecord[]>();
  private readonly placesByName = new Map<string, PlaceRecord[]>();
  private readonly placesByNameAndTown = new Map<string, PlaceRecord[]>();
  private readonly searchEntries: { place: PlaceRecord; nameKey: string; fullKey: string }[] = [];

  constructor(places: PlaceRecord[]) {
    for (const place of places) this.addPlace(place);
  }

  addPlace(place: PlaceRecord): void {
    const nameKey = toMatchKey(place.name);
    addToGroup(this.placesByName, nameKey, place);
    for (const townKey of new Set(place.towns.length > 0 ? place.towns.map(toMatchKey) : [''])) {
      addToGroup(this.placesByNameAndTown, `${nameKey} ${townKey}`, place);
    }
    for (const code of place.codes) addToGroup(this.placesByCode, code, place);
    this.searchEntries.push({ place, nameKey, fullKey: nameKey + toMatchKey(place.town ?? '') });
  }

  findByCode(code: string | null): PlaceRecord[] {
    return (code && this.placesByCode.get(code)) || [];
  }

  findByName(name: string): PlaceRecord[] {
    return this.placesByName.get(toMatchKey(name)) ?? [];
  }

  /** With a null `town`, the places of this name that have no town. */
  findByNameAndTown(name: string, town: string | null): PlaceRecord[] {
    return this.placesByNameAndTown.get(`${toMatchKey(name)} ${toMatchKey(town ?? '')}`) ?? [];
  }

  /** Places of the same name, or of a similar name and town, closest spelling first. */
  listNearMatches(name: string, town: string | null): string[] {
    const nameKey = toMatchKey(name);
    const fullKey = nameKey + toMatchKey(town ?? '');
    return this.searchEntries
      .map(entry => ({ entry, editRatio: getEditRatio(fullKey, entry.fullKey) }))
      .filter(({ entry, editRatio }) => entry.nameKey === nameKey || editRatio <= MAX_EDIT_RATIO)
      .sort((a, b) => a.editRatio - b.editRatio)
      .slice(0, MAX_NEAR_MATCHES)
      .map(({ entry }) => describePlace(entry.place));
  }
}
