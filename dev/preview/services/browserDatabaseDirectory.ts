import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import type { DatabaseDirectory } from '../../../src/services/SqlDatabase';

function openFile(fileName: string) {
  return openDatabaseAsync(fileName, { useNewConnection: true });
}

/** expo-sqlite's web build, which keeps its files in the browser's storage. */
export const browserDatabaseDirectory: DatabaseDirectory = {
  open: openFile,
  delete: fileName => deleteDatabaseAsync(fileName),

  // The web build cannot look a file up, and opening one creates it empty.
  async exists(fileName) {
    const database = await openFile(fileName);
    const row = await database.getFirstAsync<{ page_count: number }>(
      'PRAGMA page_count',
    );
    await database.closeAsync();
    const isEmpty = row?.page_count === 0;
    if (isEmpty) {
      await deleteDatabaseAsync(fileName);
    }
    return !isEmpty;
  },

  // The web build cannot rename a file.
  async rename(fileName, newFileName) {
    const sourceDatabase = await openFile(fileName);
    const destDatabase = await openFile(newFileName);
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
    await deleteDatabaseAsync(fileName);
  },
};
