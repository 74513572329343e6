import { toAnyOf, upsertRecords } from '../bulkQueries';
import { compareRecords } from '../compareRecords';
import type { Importer } from '../ImportJob';
import { toMatchKey } from '../names/matchKey';
import { parseUniqueRows, SkippedRow } from '../parseRows';
import type { Columns } from '../table/columns';
import { createIntegerParser } from '../values/parseNumber';
import { parseLine } from '../values/parseText';

const MAX_TAXON_ID = 2 ** 31 - 1;

const columns = {
  id: {
    headers: ['Taxon ID'],
    fallbackHeaders: ['Taxon Key', 'GBIF ID', 'TSN', 'ID'],
    isRequired: true,
  },
  scientificName: {
    headers: ['Scientific Name', 'Latin Name'],
    fallbackHeaders: ['Canonical Name'],
    isRequired: true,
  },
  commonName: { headers: ['Common Name', 'Vernacular Name', 'English Name'] },
  rank: { headers: ['Rank', 'Taxon Rank'] },
  status: { headers: ['Taxonomic Status'] },
} satisfies Columns<string>;

const parseTaxonId = createIntegerParser(1, MAX_TAXON_ID);

export const taxonImporter: Importer<keyof typeof columns> = {
  columns,

  async importTable(job) {
    const { db } = job;
    const fileRecords = parseUniqueRows(job, 'id', row => {
      const rank = row.readOptional('rank', toMatchKey) ?? 'species';
      if (rank !== 'species') return new SkippedRow('not a species');
      const status = row.readOptional('status', toMatchKey) ?? 'accepted';
      if (status !== 'accepted' && status !== 'valid')
        return new SkippedRow('not an accepted name');
      return {
        id: row.readRequired('id', parseTaxonId),
        scientificName: row.readRequired('scientificName', parseLine),
        commonName: row.readOptional('commonName', parseLine),
      };
    });

    const projects = await db
      .selectFrom('projects')
      .select('taxonIds')
      .where('active', '=', true)
      .execute();
    const idsInUse = new Set(projects.flatMap(project => project.taxonIds));
    const { recordsToSave, idsToRemove } = compareRecords(job, {
      noun: 'species',
      describeRecord: ({ scientificName, id }) => `${scientificName} (${id})`,
      fileRecords,
      storedRecords: await db.selectFrom('taxa').selectAll().execute(),
      isRemovable: ({ id }) => !idsInUse.has(id),
    });
    await upsertRecords(db, 'taxa', 'id', recordsToSave);
    await db.deleteFrom('taxa').where('id', '=', toAnyOf(idsToRemove)).execute();
  },
};
