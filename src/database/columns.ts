import type { RowByTable, TableName } from '../domain/household/household';
import type { Settings } from '../domain/household/settings';

/** SQLite stores a boolean as 0 or 1, and a list as JSON text. */
type ColumnType = 'scalar' | 'boolean' | 'list';

type Columns<Row> = Record<keyof Row, ColumnType>;

export const TABLE_COLUMNS: { [Name in TableName]: Columns<RowByTable[Name]> } =
  {
    people: {
      id: 'scalar',
      name: 'scalar',
      color: 'scalar',
      createdAt: 'scalar',
    },
    accounts: {
      id: 'scalar',
      name: 'scalar',
      type: 'scalar',
      institution: 'scalar',
      note: 'scalar',
      sortOrder: 'scalar',
      createdAt: 'scalar',
      updatedAt: 'scalar',
    },
    holdings: {
      id: 'scalar',
      accountId: 'scalar',
      name: 'scalar',
      symbol: 'scalar',
      mode: 'scalar',
      ownerPersonId: 'scalar',
      archived: 'boolean',
      isCashBalance: 'boolean',
      createdAt: 'scalar',
    },
    valuations: {
      id: 'scalar',
      holdingId: 'scalar',
      date: 'scalar',
      units: 'scalar',
      price: 'scalar',
      value: 'scalar',
      createdAt: 'scalar',
    },
    cashFlows: {
      id: 'scalar',
      holdingId: 'scalar',
      date: 'scalar',
      amount: 'scalar',
      note: 'scalar',
      isInitialContribution: 'boolean',
    },
    views: {
      id: 'scalar',
      name: 'scalar',
      personIds: 'list',
      accountIds: 'list',
      accountTypes: 'list',
      includeJoint: 'boolean',
      targetAmount: 'scalar',
      targetDate: 'scalar',
      sortOrder: 'scalar',
    },
  };

export const SETTINGS_COLUMNS: Columns<Settings> = {
  baseCurrency: 'scalar',
  startedAt: 'scalar',
  appLock: 'boolean',
  backupEnabled: 'boolean',
  lastBackupAt: 'scalar',
  lastBackupBytes: 'scalar',
  driveFileId: 'scalar',
  kdfSalt: 'scalar',
  revision: 'scalar',
  backedUpRevision: 'scalar',
  destructiveRevision: 'scalar',
  unsentSince: 'scalar',
};

function buildJsonValueSql(name: string, type: ColumnType): string {
  switch (type) {
    case 'scalar':
      return name;
    case 'boolean':
      return `json(iif(${name}, 'true', 'false'))`;
    case 'list':
      return `json(${name})`;
  }
}

/** Returns the SQL expression for a row as a JSON object. */
export function buildJsonObjectSql(
  columns: Record<string, ColumnType>,
): string {
  const members = Object.entries(columns).map(
    ([name, type]) => `'${name}', ${buildJsonValueSql(name, type)}`,
  );
  return `json_object(${members.join(', ')})`;
}
