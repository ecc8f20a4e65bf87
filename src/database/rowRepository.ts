import type { RowByTable, TableName } from '../domain/household/household';
import type { SqlDatabase } from '../services/SqlDatabase';
import { buildJsonObjectSql, TABLE_COLUMNS } from './columns';
import { queryFirstRow } from './queryFirstRow';

// Rows cross the native boundary as one JSON string per batch instead of one
// value per cell. A batch is small enough to convert between two frames.
export const ROWS_PER_BATCH = 2000;

export async function readRows<Name extends TableName>(
  database: SqlDatabase,
  tableName: Name,
): Promise<RowByTable[Name][]> {
  const sql = `
    SELECT json_group_array(${buildJsonObjectSql(TABLE_COLUMNS[tableName])}) AS json, max(rowid) AS lastRowId
    FROM (SELECT rowid, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_BATCH})`;
  const rows: RowByTable[Name][] = [];
  let afterRowId = 0;
  while (true) {
    const { json, lastRowId } = await queryFirstRow<{
      json: string;
      lastRowId: number;
    }>(database, sql, [afterRowId]);
    const batch: RowByTable[Name][] = JSON.parse(json);
    rows.push(...batch);
    if (batch.length < ROWS_PER_BATCH) {
      return rows;
    }
    afterRowId = lastRowId;
  }
}

/** Inserts `rows`, or updates those whose id exists. */
export async function upsertRows(
  database: SqlDatabase,
  tableName: TableName,
  rows: readonly { id: string }[],
): Promise<void> {
  const names = Object.keys(TABLE_COLUMNS[tableName]);
  const values = names.map(name => `item.value ->> '${name}'`);
  const assignments = names
    .filter(name => name !== 'id')
    .map(name => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite parses ON as the start of a join constraint.
  await database.runAsync(
    `INSERT INTO ${tableName} (${names.join(', ')})
     SELECT ${values.join(', ')} FROM json_each(?) AS item WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRows(
  database: SqlDatabase,
  tableName: TableName,
  rows: readonly { id: string }[],
): Promise<void> {
  await database.runAsync(
    `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(row => row.id))],
  );
}
