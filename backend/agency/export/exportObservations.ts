import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join, parse } from 'node:path';
import { toZonedDateTime } from '../../../domain/dates/timestamp';
import { region } from '../../../region/region';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { OWNER_ONLY_FILE_MODE } from '../csvFile';
import { formatCount } from '../formatCount';
import { toAnyOf } from '../import/bulkQueries';
import { addToGroup } from '../import/collections';
import { buildReport, isInDateSpan, toRegionDate, type ExportOptions, type Report } from './report';

/** Loads one photo at a time. Returns each observation's paths, relative to the CSV file. */
async function savePhotos(db: Database, observationIds: string[], outputPath: string) {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'observationId'])
    .where('observationId', '=', toAnyOf(observationIds))
    .orderBy('sortIndex')
    .execute();

  const pathsByObservationId = new Map<string | null, string[]>();
  for (const { id, observationId } of photos) {
    const photo = await db
      .selectFrom('photos')
      .select('image')
      .where('id', '=', id)
      .executeTakeFirst();
    // Its owner deleted the account during the export.
    if (!photo) continue;
    const relativePath = `${parse(outputPath).name}-photos/${id}.jpg`;
    const photoPath = join(dirname(outputPath), relativePath);
    await mkdir(dirname(photoPath), { recursive: true });
    await writeFile(photoPath, photo.image, { mode: OWNER_ONLY_FILE_MODE });
    addToGroup(pathsByObservationId, observationId, relativePath);
  }
  return pathsByObservationId;
}

/** Darwin Core occurrences. They are meant for sharing, so they name no observer. */
export async function exportObservations(
  { db }: DataContext,
  { dateSpan, outputPath }: ExportOptions,
): Promise<Report> {
  const observations = await db
    .selectFrom('observations')
    .innerJoin('projects', 'projects.id', 'observations.projectId')
    .selectAll('observations')
    .select('projects.title as projectTitle')
    .where(isInDateSpan(toRegionDate('observations.observedAt'), dateSpan))
    .orderBy('observations.observedAt')
    .execute();
  const photoPaths = await savePhotos(
    db,
    observations.map(({ id }) => id),
    outputPath,
  );

  const report = buildReport(observations, {
    occurrenceID: ({ id }) => `urn:uuid:${id}`,
    basisOfRecord: () => 'HumanObservation',
    occurrenceStatus: () => 'present',
    eventDate: ({ observedAt }) =>
      toZonedDateTime(observedAt, region.timeZone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ"),
    taxonID: observation => observation.taxonId,
    scientificName: observation => observation.scientificName,
    vernacularName: ({ taxonName, scientificName }) =>
      taxonName === scientificName ? null : taxonName,
    individualCount: observation => observation.count,
    decimalLatitude: observation => observation.lat,
    decimalLongitude: observation => observation.lng,
    geodeticDatum: () => 'EPSG:4326',
    datasetID: observation => observation.projectId,
    datasetName: observation => observation.projectTitle,
    occurrenceRemarks: observation => observation.notes,
    associatedMedia: ({ id }) => photoPaths.get(id)?.join(' | ') ?? null,
  });
  const photoCount = [...photoPaths.values()].flat().length;
  return { ...report, notes: [`Saved ${formatCount(photoCount, 'photo')} beside it.`] };
}
