export const MAIN_DATABASE_FILE_NAME = 'kinworth.db';
/** Holds a backup's rows while a restore runs. */
export const STAGING_DATABASE_FILE_NAME = 'kinworth-staging.db';
/** Holds the data that recent restores replaced. */
export const UNDO_DATABASE_FILE_NAME = 'kinworth-undo.db';
/** A main database that could not be opened, after a restore replaced it. */
export const UNREADABLE_DATABASE_FILE_NAME = 'kinworth-unreadable.db';

/** Every other database file that the app can create. Erase deletes them all. */
export const AUXILIARY_DATABASE_FILE_NAMES: readonly string[] = [
  STAGING_DATABASE_FILE_NAME,
  UNDO_DATABASE_FILE_NAME,
  UNREADABLE_DATABASE_FILE_NAME,
];
