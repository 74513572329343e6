import { basename } from 'node:path';
import { getToday, type DataContext } from '../../context';
import { logPublication, runPublication } from '../../modules/publications/service';
import { AgencyError } from '../AgencyError';
import { describeChangeCounts } from './describeSummary';
import { importers } from './importers';
import type { ImportOptions, ImportSummary } from './ImportJob';
import { readTable, type Table } from './table/readTable';

/** An import that stopped after the file was read. `summary` says what the file holds. */
export class ImportError extends AgencyError {
  constructor(
    cause: AgencyError,
    readonly summary: ImportSummary,
  ) {
    super(cause.message, cause.details);
  }
}

function createSummary({ headers, columnIndexes, records }: Table<string>): ImportSummary {
  const usedIndexes = new Set(columnIndexes.values());
  return {
    rowCount: records.length,
    usedHeaders: headers.filter((_, index) => usedIndexes.has(index)),
    ignoredHeaders: headers.filter((header, index) => header && !usedIndexes.has(index)),
    skippedRows: new Map(),
    notes: [],
    changes: [],
    unchangedCount: 0,
  };
}

/** Publishes all of the file or none of it. */
export async function importFile(
  context: DataContext,
  options: ImportOptions,
): Promise<ImportSummary> {
  const importer = importers[options.kind];
  const table = await readTable(importer.getColumns?.(options) ?? importer.columns, options);
  const summary = createSummary(table);
  const dateOptions = { today: getToday(context), dateOrder: options.dateOrder };

  try {
    await runPublication(context, options, async transactionContext => {
      await importer.importTable({ ...transactionContext, options, dateOptions, table, summary });
      if (summary.changes.length === 0) return;
      await logPublication(transactionContext, {
        kind: options.kind,
        source: basename(options.filePath),
        summary: describeChangeCounts(summary.changes),
      });
    });
  } catch (error) {
    throw error instanceof AgencyError ? new ImportError(error, summary) : error;
  }
  return summary;
}
