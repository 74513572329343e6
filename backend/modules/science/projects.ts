import { sql } from 'kysely';
import type { Project } from '../../../domain/science/project';
import type { Taxon } from '../../../domain/science/taxon';
import type { DataContext } from '../../context';
import type { Database } from '../../db/database';
import { createNotFoundError, RefusalError } from '../../http/RefusalError';

export function listProjects(db: Database): Promise<Project[]> {
  return db
    .selectFrom('projects')
    .leftJoin('observations', 'observations.projectId', 'projects.id')
    .select(['projects.id', 'title', 'description', 'taxonIds', 'active'])
    .select(({ fn }) => fn.count<number>('observations.projectId').as('observationCount'))
    .groupBy('projects.id')
    .orderBy('active', 'desc')
    .orderBy('title')
    .execute();
}

export function findProject(db: Database, id: string) {
  return db.selectFrom('projects').selectAll().where('id', '=', id).executeTakeFirst();
}

function selectTaxa(db: Database) {
  return db.selectFrom('taxa').select(['id', 'scientificName', 'commonName']);
}

export function listTaxa(db: Database): Promise<Taxon[]> {
  return selectTaxa(db)
    .orderBy(sql`lower(coalesce(common_name, scientific_name))`)
    .execute();
}

export function findTaxon(db: Database, id: number): Promise<Taxon | undefined> {
  return selectTaxa(db).where('id', '=', id).executeTakeFirst();
}

export function listMemberships(db: Database, userId: string) {
  return db
    .selectFrom('projectMemberships')
    .select('projectId')
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
}

export async function joinProject(
  { db, getCurrentTime }: DataContext,
  userId: string,
  projectId: string,
): Promise<void> {
  const project = await findProject(db, projectId);
  if (!project) throw createNotFoundError();
  if (!project.active) throw new RefusalError({ code: 'project_closed' });
  await db
    .insertInto('projectMemberships')
    .values({ userId, projectId, joinedAt: getCurrentTime().toISOString() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function leaveProject(db: Database, userId: string, projectId: string): Promise<void> {
  await db
    .deleteFrom('projectMemberships')
    .where('userId', '=', userId)
    .where('projectId', '=', projectId)
    .execute();
}
