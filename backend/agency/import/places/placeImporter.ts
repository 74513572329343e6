import { getDistanceKm } from '../../../../domain/geo/distance';
import { findNearestPoint } from '../../../../domain/geo/nearestPoint';
import type { Position } from '../../../../domain/geo/position';
import { placeTypes, type PlaceType } from '../../../../domain/places/place';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import { groupBy, type NonEmptyArray } from '../collections';
import type { Importer, ImportJob } from '../ImportJob';
import { parseRows } from '../parseRows';
import { assignPlaces, type Assignment } from './assignPlaces';
import { findPin, mergeGeometries } from './geometry';
import { matchPlace } from './matchPlace';
import {
  createPlaceRowParser,
  placeColumns,
  type PlaceField,
  type PlaceRow,
} from './parsePlaceRow';
import { hasTown, PlaceIndex } from './PlaceIndex';
import { isWaterType, loadPlaceRecords, selectComparable, type PlaceRecord } from './PlaceRecord';
import { loadPlaceIds, prunePlaces } from './prunePlaces';
import { launchColumns } from './readLaunch';
import { savePlaces } from './savePlaces';
import { addAliases, applySite, listDistinct } from './updatePlace';

/** How far from a shape the pin of the water that it outlines may lie. */
const MAX_PIN_OFFSET_KM = 2;

type LocatedRow = PlaceRow & { position: Position; isKnownPin: boolean };
type PlaceSite = ReturnType<typeof mergeRows>;

/** The known water of this name on which the row's shape lies, preferring one in the row's town. */
function findOutlinedWater(index: PlaceIndex, { name, town, geometry }: PlaceRow) {
  if (!geometry) return undefined;
  const getOffsetKm = (place: PlaceRecord) =>
    getDistanceKm(place, findNearestPoint(place, geometry));
  const waters = index
    .findByName(name)
    .filter(place => isWaterType(place.type) && getOffsetKm(place) <= MAX_PIN_OFFSET_KM)
    .sort((a, b) => getOffsetKm(a) - getOffsetKm(b));
  return waters.find(place => town && hasTown(place, town)) ?? waters[0];
}

/** A row without a position, or with a known water's shape, takes the known place's pin. */
function locateRow(index: PlaceIndex, placeRow: PlaceRow): LocatedRow {
  const { row, position } = placeRow;
  const knownPlace = position ? findOutlinedWater(index, placeRow) : matchPlace(index, placeRow);
  if (typeof knownPlace === 'string') {
    throw row.createError(`it has no position, and ${knownPlace}`, 'latitude', 'longitude');
  }
  const { lat, lng } = knownPlace ?? (position as Position);
  return { ...placeRow, position: { lat, lng }, isKnownPin: knownPlace !== undefined };
}

/** Parcels of one name are one place. Waters share names, so theirs need a town or a code too. */
function getSiteKey(type: PlaceType, row: LocatedRow): string {
  const { name, town, code, geometry, position, isKnownPin } = row;
  const nameKey = name.toLowerCase();
  if (geometry && !isWaterType(type)) return nameKey;
  if (geometry && !isKnownPin && (town || code)) return [nameKey, town, code].join('\n');
  return [nameKey, position.lat, position.lng].join('\n');
}

function mergeRows(rows: NonEmptyArray<LocatedRow>) {
  const [{ name, position, isKnownPin }] = rows;
  const geometry = mergeGeometries(rows.flatMap(row => row.geometry ?? []));
  const findValue = (key: 'county' | 'hours' | 'phone') =>
    rows.find(row => row[key])?.[key] ?? null;
  return {
    name,
    geometry,
    position: geometry && rows.length > 1 && !isKnownPin ? findPin(geometry) : position,
    towns: listDistinct(rows.map(row => row.town)),
    codes: listDistinct(rows.map(row => row.code)),
    county: findValue('county'),
    hours: findValue('hours'),
    phone: findValue('phone'),
    amenities: [...new Set(rows.flatMap(row => row.amenities))],
  };
}

function applyAssignment(
  job: ImportJob<PlaceField>,
  type: PlaceType,
  assignment: Assignment<PlaceSite>,
): void {
  const { site, place, isPrimary } = assignment;
  const hasColumn = (field: PlaceField) => job.table.columnIndexes.has(field);
  addAliases(place, site);
  if (!isPrimary) return;

  // A stocked water's name and pin come from its reports, which would only change them back.
  const isOwnedByReports = place.type === 'stocked_water' && type === 'special_law_water';
  if (!isOwnedByReports) {
    applySite(place, site);
    place.type = type;
  }
  if (place.listedType !== 'special_law_water') place.listedType = type;
  place.geometry = site.geometry ?? place.geometry;
  if (hasColumn('hours')) place.hours = site.hours;
  if (hasColumn('phone')) place.phone = site.phone;
  if (hasColumn('amenities') || site.amenities.length > 0) place.amenities = site.amenities;
}

/** Returns `places` without the unlisted ones. A water that has stockings always stays. */
async function removeUnlisted(
  job: ImportJob,
  places: PlaceRecord[],
  unlistedPlaces: PlaceRecord[],
) {
  const stockedIds = await loadPlaceIds(job.db, 'stockings');
  for (const place of unlistedPlaces) place.listedType = null;
  return prunePlaces(
    job.db,
    places,
    new Set(unlistedPlaces.filter(({ id }) => !stockedIds.has(id))),
  );
}

export const placeImporter: Importer<PlaceField> = {
  columns: { ...placeColumns, ...launchColumns },

  getColumns: ({ placeType }) =>
    placeType === 'water_access' ? placeImporter.columns : placeColumns,

  async importTable(job) {
    const { placeType: type, mode } = job.options;
    if (!type)
      throw new AgencyError(`Say which places these are with --type: ${placeTypes.join(', ')}.`);

    const storedPlaces = await loadPlaceRecords(job.db);
    let places = storedPlaces.map(place => ({ ...place }));
    const index = new PlaceIndex(selectComparable(places, type));
    const parsePlaceRow = createPlaceRowParser(type);
    const rows = parseRows(job, row => locateRow(index, parsePlaceRow(row)));
    const sites = [...groupBy(rows, row => getSiteKey(type, row)).values()].map(mergeRows);

    const assignments = assignPlaces(places, sites, type);
    for (const assignment of assignments) applyAssignment(job, type, assignment);

    const listedPlaces = new Set(assignments.map(({ place }) => place));
    const unlistedPlaces = places.filter(
      place =>
        !listedPlaces.has(place) && (isWaterType(type) ? place.listedType : place.type) === type,
    );
    if (mode === 'replace') {
      places = await removeUnlisted(job, places, unlistedPlaces);
    } else if (unlistedPlaces.length > 0) {
      job.summary.notes.push(
        `Kept ${formatCount(unlistedPlaces.length, 'place')} that the file lacks (--replace would not).`,
      );
    }
    const savedIds = await savePlaces(job, storedPlaces, places);
    job.summary.unchangedCount = [...listedPlaces].filter(({ id }) => !savedIds.has(id)).length;
  },
};
