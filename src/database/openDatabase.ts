import type { DatabaseDirectory, SqlDatabase } from '../services/SqlDatabase';
import { migrateDatabase } from './migrations/migrateDatabase';

/** Opens a database at the current schema version, or rejects and closes it. */
export async function openDatabase(
  directory: DatabaseDirectory,
  fileName: string,
): Promise<SqlDatabase> {
  const database = await directory.open(fileName);
  try {
    await database.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
