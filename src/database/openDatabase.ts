import type { DatabaseDirectory, SqlDatabase } from '../services/SqlDatabase';
import { migrateDatabase } from './migrations/migrateDatabase';

// The default 2 MB page cache spills the id indexes to the file throughout a
// large restore or import. 64 MB is a ceiling, allocated only as needed.
// Larger pages mean fewer file operations; the size applies only to a new file.
const CONNECTION_PRAGMAS = `
  PRAGMA page_size = 32768;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA cache_size = -65536;
`;

/** Opens a database at the current schema version, or rejects and closes it. */
export async function openDatabase(
  directory: DatabaseDirectory,
  fileName: string,
): Promise<SqlDatabase> {
  const database = await directory.open(fileName);
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
