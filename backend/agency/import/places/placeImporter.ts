import { placeTypes, type PlaceType } from '../../../../domain/places/place';
import { AgencyError } from '../../AgencyError';
import { formatCount } from '../../formatCount';
import { noteKeptRecords } from '../compareRecords';
import type { Importer, ImportJob, ImportOptions } from '../ImportJob';
import { parseRows } from '../parseRows';
import { assignPlaces, type Assignment } from './assignPlaces';
import { createPlaceRowParser, getPlaceColumns, type PlaceField } from './parsePlaceRow';
import { PlaceIndex } from './PlaceIndex';
import { isWaterType, loadPlaceRecords, selectComparable, type PlaceRecord } from './PlaceRecord';
import { describeSimilarAreas, groupIntoSites, locateRow, type PlaceSite } from './placeSites';
import { loadPlaceIds, prunePlaces } from './prunePlaces';
import { findLaunchField } from './readLaunch';
import { savePlaces } from './savePlaces';
import { addAliases, applySite } from './updatePlace';

/** An Amenities column gives the whole list. A launch column replaces only its own amenity. */
function mergeAmenities({ table }: ImportJob<PlaceField>, stored: string[], imported: string[]) {
  if (table.columnIndexes.has('amenities')) return imported;
  const keptAmenities = stored.filter(amenity => {
    const field = findLaunchField(amenity);
    return !field || !table.columnIndexes.has(field) || imported.includes(amenity);
  });
  return [...new Set([...keptAmenities, ...imported])];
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
  place.amenities = mergeAmenities(job, place.amenities, site.amenities);
}

/** Returns `places` without the unlisted ones, except those that have stockings or laws. */
async function removeUnlisted(
  { db, summary }: ImportJob,
  places: PlaceRecord[],
  unlistedPlaces: PlaceRecord[],
) {
  const stockedIds = await loadPlaceIds(db, 'stockings');
  for (const place of unlistedPlaces) place.listedType = null;
  const unstockedPlaces = new Set(unlistedPlaces.filter(({ id }) => !stockedIds.has(id)));
  const remainingPlaces = await prunePlaces(db, places, unstockedPlaces);
  const keptCount = unlistedPlaces.length - (places.length - remainingPlaces.length);
  if (keptCount > 0) {
    summary.notes.push(`Kept ${formatCount(keptCount, 'place')} that stockings or laws refer to.`);
  }
  return remainingPlaces;
}

function requirePlaceType({ placeType }: ImportOptions): PlaceType {
  if (placeType) return placeType;
  throw new AgencyError(`Say which places these are with --type: ${placeTypes.join(', ')}.`);
}

export const placeImporter: Importer<PlaceField> = {
  columns: getPlaceColumns('water_access'),

  getColumns: options => getPlaceColumns(requirePlaceType(options)),

  async importTable(job) {
    const type = requirePlaceType(job.options);
    const storedPlaces = await loadPlaceRecords(job.db);
    let places = storedPlaces.map(place => ({ ...place }));
    const index = new PlaceIndex(selectComparable(places, type));
    const parsePlaceRow = createPlaceRowParser(type);
    const rows = parseRows(job, row => locateRow(index, parsePlaceRow(row)));
    const sites = groupIntoSites(rows, type);
    job.summary.notes.push(...describeSimilarAreas(sites));

    const assignments = assignPlaces(places, sites, type, () => job.options.mode !== 'add');
    for (const assignment of assignments) applyAssignment(job, type, assignment);

    const listedPlaces = new Set(assignments.map(({ place }) => place));
    const unlistedPlaces = places.filter(
      place =>
        !listedPlaces.has(place) && (isWaterType(type) ? place.listedType : place.type) === type,
    );
    if (job.options.mode === 'replace') places = await removeUnlisted(job, places, unlistedPlaces);
    else noteKeptRecords(job, unlistedPlaces.length, 'place');

    const savedIds = await savePlaces(job, storedPlaces, places);
    job.summary.unchangedCount = [...listedPlaces].filter(({ id }) => !savedIds.has(id)).length;
  },
};
