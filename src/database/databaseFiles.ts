import type { DatabaseDirectory } from '../services/SqlDatabase';
import {
  getUnreadableFileName,
  MAIN_DATABASE_FILE_NAME,
  STAGING_DATABASE_FILE_NAME,
  UNDO_DATABASE_FILE_NAME,
} from './fileNames';

/** The files are numbered without gaps, so this is also the next free index. */
export async function countUnreadableFiles(
  directory: DatabaseDirectory,
): Promise<number> {
  let fileCount = 0;
  while (await directory.exists(getUnreadableFileName(fileCount))) {
    fileCount += 1;
  }
  return fileCount;
}

/** Deletes every database that the app can create, the main one last. */
export async function deleteAllDatabases(
  directory: DatabaseDirectory,
): Promise<void> {
  // Descending, so that a failure leaves no gap in the numbering.
  const fileCount = await countUnreadableFiles(directory);
  for (let index = fileCount - 1; index >= 0; index--) {
    await directory.delete(getUnreadableFileName(index));
  }
  await directory.delete(STAGING_DATABASE_FILE_NAME);
  await directory.delete(UNDO_DATABASE_FILE_NAME);
  await directory.delete(MAIN_DATABASE_FILE_NAME);
}
