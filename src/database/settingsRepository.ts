import type { Settings } from '../domain/household/settings';
import type { SqlDatabase } from '../services/SqlDatabase';
import { buildJsonObjectSql, SETTINGS_COLUMNS } from './columns';
import { queryFirstRow } from './queryFirstRow';

export async function readSettings(database: SqlDatabase): Promise<Settings> {
  const { json } = await queryFirstRow<{ json: string }>(
    database,
    `SELECT ${buildJsonObjectSql(SETTINGS_COLUMNS)} AS json FROM settings`,
  );
  return JSON.parse(json);
}

export async function writeSettings(
  database: SqlDatabase,
  settings: Settings,
): Promise<void> {
  const assignments = Object.keys(SETTINGS_COLUMNS).map(
    name => `${name} = ?1 ->> '${name}'`,
  );
  await database.runAsync(`UPDATE settings SET ${assignments.join(', ')}`, [
    JSON.stringify(settings),
  ]);
}
