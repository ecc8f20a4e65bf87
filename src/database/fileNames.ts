export const MAIN_DATABASE_FILE_NAME = 'kinworth.db';
/** Holds a backup's rows while a restore runs. */
export const STAGING_DATABASE_FILE_NAME = 'kinworth-staging.db';
/** Holds the data that recent restores replaced. */
export const UNDO_DATABASE_FILE_NAME = 'kinworth-undo.db';

/** A main database that could not be opened, after a restore replaced it. */
export function getUnreadableFileName(index: number): string {
  return `kinworth-unreadable-${index + 1}.db`;
}
