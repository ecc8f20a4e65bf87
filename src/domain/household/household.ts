import type {
  Account,
  CashFlow,
  Holding,
  Person,
  SavedView,
  Valuation,
} from './entities';

/** The row type of each of the six tables. */
export interface RowByTable {
  people: Person;
  accounts: Account;
  holdings: Holding;
  valuations: Valuation;
  cashFlows: CashFlow;
  views: SavedView;
}

export type TableName = keyof RowByTable;

/** Flat rows, as in the database and in a backup file. */
export type HouseholdTables = {
  readonly [Name in TableName]: readonly RowByTable[Name][];
};

/** Each table comes after the tables that it references. */
export const TABLE_NAMES: readonly TableName[] = [
  'people',
  'accounts',
  'holdings',
  'valuations',
  'cashFlows',
  'views',
];

/** The records of one holding, oldest first. */
export interface HoldingHistory {
  readonly valuations: readonly Valuation[];
  readonly cashFlows: readonly CashFlow[];
}

/**
 * The sorted, immutable form that calculations read. An edit keeps the identity
 * of every list and history that it does not change, so both are cache keys.
 */
export interface Household {
  readonly people: readonly Person[];
  readonly accounts: readonly Account[];
  readonly holdings: readonly Holding[];
  readonly views: readonly SavedView[];
  /** Keyed by holding id. Read it through `getHistory`. */
  readonly histories: Readonly<Record<string, HoldingHistory>>;
}

export const EMPTY_HOUSEHOLD: Household = {
  people: [],
  accounts: [],
  holdings: [],
  views: [],
  histories: {},
};

const EMPTY_HISTORY: HoldingHistory = { valuations: [], cashFlows: [] };

export function getHistory(
  household: Household,
  holdingId: string,
): HoldingHistory {
  return household.histories[holdingId] ?? EMPTY_HISTORY;
}

export function findById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string | null | undefined,
): Row | undefined {
  return rows.find(row => row.id === id);
}

export function getById<Row extends { id: string }>(
  rows: readonly Row[],
  id: string,
): Row {
  const row = findById(rows, id);
  if (!row) {
    throw new Error(`getById: no row has id "${id}"`);
  }
  return row;
}

/** Owner fields, chips and person filters appear only when this is true. */
export function hasMultiplePeople(people: readonly Person[]): boolean {
  return people.length >= 2;
}

export function toHouseholdTables(household: Household): HouseholdTables {
  const { people, accounts, holdings, views } = household;
  const histories = holdings.map(({ id }) => getHistory(household, id));
  return {
    people,
    accounts,
    holdings,
    valuations: histories.flatMap(history => history.valuations),
    cashFlows: histories.flatMap(history => history.cashFlows),
    views,
  };
}
