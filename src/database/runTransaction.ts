import type { SqlDatabase } from '../services/SqlDatabase';

/**
 * expo-sqlite's own helpers are not used: one opens a second connection without
 * foreign keys, and both hide a disk-full error behind a failed ROLLBACK.
 */
export async function runTransaction<Result>(
  database: SqlDatabase,
  task: () => Promise<Result>,
): Promise<Result> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (await database.isInTransactionAsync()) {
      await database.execAsync('ROLLBACK');
    }
    throw error;
  }
}
