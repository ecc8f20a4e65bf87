export const MAIN_DATABASE_FILE_NAME = 'kinworth.db';

/** Every other database file that the app can create. Erase deletes them all. */
export const AUXILIARY_DATABASE_FILE_NAMES: readonly string[] = [];
