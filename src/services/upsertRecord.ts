/** Replaces the record with the same id, or adds `record` at the start. */
export function upsertRecord<T extends { id: string }>(records: T[] = [], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(current => (current.id === record.id ? record : current))
    : [record, ...records];
}
