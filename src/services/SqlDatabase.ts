export type SqlValue = string | number | null;

/** One SQLite connection. The method names are those of expo-sqlite. */
export interface SqlDatabase {
  /** The path that `ATTACH` accepts for this database's file. */
  readonly databasePath: string;
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
  closeAsync(): Promise<void>;
}

/** The database files, in a directory that the phone's own backups skip. */
export interface DatabaseDirectory {
  /** Opens a new connection, and creates the file when it is missing. */
  open(fileName: string): Promise<SqlDatabase>;
  exists(fileName: string): Promise<boolean>;
  /** Deletes a closed database and its journal. A missing file is no error. */
  delete(fileName: string): Promise<void>;
  /** Renames a closed database and its journal, replacing `newFileName`. */
  rename(fileName: string, newFileName: string): Promise<void>;
}
