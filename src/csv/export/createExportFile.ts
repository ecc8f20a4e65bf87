import type { CalendarDate } from '../../domain/dates/calendarDate';
import { groupRows } from '../../domain/groupRows';
import type {
  Account,
  CashFlow,
  Holding,
  Person,
  Valuation,
} from '../../domain/household/entities';
import {
  findById,
  getById,
  getHistory,
  hasMultiplePeople,
  type Household,
} from '../../domain/household/household';
import { fromCents, toCents } from '../../domain/numbers/money';
import type { NumberSeparators } from '../../domain/numbers/parseNumber';
import type { SharedFile } from '../../services/FileExchange';
import { forEachInSlices } from '../../services/forEachInSlices';
import type { ProgressListener } from '../../services/progress';
import {
  EXPORT_COLUMNS,
  EXPORT_HEADINGS,
  type ExportColumn,
} from '../recordColumns';
import { escapeText } from '../textCells';
import {
  createCsvFile,
  getCsvDialect,
  serializeRows,
  type CsvDialect,
} from './csvDialect';

type ExportRow = Partial<Record<ExportColumn, string | null>>;

interface ExportOptions {
  readonly region: NumberSeparators;
  readonly baseCurrency: string;
  readonly today: CalendarDate;
  readonly onProgress?: ProgressListener;
}

const NUMBER_COLUMNS = new Set(['units', 'price', 'value', 'amount']);

function formatFlag(isSet: boolean): string {
  return isSet ? 'yes' : 'no';
}

function describeOwner(owner: Person | undefined): ExportRow {
  return { owner: owner?.name, ownerColor: owner?.color, ownerId: owner?.id };
}

function describeHolding(holding: Holding, account: Account): ExportRow {
  return {
    account: account.name,
    accountType: account.type,
    accountId: account.id,
    holding: holding.name,
    symbol: holding.symbol,
    mode: holding.mode,
    isCashBalance: formatFlag(holding.isCashBalance),
    archived: formatFlag(holding.archived),
    holdingId: holding.id,
  };
}

// Money always has two places, which tells an importer the decimal mark.

function describeValuation(valuation: Valuation): ExportRow {
  return {
    recordType: 'value',
    date: valuation.date,
    units: valuation.units,
    price: valuation.price,
    value: fromCents(toCents(valuation.value)),
    recordId: valuation.id,
  };
}

function describeCashFlow(cashFlow: CashFlow): ExportRow {
  const amount = toCents(cashFlow.amount);
  return {
    recordType: amount < 0n ? 'withdrawal' : 'contribution',
    date: cashFlow.date,
    amount: fromCents(amount),
    note: cashFlow.note,
    isInitialContribution: formatFlag(cashFlow.isInitialContribution),
    recordId: cashFlow.id,
  };
}

function listHoldingRows(
  household: Household,
  holding: Holding,
  currency: string,
): ExportRow[] {
  const account = getById(household.accounts, holding.accountId);
  const { valuations, cashFlows } = getHistory(household, holding.id);
  const repeatedCells = {
    ...describeHolding(holding, account),
    ...describeOwner(findById(household.people, holding.ownerPersonId)),
    currency,
  };
  // A long note on every row could push an export past the import size limit.
  const firstRowCells = {
    institution: account.institution,
    accountNote: account.note,
  };
  return [
    ...valuations.map(describeValuation),
    ...cashFlows.map(describeCashFlow),
  ].map((row, index) =>
    Object.assign(row, repeatedCells, index === 0 ? firstRowCells : null),
  );
}

/**
 * Without these rows, a household in which one of two people owns everything
 * would be imported as a single person, whose holdings are all joint.
 */
function listPersonRows({ people, holdings }: Household): ExportRow[] {
  const ownerIds = new Set(holdings.map(holding => holding.ownerPersonId));
  return people
    .filter(person => hasMultiplePeople(people) && !ownerIds.has(person.id))
    .map(person => ({ recordType: 'person', ...describeOwner(person) }));
}

function formatCells(row: ExportRow, dialect: CsvDialect): string[] {
  return EXPORT_COLUMNS.map(column => {
    const cell = row[column] ?? '';
    return NUMBER_COLUMNS.has(column)
      ? cell.replace('.', dialect.decimalMark)
      : escapeText(cell);
  });
}

export async function createExportFile(
  household: Household,
  { region, baseCurrency, today, onProgress }: ExportOptions,
): Promise<SharedFile> {
  const dialect = getCsvDialect(region);
  const serialize = (rows: ExportRow[]) =>
    serializeRows(
      rows.map(row => formatCells(row, dialect)),
      dialect,
    );
  const holdingsByAccount = groupRows(household.holdings, row => row.accountId);

  const parts = [serialize([EXPORT_HEADINGS])];
  await forEachInSlices(
    household.accounts.flatMap(({ id }) => holdingsByAccount.get(id) ?? []),
    holding =>
      parts.push(serialize(listHoldingRows(household, holding, baseCurrency))),
    onProgress,
  );
  parts.push(serialize(listPersonRows(household)));
  return createCsvFile(`kinworth-${today}.csv`, parts);
}
