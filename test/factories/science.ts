import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { DataContext } from '../../backend/context';
import type { ObservationSubmission } from '../../domain/science/observation';
import type { Project } from '../../domain/science/project';
import type { Taxon } from '../../domain/science/taxon';
import { AUGUSTA } from './places';

export const loon: Taxon = { id: 1, scientificName: 'Gavia immer', commonName: 'Common loon' };
export const heron: Taxon = {
  id: 2,
  scientificName: 'Ardea herodias',
  commonName: 'Great blue heron',
};
export const moose: Taxon = { id: 3, scientificName: 'Alces alces', commonName: 'Moose' };

/** An open project for the loon and the heron. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'lake-birds',
    title: 'Lake Birds',
    description: 'Count the birds on a lake.',
    taxonIds: [loon.id, heron.id],
    active: true,
    observationCount: 0,
    ...overrides,
  };
}

/** Also inserts the loon, the heron and the moose. */
export async function insertProject({ db }: DataContext, overrides?: Partial<Project>) {
  const project = buildProject(overrides);
  const { observationCount, ...columns } = project;
  await db.insertInto('projects').values(columns).execute();
  await db
    .insertInto('taxa')
    .values([loon, heron, moose])
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return project;
}

export function buildObservation(
  overrides: Partial<ObservationSubmission> = {},
): ObservationSubmission {
  return {
    id: randomUUID(),
    projectId: 'lake-birds',
    taxonId: loon.id,
    count: 2,
    observedAt: '2024-07-20T11:00:00.000Z',
    ...AUGUSTA,
    notes: 'Calling at dawn.',
    photoIds: [],
    ...overrides,
  };
}

/** A sharp pipeline for a picture of one color. */
export function buildImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}
