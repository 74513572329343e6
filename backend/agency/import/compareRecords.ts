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

/** Records the removals, or a note that `missingRecords` stay, and returns those to withdraw. */
export function selectRemovals<Value>(
  { options, summary }: ImportJob,
  missingRecords: Value[],
  { noun, describeRecord }: Pick<Comparison<Value>, 'noun' | 'describeRecord'>,
): Value[] {
  if (options.mode === 'replace') {
    for (const record of missingRecords) {
      summary.changes.push({ action: 'removed', noun, description: describeRecord(record) });
    }
    return missingRecords;
  }
  if (missingRecords.length > 0) {
    const countText = formatCount(missingRecords.length, noun);
    summary.notes.push(`Kept ${countText} that the file lacks (--replace would not).`);
  }
  return [];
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
      recordsToSave.push(fileRecord);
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
  const idsToRemove = selectRemovals(job, missingRecords, comparison).map(({ id }) => id);
  return { recordsToSave, idsToRemove };
}
