import {
  TABLE_NAMES,
  type HouseholdTables,
} from '../domain/household/household';
import type { Settings } from '../domain/household/settings';
import type { ProgressListener } from '../services/progress';
import type { DatabaseDirectory, SqlDatabase } from '../services/SqlDatabase';
import { TABLE_COLUMNS } from './columns';
import { countUnreadableFiles } from './databaseFiles';
import {
  getUnreadableFileName,
  MAIN_DATABASE_FILE_NAME,
  STAGING_DATABASE_FILE_NAME,
} from './fileNames';
import { writeChangeSet } from './householdRepository';
import { openDatabase } from './openDatabase';
import { queryFirstRow } from './queryFirstRow';
import { runTransaction } from './runTransaction';
import { writeSettings } from './settingsRepository';

const COPY_STATEMENTS = [
  ...[...TABLE_NAMES].reverse().map(name => `DELETE FROM main.${name}`),
  ...TABLE_NAMES.map(name => {
    const columns = Object.keys(TABLE_COLUMNS[name]).join(', ');
    return `INSERT INTO main.${name} (${columns}) SELECT ${columns} FROM staging.${name}`;
  }),
];

export function deleteStagingDatabase(
  directory: DatabaseDirectory,
): Promise<void> {
  return directory.delete(STAGING_DATABASE_FILE_NAME);
}

async function assertIntegrity(database: SqlDatabase): Promise<void> {
  const { quick_check: result } = await queryFirstRow<{ quick_check: string }>(
    database,
    'PRAGMA quick_check',
  );
  if (result !== 'ok') {
    throw new Error(`assertIntegrity: expected "ok", received "${result}"`);
  }
}

/** Writes and checks a complete database, and returns its closed file's path. */
export async function buildStagingDatabase(
  directory: DatabaseDirectory,
  tables: HouseholdTables,
  settings: Settings,
  onProgress: ProgressListener,
): Promise<string> {
  await deleteStagingDatabase(directory);
  const database = await openDatabase(directory, STAGING_DATABASE_FILE_NAME);
  try {
    await runTransaction(database, async () => {
      await writeChangeSet(database, { saved: tables }, onProgress);
      await writeSettings(database, settings);
    });
    await assertIntegrity(database);
    return database.databasePath;
  } finally {
    await database.closeAsync();
  }
}

/** Replaces the six tables and the settings of `database` in one transaction. */
export async function copyFromStagingDatabase(
  database: SqlDatabase,
  stagingPath: string,
  settings: Settings,
  onProgress: ProgressListener,
): Promise<void> {
  await database.runAsync('ATTACH ? AS staging', [stagingPath]);
  try {
    // Two journaled files in one transaction would need a super-journal.
    await database.execAsync('PRAGMA staging.journal_mode = OFF');
    await runTransaction(database, async () => {
      for (const [index, sql] of COPY_STATEMENTS.entries()) {
        await database.execAsync(sql);
        onProgress((index + 1) / COPY_STATEMENTS.length);
      }
      await writeSettings(database, settings);
    });
  } finally {
    await database.execAsync('DETACH staging');
  }
}

/**
 * Sets the closed main file aside and moves the staging file to its name. Only
 * for a main database that cannot be opened, since two renames are not atomic.
 */
export async function promoteStagingDatabase(
  directory: DatabaseDirectory,
): Promise<void> {
  const unreadableFileName = getUnreadableFileName(
    await countUnreadableFiles(directory),
  );
  await directory.rename(MAIN_DATABASE_FILE_NAME, unreadableFileName);
  try {
    await directory.rename(STAGING_DATABASE_FILE_NAME, MAIN_DATABASE_FILE_NAME);
  } catch (error) {
    await directory.rename(unreadableFileName, MAIN_DATABASE_FILE_NAME);
    throw error;
  }
}
