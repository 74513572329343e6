import { isDeepStrictEqual } from 'node:util';
import { formatCount } from '../formatCount';
import type { ImportJob } from './ImportJob';

interface Comparison<Value> {
  noun: string;
  describeRecord(record: Value): string;
  fileRecords: Value[];
  storedRecords: Value[];
  /** Which of the stored records that the file lacks `--replace` withdraws. All, by default. */
  isRemovable?(record: Value): boolean;
  /** The stored record, such as last year's, from which a new one takes the absent columns. */
  findPredecessor?(record: Value): Value | undefined;
}

export function listChangedKeys<Value extends object>(stored: Value, updated: Value): string[] {
  const keys = Object.keys(updated) as (keyof Value & string)[];
  return keys.filter(key => !isDeepStrictEqual(stored[key], updated[key]));
}

/** A column that the file lacks leaves the stored value alone; an empty cell clears it. */
function keepAbsentColumns<Value extends object>(job: ImportJob, stored: Value, record: Value) {
  const { columns, columnIndexes } = job.table;
  const keptEntries = Object.entries(stored).filter(
    ([key]) => key in record && key in columns && !columnIndexes.has(key),
  );
  return { ...record, ...Object.fromEntries(keptEntries) };
}

export function noteKeptRecords({ summary }: ImportJob, recordCount: number, noun: string): void {
  if (recordCount === 0) return;
  summary.notes.push(`Kept ${formatCount(recordCount, noun)} that the file lacks (see --replace).`);
}

/** Compares by id, records each change in the summary, and returns what to write. */
export function compareRecords<Value extends { id: string | number }>(
  job: ImportJob,
  comparison: Comparison<Value>,
): { recordsToSave: Value[]; idsToRemove: Value['id'][] } {
  const { noun, describeRecord, fileRecords, storedRecords, isRemovable = () => true } = comparison;
  const unmatchedById = new Map(storedRecords.map(record => [record.id, record]));
  const recordsToSave: Value[] = [];

  for (const fileRecord of fileRecords) {
    const stored = unmatchedById.get(fileRecord.id);
    unmatchedById.delete(fileRecord.id);
    if (!stored) {
      job.summary.changes.push({ action: 'added', noun, description: describeRecord(fileRecord) });
      const predecessor = comparison.findPredecessor?.(fileRecord);
      recordsToSave.push(
        predecessor ? keepAbsentColumns(job, predecessor, fileRecord) : fileRecord,
      );
      continue;
    }
    const record = keepAbsentColumns(job, stored, fileRecord);
    const changedKeys = listChangedKeys(stored, record);
    if (changedKeys.length === 0) {
      job.summary.unchangedCount += 1;
      continue;
    }
    const description = `${describeRecord(record)}: ${changedKeys.join(', ')}`;
    job.summary.changes.push({ action: 'changed', noun, description });
    recordsToSave.push(record);
  }

  const missingRecords = [...unmatchedById.values()].filter(isRemovable);
  if (job.options.mode !== 'replace') {
    noteKeptRecords(job, missingRecords.length, noun);
    return { recordsToSave, idsToRemove: [] };
  }
  for (const record of missingRecords) {
    job.summary.changes.push({ action: 'removed', noun, description: describeRecord(record) });
  }
  return { recordsToSave, idsToRemove: missingRecords.map(({ id }) => id) };
}
