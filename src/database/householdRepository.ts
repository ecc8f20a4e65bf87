import type { ChangeSet } from '../domain/household/changeSet';
import {
  TABLE_NAMES,
  type HouseholdTables,
  type TableName,
} from '../domain/household/household';
import type { SqlDatabase } from '../services/SqlDatabase';
import {
  deleteRows,
  readRows,
  ROWS_PER_BATCH,
  upsertRows,
} from './rowRepository';

export async function readHouseholdTables(
  database: SqlDatabase,
): Promise<HouseholdTables> {
  return {
    people: await readRows(database, 'people'),
    accounts: await readRows(database, 'accounts'),
    holdings: await readRows(database, 'holdings'),
    valuations: await readRows(database, 'valuations'),
    cashFlows: await readRows(database, 'cashFlows'),
    views: await readRows(database, 'views'),
  };
}

interface WriteBatch {
  write: typeof upsertRows;
  tableName: TableName;
  rows: readonly { id: string }[];
}

function splitIntoBatches(
  write: WriteBatch['write'],
  tables: Partial<HouseholdTables>,
  tableNames: readonly TableName[],
): WriteBatch[] {
  return tableNames.flatMap(tableName => {
    const rows = tables[tableName] ?? [];
    return Array.from(
      { length: Math.ceil(rows.length / ROWS_PER_BATCH) },
      (_, index) => ({
        write,
        tableName,
        rows: rows.slice(index * ROWS_PER_BATCH, (index + 1) * ROWS_PER_BATCH),
      }),
    );
  });
}

/** The caller opens the transaction. `onProgress` receives a fraction of 1. */
export async function writeChangeSet(
  database: SqlDatabase,
  { saved = {}, deleted = {} }: ChangeSet,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const canExchangeDates = (saved.valuations?.length ?? 0) > 1;
  const batches = [
    ...splitIntoBatches(deleteRows, deleted, [
      'valuations',
      'cashFlows',
      'views',
    ]),
    // A saved valuation can take the date that another saved one leaves, and
    // SQLite checks UNIQUE (holdingId, date) after each row.
    ...splitIntoBatches(
      deleteRows,
      saved,
      canExchangeDates ? ['valuations'] : [],
    ),
    ...splitIntoBatches(upsertRows, saved, TABLE_NAMES),
    // Referenced rows go last, after the saved rows have stopped using them.
    ...splitIntoBatches(deleteRows, deleted, [
      'holdings',
      'accounts',
      'people',
    ]),
  ];
  for (const [index, { write, tableName, rows }] of batches.entries()) {
    await write(database, tableName, rows);
    onProgress?.((index + 1) / batches.length);
  }
}
