import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { importFile } from '../../backend/agency/import/importFile';
import { getToday, type DataContext } from '../../backend/context';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { generateStockings } from './generateStockings';
import { renderDateTokens } from './renderDateTokens';
import { listIndependentFiles, type SampleFile } from './sampleFiles';

/** A publication records its file's name, and this prefix marks the sample's own. */
const SAMPLE_SOURCE_PREFIX = 'pinewater-sample.';

/** Makes the stocking report replace the years that it no longer covers, too. */
const ALL_DATES = { from: '2000-01-01', to: '2999-12-31' };

async function renderFile({ kind, fileName }: SampleFile, today: CalendarDate): Promise<string> {
  if (kind === 'stocking') return stringify(generateStockings(today), { header: true });
  const template = await readFile(new URL(`files/${fileName}`, import.meta.url), 'utf8');
  return renderDateTokens(template, today);
}

async function importFiles(context: DataContext, files: SampleFile[]): Promise<void> {
  const today = getToday(context);
  const directory = await mkdtemp(join(tmpdir(), SAMPLE_SOURCE_PREFIX));
  try {
    for (const file of files) {
      const { kind, placeType, fileName } = file;
      const filePath = join(directory, SAMPLE_SOURCE_PREFIX + fileName);
      await writeFile(filePath, await renderFile(file, today));
      await importFile(context, {
        kind,
        placeType,
        filePath,
        mode: 'replace',
        dateSpan: ALL_DATES,
      });
    }
  } finally {
    await rm(directory, { recursive: true });
  }
}

/**
 * Publishes the sample as of today, except the parts that overlap what someone else has published.
 * Returns false, and changes nothing, when the database holds only such other data.
 */
export async function importSampleFiles(context: DataContext): Promise<boolean> {
  const publications = await context.db
    .selectFrom('publications')
    .select(['kind', 'source'])
    .distinct()
    .execute();
  const otherPublications = publications.filter(
    ({ source }) => !source.startsWith(SAMPLE_SOURCE_PREFIX),
  );
  const hasSample = otherPublications.length < publications.length;
  if (otherPublications.length > 0 && !hasSample) return false;

  await importFiles(context, listIndependentFiles(otherPublications.map(({ kind }) => kind)));
  return true;
}
