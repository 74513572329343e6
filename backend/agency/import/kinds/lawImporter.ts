import type { LawActivity, LawSection } from '../../../../domain/laws/lawSection';
import type { Database } from '../../../db/database';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { groupBy, splitIntoChunks } from '../collections';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { createSlug } from '../names/matchKey';
import { parseUniqueRows } from '../parseRows';
import { loadPlaceParser } from '../places/loadPlaceParser';
import type { Columns } from '../table/columns';
import { createIntegerParser } from '../values/parseNumber';
import { createChoiceParser, parseLine, parseList, parseParagraphs } from '../values/parseText';

const LINKS_PER_STATEMENT = 5000;

const columns = {
  activity: { headers: ['Activity'], fallbackHeaders: ['Category'], isRequired: true },
  title: { headers: ['Title', 'Heading'], fallbackHeaders: ['Section', 'Name'], isRequired: true },
  body: {
    headers: ['Body', 'Text', 'Rule Text'],
    fallbackHeaders: ['Rule', 'Law', 'Regulation'],
    isRequired: true,
  },
  seasonYear: { headers: ['Season Year'], fallbackHeaders: ['Year', 'Season'], isRequired: true },
  placeIds: { headers: ['Places', 'Place IDs', 'Place', 'Waters'] },
} satisfies Columns<string>;

export const activityAliases: Record<LawActivity, string[]> = {
  fish: ['fishing'],
  hunt: ['hunting'],
  trap: ['trapping'],
  boat: ['boating'],
  ride: ['riding', 'ATV', 'snowmobile', 'snowmobiling'],
};

const parseActivity = createChoiceParser(activityAliases);
const parseYear = createIntegerParser(2000, 2999);

async function loadSections(db: Database): Promise<LawSection[]> {
  const sections = await db.selectFrom('lawSections').selectAll().execute();
  const links = await db.selectFrom('lawSectionPlaces').selectAll().execute();
  const linksBySectionId = groupBy(links, link => link.lawSectionId);
  return sections.map(section => ({
    ...section,
    placeIds: (linksBySectionId.get(section.id) ?? []).map(link => link.placeId).sort(),
  }));
}

async function saveSections(db: Database, sections: LawSection[]): Promise<void> {
  await upsertRecords(
    db,
    'lawSections',
    'id',
    sections.map(({ placeIds, ...section }) => section),
  );
  const sectionIds = sections.map(section => section.id);
  await db.deleteFrom('lawSectionPlaces').where('lawSectionId', '=', toAnyOf(sectionIds)).execute();
  const links = sections.flatMap(({ id, placeIds }) =>
    placeIds.map(placeId => ({ lawSectionId: id, placeId })),
  );
  for (const chunk of splitIntoChunks(links, LINKS_PER_STATEMENT)) {
    await db.insertInto('lawSectionPlaces').values(chunk).execute();
  }
}

export const lawImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const parsePlace = await loadPlaceParser(job.db);
    const parsePlaceIds = (text: string) =>
      [...new Set(parseList(text).flatMap(parsePlace))].map(place => place.id).sort();

    const fileRecords = parseUniqueRows(job, 'title', (row): LawSection => {
      const activity = row.readRequired('activity', parseActivity);
      const title = row.readRequired('title', parseLine);
      const seasonYear = row.readRequired('seasonYear', parseYear);
      return {
        id: createSlug(`${activity} ${seasonYear} ${title}`),
        activity,
        title,
        seasonYear,
        body: row.readRequired('body', parseParagraphs),
        placeIds: row.readOptional('placeIds', parsePlaceIds) ?? [],
      };
    });

    // A file of fishing laws replaces no hunting law.
    const fileActivities = new Set(fileRecords.map(section => section.activity));
    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'law section',
      describeRecord: ({ title, activity, seasonYear }) => `${title} (${activity}, ${seasonYear})`,
      fileRecords,
      storedRecords: await loadSections(job.db),
      isRemovable: section => fileActivities.has(section.activity),
    });
    await saveSections(job.db, recordsToSave);
    await job.db.deleteFrom('lawSections').where('id', '=', toAnyOf(idsToRemove)).execute();
  },
};
