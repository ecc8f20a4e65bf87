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
