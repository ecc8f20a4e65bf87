import type { DatabaseDirectory, SqlDatabase } from '../services/SqlDatabase';
import { UNDO_DATABASE_FILE_NAME } from './fileNames';
import { runTransaction } from './runTransaction';

// An undo copy is the plaintext of a backup, identified by the timestamp of the
// restore that replaced it. The callers use the main database's queue, so that
// the file has one connection at a time.

const SET_UP_SQL = `
PRAGMA page_size = 32768;
PRAGMA secure_delete = ON;
CREATE TABLE IF NOT EXISTS undoChunks (
  replacedAt TEXT NOT NULL,
  chunkIndex INTEGER NOT NULL,
  text TEXT NOT NULL,
  PRIMARY KEY (replacedAt, chunkIndex)
) STRICT`;

async function runOnUndoDatabase<Result>(
  directory: DatabaseDirectory,
  task: (database: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  const database = await directory.open(UNDO_DATABASE_FILE_NAME);
  try {
    await database.execAsync(SET_UP_SQL);
    return await task(database);
  } finally {
    await database.closeAsync();
  }
}

export function writeUndoCopy(
  directory: DatabaseDirectory,
  replacedAt: string,
  chunks: readonly string[],
): Promise<void> {
  return runOnUndoDatabase(directory, database =>
    runTransaction(database, async () => {
      for (const [chunkIndex, text] of chunks.entries()) {
        await database.runAsync('INSERT INTO undoChunks VALUES (?, ?, ?)', [
          replacedAt,
          chunkIndex,
          text,
        ]);
      }
    }),
  );
}

/** Returns an empty string when the copy does not exist. */
export function readUndoCopy(
  directory: DatabaseDirectory,
  replacedAt: string,
): Promise<string> {
  return runOnUndoDatabase(directory, async database => {
    const chunks: string[] = [];
    while (true) {
      const [row] = await database.getAllAsync<{ text: string }>(
        'SELECT text FROM undoChunks WHERE replacedAt = ? AND chunkIndex = ?',
        [replacedAt, chunks.length],
      );
      if (!row) {
        return chunks.join('');
      }
      chunks.push(row.text);
    }
  });
}

export function deleteUndoCopy(
  directory: DatabaseDirectory,
  replacedAt: string,
): Promise<void> {
  return runOnUndoDatabase(directory, async database => {
    await database.runAsync('DELETE FROM undoChunks WHERE replacedAt = ?', [
      replacedAt,
    ]);
  });
}

/**
 * Deletes the copies older than `cutoffTimestamp`, and returns the timestamps
 * of the others, newest first.
 */
export async function pruneUndoCopies(
  directory: DatabaseDirectory,
  cutoffTimestamp: string,
): Promise<string[]> {
  if (!(await directory.exists(UNDO_DATABASE_FILE_NAME))) {
    return [];
  }
  const rows = await runOnUndoDatabase(directory, async database => {
    await database.runAsync('DELETE FROM undoChunks WHERE replacedAt < ?', [
      cutoffTimestamp,
    ]);
    return database.getAllAsync<{ replacedAt: string }>(
      'SELECT DISTINCT replacedAt FROM undoChunks ORDER BY replacedAt DESC',
      [],
    );
  });
  if (rows.length === 0) {
    await directory.delete(UNDO_DATABASE_FILE_NAME);
  }
  return rows.map(row => row.replacedAt);
}
