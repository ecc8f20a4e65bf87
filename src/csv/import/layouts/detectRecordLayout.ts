import { isDateLike, isSerialNumber, isYear } from '../cells/dateCells';
import { isBlankNumberCell, isNumberCell } from '../cells/numberCells';
import type { TableRow } from '../readTable';
import { findFieldIndexes, type FieldIndexes } from './headings';
import type { Layout } from './layout';
import { createRecordLayout, isRecordTypeCell } from './recordLayout';

const ACCOUNT_NUMBER = /^\d{8,}$/;

function listCells(rows: readonly TableRow[], index: number | undefined) {
  return index === undefined
    ? []
    : rows.map(row => row.cells[index] ?? '').filter(cell => cell !== '');
}

function isAmount(cell: string): boolean {
  return isNumberCell(cell) && !ACCOUNT_NUMBER.test(cell);
}

/** Tells a column of names from a column of values that is headed "Fund". */
function isNameColumn(rows: readonly TableRow[], index: number | undefined) {
  const cells = listCells(rows, index);
  const names = cells.filter(
    cell => !isAmount(cell) && !isBlankNumberCell(cell),
  );
  return names.length > cells.length / 2;
}

function isDateCell(cell: string): boolean {
  return isDateLike(cell) || isYear(cell) || isSerialNumber(cell);
}

/** Settles the columns whose meaning depends on their cells or neighbors. */
function resolveIndexes(
  header: TableRow,
  rows: readonly TableRow[],
): FieldIndexes {
  const indexes = findFieldIndexes(header.cells);
  indexes.date ??= header.cells.findIndex((_, index) =>
    listCells(rows, index).some(isDateLike),
  );
  if (listCells(rows, indexes.type).some(isRecordTypeCell)) {
    indexes.recordType ??= indexes.type;
    delete indexes.type;
  }
  // Beside a value or a price, "Amount" can be units, a cost or a payment.
  const hasValueColumn = (indexes.value ?? indexes.price) !== undefined;
  if (indexes.recordType === undefined && hasValueColumn) {
    delete indexes.amount;
  }
  return indexes;
}

function detectWithHeader(
  header: TableRow,
  rows: readonly TableRow[],
  defaultName: string,
): Layout | undefined {
  const { value, amount, units, price } = findFieldIndexes(header.cells);
  if ((value ?? amount ?? units ?? price) === undefined) {
    return undefined;
  }
  const indexes = resolveIndexes(header, rows);
  const dates = listCells(rows, indexes.date).filter(isDateCell);
  if (dates.length === 0 || header.cells.some(isDateLike)) {
    return undefined;
  }
  const nameIndexes = [indexes.holding, indexes.account, indexes.symbol];
  if (
    indexes.holdingId !== undefined ||
    nameIndexes.some(index => isNameColumn(rows, index))
  ) {
    return createRecordLayout(header, indexes, undefined);
  }

  const knownIndexes = new Set(Object.values(indexes));
  const otherIndexes = [...header.cells.keys()].filter(
    index => !knownIndexes.has(index),
  );
  const hasOtherNumbers = [...nameIndexes, ...otherIndexes].some(index =>
    listCells(rows, index).some(isNumberCell),
  );
  const hasRepeatedDates = new Set(dates).size < dates.length;
  // Under an unknown heading, numbers among the text make it a value column.
  const holding = otherIndexes.find(
    index =>
      isNameColumn(rows, index) && !listCells(rows, index).some(isAmount),
  );
  if (hasRepeatedDates && holding !== undefined) {
    return createRecordLayout(header, { ...indexes, holding }, undefined);
  }
  // Otherwise a heading such as "Shares" or "Balance" names a holding.
  const isSingleHolding =
    (units !== undefined && price !== undefined) ||
    ((value ?? amount) !== undefined && !hasOtherNumbers);
  return isSingleHolding
    ? createRecordLayout(header, indexes, defaultName)
    : undefined;
}

/** Looks for a row that heads columns of dates, names and values. */
export function detectRecordLayout(
  sample: readonly TableRow[],
  defaultName: string,
): Layout | undefined {
  for (const [index, header] of sample.entries()) {
    const layout =
      !header.cells.some(isNumberCell) &&
      detectWithHeader(header, sample.slice(index + 1), defaultName);
    if (layout) {
      return layout;
    }
  }
  return undefined;
}
