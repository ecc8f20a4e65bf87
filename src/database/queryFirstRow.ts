import type { SqlDatabase, SqlValue } from '../services/SqlDatabase';

export async function queryFirstRow<Row>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const [row] = await database.getAllAsync<Row>(sql, parameters);
  if (!row) {
    throw new Error(`queryFirstRow: expected a row from "${sql}"`);
  }
  return row;
}
