import {
  TABLE_NAMES,
  type HouseholdTables,
  type TableName,
} from '../domain/household/household';
import type { ProgressListener } from '../services/progress';

export const BACKUP_SCHEMA_VERSION = 1;

/** What a backup holds. Every other setting belongs to the device. */
export interface BackupContent {
  readonly baseCurrency: string;
  readonly tables: HouseholdTables;
}

type RowLists = Readonly<Record<TableName, readonly unknown[]>>;

export function countRows(tables: RowLists): number {
  return TABLE_NAMES.reduce((count, name) => count + tables[name].length, 0);
}

/** Returns a function to call with the number of rows just processed. */
export function createRowCounter(
  tables: RowLists,
  onProgress: ProgressListener,
): (rowCount: number) => void {
  const totalCount = countRows(tables);
  let processedCount = 0;
  return rowCount => {
    processedCount += rowCount;
    onProgress(processedCount / totalCount);
  };
}
