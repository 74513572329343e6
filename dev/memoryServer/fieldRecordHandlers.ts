import type { FastifyInstance } from 'fastify';
import { createNotFoundError, RefusalError } from '../../backend/http/RefusalError';
import { registerRoute } from '../../backend/http/registerRoute';
import { generateConfirmation } from '../../backend/modules/tags/generateConfirmation';
import { checkObservation } from '../../domain/science/checkObservation';
import type { ObservationSubmission, SentObservation } from '../../domain/science/observation';
import type { Project } from '../../domain/science/project';
import { scienceRoutes } from '../../domain/science/routes';
import { getTaxonName, type Taxon } from '../../domain/science/taxon';
import { checkTag } from '../../domain/tags/checkTag';
import { tagRoutes } from '../../domain/tags/routes';
import { countUsedTags } from '../../domain/tags/turkeyPermits';
import type { ConfirmedTag, TagSubmission } from '../../domain/tags/turkeyTag';
import { jurisdiction } from '../../region/jurisdiction';
import type { MemoryState } from './memoryState';

function getRecord<T>(records: Map<string, T>, id: string): T {
  const record = records.get(id);
  if (!record) throw createNotFoundError();
  return record;
}

/** This server has no photo routes, so it accepts only observations without photos. */
export function registerFieldRecordHandlers(server: FastifyInstance, state: MemoryState) {
  const tags = new Map<string, ConfirmedTag>();
  const taxa = new Map<number, Taxon>();
  const projects = new Map<string, Project>();
  const observations = new Map<string, SentObservation>();

  function storeTag(userId: string, body: TagSubmission): void {
    const license = state.licenses.get(body.licenseId);
    const violation = checkTag(body, {
      permit: license?.userId === userId ? license : undefined,
      usedTagCount: countUsedTags(body.licenseId, [...tags.values()]),
      jurisdiction,
      now: state.getCurrentTime(),
    });
    if (violation) throw new RefusalError(violation);
    const confirmation = generateConfirmation();
    tags.set(body.id, { ...body, userId, status: 'confirmed', confirmation });
  }

  function storeObservation(userId: string, body: ObservationSubmission): void {
    const project = projects.get(body.projectId);
    const violation = checkObservation(body, project, state.getCurrentTime());
    if (violation) throw new RefusalError(violation);
    const taxon = taxa.get(body.taxonId);
    if (!taxon) throw new RefusalError({ code: 'observation_species_unknown', field: 'taxonId' });
    if (body.photoIds.length > 0)
      throw new RefusalError({ code: 'observation_photo_not_uploaded' });
    if (project) project.observationCount += 1;
    observations.set(body.id, {
      ...body,
      userId,
      taxonName: getTaxonName(taxon),
      scientificName: taxon.scientificName,
      photoUris: [],
      syncState: 'sent',
    });
  }

  registerRoute(server, tagRoutes.createTag, ({ account, body }) => {
    state.writeOnce(account.userId, body, () => storeTag(account.userId, body));
    return getRecord(tags, body.id);
  });

  registerRoute(server, scienceRoutes.listProjects, () => [...projects.values()]);

  registerRoute(server, scienceRoutes.createObservation, ({ account, body }) => {
    state.writeOnce(account.userId, body, () => storeObservation(account.userId, body));
    return getRecord(observations, body.id);
  });

  return { tags, taxa, projects, observations };
}
