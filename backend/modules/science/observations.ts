import { sql } from 'kysely';
import { checkObservation } from '../../../domain/science/checkObservation';
import type { ObservationSubmission, SentObservation } from '../../../domain/science/observation';
import { scienceRoutes } from '../../../domain/science/routes';
import { getTaxonName } from '../../../domain/science/taxon';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { writeOnce } from '../../db/writeOnce';
import { RefusalError } from '../../http/RefusalError';
import { attachPhotos } from './photos';
import { findProject, findTaxon } from './projects';

function selectObservations(db: Database, userId: string) {
  const photoIds = sql<string[]>`array(
    select id from photos where observation_id = observations.id order by sort_index
  )`;
  return db
    .selectFrom('observations')
    .selectAll()
    .select(photoIds.as('photoIds'))
    .where('userId', '=', userId);
}

function toSentObservation(row: Omit<SentObservation, 'photoUris' | 'syncState'>): SentObservation {
  const photoUris = row.photoIds.map(id => scienceRoutes.getPhoto.path.replace(':id', id));
  return { ...row, photoUris, syncState: 'sent' };
}

export async function listObservations(db: Database, userId: string): Promise<SentObservation[]> {
  const rows = await selectObservations(db, userId).orderBy('observedAt', 'desc').execute();
  return rows.map(toSentObservation);
}

/** Stores the observation and attaches its photos in one transaction. */
export async function createObservation(
  { db, getCurrentTime }: DataContext,
  userId: string,
  body: ObservationSubmission,
): Promise<SentObservation> {
  await writeOnce(db, { operation: 'createObservation', userId, body }, async transaction => {
    const now = getCurrentTime();
    const violation = checkObservation(body, await findProject(transaction, body.projectId), now);
    if (violation) throw new RefusalError(violation);
    const taxon = await findTaxon(transaction, body.taxonId);
    if (!taxon) throw new RefusalError({ code: 'observation_species_unknown', field: 'taxonId' });

    const { photoIds, ...columns } = body;
    await transaction
      .insertInto('observations')
      .values({
        ...columns,
        userId,
        taxonName: getTaxonName(taxon),
        scientificName: taxon.scientificName,
        receivedAt: now.toISOString(),
      })
      .execute();
    await attachPhotos(transaction, { userId, observationId: body.id, photoIds });
  });
  return toSentObservation(
    await selectObservations(db, userId).where('id', '=', body.id).executeTakeFirstOrThrow(),
  );
}
