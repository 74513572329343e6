import { sql, type Insertable } from 'kysely';
import type { Database } from '../../db/database';
import type { Tables } from '../../db/tables';
import { splitIntoChunks } from './collections';

const ROWS_PER_STATEMENT = 5000;

function toSnakeCase(key: string): string {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** For `where(column, '=', toAnyOf(values))`, which unlike `in` takes none or many thousands. */
export function toAnyOf<Value>(values: Value[]) {
  return sql<Value>`any(${values})`;
}

/** Inserts `records`, which all have the same keys, or updates the rows that share `keyColumn`. */
export async function upsertRecords<TableName extends keyof Tables>(
  db: Database,
  tableName: TableName,
  keyColumn: keyof Tables[TableName] & string,
  records: Insertable<Tables[TableName]>[],
): Promise<void> {
  const table = sql.table(tableName);
  const columns = Object.keys(records[0] ?? {}).map(key => sql.ref(key));
  const assignments = columns.map(column => sql`${column} = excluded.${column}`);

  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    const rows = chunk.map(record =>
      Object.fromEntries(Object.entries(record).map(([key, value]) => [toSnakeCase(key), value])),
    );
    await sql`
      insert into ${table} (${sql.join(columns)})
      select ${sql.join(columns)} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
      on conflict (${sql.ref(keyColumn)}) do update set ${sql.join(assignments)}
    `.execute(db);
  }
}
