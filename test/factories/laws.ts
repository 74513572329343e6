import { randomUUID } from 'node:crypto';
import type { DataContext } from '../../backend/context';
import type { LawSection } from '../../domain/laws/lawSection';

export function buildLawSection(overrides: Partial<LawSection> = {}): LawSection {
  return {
    id: randomUUID().slice(0, 8),
    activity: 'fish',
    title: 'Test section',
    body: 'Test rule text.',
    placeIds: [],
    seasonYear: 2027,
    ...overrides,
  };
}

/** Inserts the section and logs a publication, as the agency command does. */
export async function insertLawSection(
  { db, getCurrentTime }: DataContext,
  overrides?: Partial<LawSection>,
) {
  const section = buildLawSection(overrides);
  const { placeIds, ...columns } = section;
  await db.insertInto('lawSections').values(columns).execute();
  for (const placeId of placeIds) {
    await db.insertInto('lawSectionPlaces').values({ lawSectionId: section.id, placeId }).execute();
  }
  const publishedAt = getCurrentTime().toISOString();
  await db
    .insertInto('publications')
    .values({ kind: 'laws', source: 'test', summary: '1 added', publishedAt })
    .execute();
  return section;
}
