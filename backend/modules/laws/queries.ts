import { sql } from 'kysely';
import type { LawSection } from '../../../domain/laws/lawSection';
import type { Database } from '../../db/database';

/** One statement, so that a concurrent import is seen whole or not at all. */
export function listLawSections(db: Database): Promise<LawSection[]> {
  const placeIds = sql<string[]>`array(
    select place_id from law_section_places where law_section_id = law_sections.id order by place_id
  )`;
  return db
    .selectFrom('lawSections')
    .select(['id', 'activity', 'title', 'body', placeIds.as('placeIds'), 'seasonYear'])
    .execute();
}
