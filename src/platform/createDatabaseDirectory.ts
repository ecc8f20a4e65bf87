import { exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDirectory } from '../services/SqlDatabase';
import { deleteIfExists } from './deleteIfExists';

/** The database file, then the files that SQLite keeps beside it. */
const FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

/** `directoryPath` is a plain path, not a URI, so that `ATTACH` accepts it. */
export function createDatabaseDirectory(
  directoryPath: string,
): DatabaseDirectory {
  async function deleteDatabase(fileName: string): Promise<void> {
    for (const suffix of FILE_SUFFIXES) {
      await deleteIfExists(`${directoryPath}/${fileName}${suffix}`);
    }
  }

  return {
    async open(fileName) {
      // iOS can reset this attribute. Android's exclusion is in its manifest.
      await mkdir(directoryPath, { NSURLIsExcludedFromBackupKey: true });
      return openDatabaseAsync(
        fileName,
        { useNewConnection: true },
        directoryPath,
      );
    },
    exists: fileName => exists(`${directoryPath}/${fileName}`),
    delete: deleteDatabase,
    async rename(fileName, newFileName) {
      // On iOS, a move fails when its destination exists.
      await deleteDatabase(newFileName);
      for (const suffix of FILE_SUFFIXES) {
        const path = `${directoryPath}/${fileName}${suffix}`;
        if (await exists(path)) {
          await moveFile(path, `${directoryPath}/${newFileName}${suffix}`);
        }
      }
    },
  };
}
