import { getYear } from '../../../../domain/dates/calendarDate';
import type { LawActivity, LawSection } from '../../../../domain/laws/lawSection';
import type { Database } from '../../../db/database';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { groupBy, splitIntoChunks } from '../collections';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { createSlug } from '../names/matchKey';
import { parseUniqueRows } from '../parseRows';
import { loadPlaceParser } from '../places/loadPlaceParser';
import { locationColumns } from '../places/location';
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
  placeIds: {
    headers: ['Places', 'Place IDs', 'Place', 'Waters'],
    fallbackHeaders: ['Water', 'Water Name', 'Water Body'],
    similarHeaderPattern: /water|lake|pond|place|location|applies/i,
  },
  town: locationColumns.town,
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
  const sections = await db.selectFrom('lawSections').selectAll().orderBy('seasonYear').execute();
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

/** Within one activity, a season replaces itself, and earlier ones once it has begun. */
function replacesSeason(section: LawSection, stored: LawSection, currentYear: number): boolean {
  if (section.activity !== stored.activity) return false;
  if (section.seasonYear === stored.seasonYear) return true;
  return stored.seasonYear < section.seasonYear && section.seasonYear <= currentYear;
}

export const lawImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const parsePlace = await loadPlaceParser(job.db);

    function parsePlaceIds(text: string, town: string | null): string[] {
      const places = parseList(text).flatMap(reference =>
        parsePlace(town && !reference.includes(',') ? `${reference}, ${town}` : reference),
      );
      return [...new Set(places)].map(place => place.id).sort();
    }

    const fileRecords = parseUniqueRows(job, 'title', (row): LawSection => {
      const activity = row.readRequired('activity', parseActivity);
      const title = row.readRequired('title', parseLine);
      const seasonYear = row.readRequired('seasonYear', parseYear);
      const town = row.readOptional('town', parseLine);
      return {
        id: createSlug(`${activity} ${seasonYear} ${title}`),
        activity,
        title,
        seasonYear,
        body: row.readRequired('body', parseParagraphs),
        placeIds: row.readOptional('placeIds', text => parsePlaceIds(text, town)) ?? [],
      };
    });

    const currentYear = getYear(job.dateOptions.today);
    const storedRecords = await loadSections(job.db);
    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'law section',
      describeRecord: ({ title, activity, seasonYear }) => `${title} (${activity}, ${seasonYear})`,
      fileRecords,
      storedRecords,
      isRemovable: stored =>
        fileRecords.some(section => replacesSeason(section, stored, currentYear)),
      findPredecessor: ({ activity, title }) =>
        storedRecords.findLast(stored => stored.activity === activity && stored.title === title),
    });
    await saveSections(job.db, recordsToSave);
    await job.db.deleteFrom('lawSections').where('id', '=', toAnyOf(idsToRemove)).execute();
  },
};
