import type { Database } from '../../../db/database';
import { toAnyOf, upsertRecords } from '../bulkQueries';
import { addToGroup } from '../collections';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { createSlug, toMatchKey } from '../names/matchKey';
import { parseUniqueRows } from '../parseRows';
import type { Columns } from '../table/columns';
import { parseBoolean, parseCommaList, parseLine, parseParagraphs } from '../values/parseText';
import { ValueError, type ValueParser } from '../values/ValueError';

const columns = {
  code: {
    headers: ['Code', 'Project Code', 'Project ID'],
    fallbackHeaders: ['ID'],
    isRequired: true,
  },
  title: {
    headers: ['Title', 'Project Title', 'Project Name'],
    fallbackHeaders: ['Name', 'Project'],
    isRequired: true,
  },
  description: { headers: ['Description'] },
  taxonIds: { headers: ['Taxa', 'Taxon IDs', 'Species'] },
  active: { headers: ['Active', 'Is Active'] },
} satisfies Columns<string>;

/** The parser reads a list of taxon ids, scientific names or common names. */
async function loadTaxaParser(db: Database): Promise<ValueParser<number[]>> {
  const idsByKey = new Map<string, number[]>();
  for (const { id, scientificName, commonName } of await db
    .selectFrom('taxa')
    .selectAll()
    .execute()) {
    const keys = new Set(
      [String(id), scientificName, commonName ?? scientificName].map(toMatchKey),
    );
    for (const key of keys) addToGroup(idsByKey, key, id);
  }

  function findTaxonId(reference: string): number {
    const ids = idsByKey.get(toMatchKey(reference)) ?? [];
    if (ids[0] === undefined) {
      throw new ValueError(`names "${reference}", which is not among the imported taxa`);
    }
    if (ids.length > 1) {
      throw new ValueError(
        `names "${reference}", which several taxa share; use one id: ${ids.join(', ')}`,
      );
    }
    return ids[0];
  }

  return text => [...new Set(parseCommaList(text).map(findTaxonId))];
}

export const projectImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const { db } = job;
    const parseTaxa = await loadTaxaParser(db);
    const fileRecords = parseUniqueRows(job, 'code', row => ({
      id: createSlug(row.readRequired('code', parseLine)),
      title: row.readRequired('title', parseLine),
      description: row.readOptional('description', parseParagraphs) ?? '',
      taxonIds: row.readOptional('taxonIds', parseTaxa) ?? [],
      active: row.readOptional('active', parseBoolean) ?? true,
    }));

    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'project',
      describeRecord: ({ title, id }) => `${title} (${id})`,
      fileRecords,
      storedRecords: await db.selectFrom('projects').selectAll().execute(),
      isRemovable: project => project.active,
    });
    await upsertRecords(db, 'projects', 'id', recordsToSave);
    // Closed rather than deleted, because observations refer to them.
    await db
      .updateTable('projects')
      .set({ active: false })
      .where('id', '=', toAnyOf(idsToRemove))
      .execute();
  },
};
