import { toMatchKey } from '../names/matchKey';
import type { Site } from './assignPlaces';
import { hasTown, type PlaceRecord } from './PlaceRecord';

/** Distinct, non-null and sorted. */
export function listDistinct(values: (string | null)[]): string[] {
  return [...new Set(values)].filter(value => value !== null).sort();
}

/** Lets later files that have no positions name `place` by any of these codes and towns. */
export function addAliases(place: PlaceRecord, { codes, towns }: Pick<Site, 'codes' | 'towns'>) {
  place.codes = listDistinct([...place.codes, ...codes]);
  place.towns = listDistinct([...place.towns, ...towns.filter(town => !hasTown(place, town))]);
}

/** A water on a town line keeps its town and county, whichever of its towns a file gives. */
export function applySite(place: PlaceRecord, site: Site): void {
  const [firstTown] = site.towns;
  const hasMoved = place.lat !== site.position.lat || place.lng !== site.position.lng;
  const namesCurrentTown = site.towns.map(toMatchKey).includes(toMatchKey(place.town ?? ''));
  if (firstTown && !namesCurrentTown && (hasMoved || !place.town)) {
    place.town = firstTown;
    place.county = site.county ?? place.county;
  } else if (!firstTown || firstTown === place.town) {
    place.county = site.county ?? place.county;
  }
  Object.assign(place, { name: site.name }, site.position);
}
