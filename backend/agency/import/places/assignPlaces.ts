import { getDistanceKm } from '../../../../domain/geo/distance';
import { findNearestPoint } from '../../../../domain/geo/nearestPoint';
import type { Position } from '../../../../domain/geo/position';
import type { PlaceType } from '../../../../domain/places/place';
import { towns as regionTowns } from '../../../../region/towns';
import { groupBy } from '../collections';
import { createSlug, toMatchKey } from '../names/matchKey';
import { PlaceIndex } from './PlaceIndex';
import {
  describePlace,
  hasTown,
  isFlowingWater,
  isWaterType,
  selectComparable,
  type PlaceRecord,
} from './PlaceRecord';

/** Allows for a position that one file rounds to four decimals. */
const SAME_POSITION_KM = 0.015;
/** A file's positions for one name and town are release points on one water within this radius. */
const SAME_WATER_KM = 2;

/** A name at a position, with all that the file's rows for it say. */
export interface Site {
  name: string;
  position: Position;
  /** Sorted, so that a new place's id does not depend on the order of rows. */
  towns: string[];
  codes: string[];
  county: string | null;
}

export interface Assignment<SiteType> {
  site: SiteType;
  place: PlaceRecord;
  /** False for a further release point on a water that another site already stands for. */
  isPrimary: boolean;
}

const regionTownsByKey = groupBy(regionTowns, town => toMatchKey(town.name));

function findCounty(town: string | null): string | null {
  const matches = regionTownsByKey.get(toMatchKey(town ?? ''));
  return matches?.length === 1 ? matches[0].county : null;
}

function createPlace(site: Site, type: PlaceType, usedIds: Set<string>): PlaceRecord {
  const { name, position, towns, codes } = site;
  const town = towns[0] ?? null;
  const slug = createSlug(describePlace({ name, town }));
  let id = slug;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${slug}-${suffix}`;
  usedIds.add(id);
  const county = site.county ?? findCounty(town);
  const details = { geometry: null, hours: null, phone: null, amenities: [] };
  return { id, type, name, town, county, ...position, ...details, towns, codes, listedType: null };
}

function isNearby(a: Position, b: Position): boolean {
  return getDistanceKm(a, b) <= SAME_WATER_KM;
}

function hasSameName(a: Pick<Site, 'name'>, b: Pick<Site, 'name'>): boolean {
  return toMatchKey(a.name) === toMatchKey(b.name);
}

/** A code alone is not trusted with a new name in a new locality: Excel turns 043 and 0043 into 43. */
function findCodeMatches(index: PlaceIndex, site: Site): PlaceRecord[] {
  const sharesLocality = (place: PlaceRecord) =>
    site.towns.length > 0 && place.town
      ? site.towns.some(town => hasTown(place, town))
      : isNearby(place, site.position);
  return site.codes
    .flatMap(code => index.findByCode(code))
    .filter(place => sharesLocality(place) || (hasSameName(place, site) && !isFlowingWater(place)));
}

function isSameWater(site: Site, otherSite: Site): boolean {
  const sharesCode = site.codes.some(code => otherSite.codes.includes(code));
  return (
    isNearby(site.position, otherSite.position) || (sharesCode && hasSameName(site, otherSite))
  );
}

function findNameMatches(index: PlaceIndex, { name, codes, towns, position }: Site): PlaceRecord[] {
  const townMatches = towns.flatMap(town => index.findByNameAndTown(name, town));
  const townlessMatches =
    towns.length > 0 ? index.findByNameAndTown(name, null) : index.findByName(name);
  return [
    ...townMatches,
    // Dozens of waters share a name, so without a town only a nearby one is the same water.
    ...townlessMatches.filter(place => !isWaterType(place.type) || isNearby(place, position)),
  ].filter(place => codes.length === 0 || place.codes.length === 0);
}

/** Places that `site` may stand for although its position differs, nearest first. */
function findCandidates(index: PlaceIndex, site: Site): PlaceRecord[] {
  const codeMatches = findCodeMatches(index, site);
  const candidates = codeMatches.length > 0 ? codeMatches : findNameMatches(index, site);
  return candidates.sort(
    (a, b) => getDistanceKm(a, site.position) - getDistanceKm(b, site.position),
  );
}

/** True when only a name and a town connect `site` with `place`. */
function isDistantNamesake({ position, codes }: Site, place: PlaceRecord): boolean {
  if (isNearby(place, position) || codes.some(code => place.codes.includes(code))) return false;
  return !place.geometry || !isNearby(findNearestPoint(position, place.geometry), position);
}

/**
 * Finds each site's place: by name and position, else by code, else by name and town. A site that
 * matches none gets a new place, which is appended to `places`. `isRelocation` decides whether a
 * site far from its namesake corrects that place's position.
 */
export function assignPlaces<SiteType extends Site>(
  places: PlaceRecord[],
  sites: SiteType[],
  type: PlaceType,
  isRelocation: (site: SiteType, place: PlaceRecord) => boolean,
): Assignment<SiteType>[] {
  const index = new PlaceIndex(selectComparable(places, type));
  const usedIds = new Set(places.map(place => place.id));
  const primarySites = new Map<PlaceRecord, Site>();
  const assignments: Assignment<SiteType>[] = [];

  function assignSite(site: SiteType, place: PlaceRecord): void {
    const isPrimary = !primarySites.has(place);
    if (isPrimary) primarySites.set(place, site);
    assignments.push({ site, place, isPrimary });
  }

  // Unmoved places are claimed first, so that a new namesake cannot take their ids.
  const remainingSites: SiteType[] = [];
  for (const site of sites) {
    const unmovedPlace = index
      .findByName(site.name)
      .find(
        place =>
          !primarySites.has(place) && getDistanceKm(place, site.position) <= SAME_POSITION_KM,
      );
    if (unmovedPlace) assignSite(site, unmovedPlace);
    else remainingSites.push(site);
  }

  for (const site of remainingSites) {
    let place = findCandidates(index, site).find(candidate => {
      const primarySite = primarySites.get(candidate);
      if (primarySite) return isWaterType(type) && isSameWater(site, primarySite);
      return !isDistantNamesake(site, candidate) || isRelocation(site, candidate);
    });
    if (!place) {
      place = createPlace(site, type, usedIds);
      places.push(place);
      index.addPlace(place);
    }
    assignSite(site, place);
  }
  return assignments;
}
