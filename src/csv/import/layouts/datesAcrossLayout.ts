import { isDateLike } from '../cells/dateCells';
import { isBlankNumberCell, isNumberCell } from '../cells/numberCells';
import type { TableRow } from '../readTable';
import { findFieldIndexes, getColumnName } from './headings';
import { createKeyNumberer, hasExtraCells, type Layout } from './layout';
import { createLoanSectionReader } from './loanSections';
import {
  createFieldReader,
  readHolding,
  readHoldingKey,
  readHoldingName,
} from './readHolding';
import type { NumberColumn, Source, SourceHolding } from './source';

interface DatesAcrossTable {
  readonly header: TableRow;
  readonly isDate: (cell: string) => boolean;
  /** The columns that hold text, from left to right. */
  readonly labelIndexes: readonly number[];
}

/** Here a holding's row is what shares a number format. */
interface HoldingRow extends NumberColumn {
  readonly holding: SourceHolding;
}

/** Reads one row per holding and one column per date. */
export function createDatesAcrossLayout(table: DatesAcrossTable): Layout {
  const { isDate, labelIndexes } = table;
  const indexes = findFieldIndexes(table.header.cells);
  const knownIndexes = new Set(Object.values(indexes));
  const firstDateIndex = table.header.cells.findIndex(isDate);
  const unknownIndexes = labelIndexes.filter(index => !knownIndexes.has(index));
  if (indexes.holding === undefined && indexes.account === undefined) {
    // Without headings, the last label before the dates names the holding, and
    // the one before it the account.
    const leading = unknownIndexes.filter(index => index < firstDateIndex);
    indexes.holding = leading.at(-1) ?? unknownIndexes[0] ?? indexes.type;
    indexes.account = leading.at(-2);
  }
  const readIndexes = new Set(labelIndexes);
  for (const index of unknownIndexes) {
    if (index !== indexes.holding && index !== indexes.account) {
      readIndexes.delete(index);
    }
  }

  const rowsByKey = new Map<string, HoldingRow>();
  let header = table.header;
  let dateFlags = header.cells.map(isDate);
  let numberKey = createKeyNumberer();
  const categoryIndex = indexes.type ?? indexes.account;
  let loanSections = createLoanSectionReader(categoryIndex);

  /** A sheet with a block per year repeats its header, with new dates. */
  function isRepeatedHeader({ cells }: TableRow): boolean {
    const dateCells = cells.filter((cell, index) => dateFlags[index] && cell);
    return dateCells.length > 0 && dateCells.every(isDateLike);
  }

  function getHoldingRow(row: TableRow): HoldingRow | undefined {
    const readField = createFieldReader(row, indexes);
    const name = readHoldingName(readField);
    if (name === undefined) {
      return undefined;
    }
    const key = numberKey(readHoldingKey(readField));
    const holding = readHolding(readField, indexes, {
      key,
      line: row.line,
      name,
    });
    const type = loanSections.readValueRow(row, name)
      ? 'loan'
      : holding.account.type;
    const holdingRow = rowsByKey.get(key) ?? {
      name,
      isMoney: true,
      holding: { ...holding, account: { ...holding.account, type } },
    };
    rowsByKey.set(key, holdingRow);
    return holdingRow;
  }

  function readRow(row: TableRow, source: Source): void {
    const { line, cells } = row;
    if (isRepeatedHeader(row)) {
      header = row;
      dateFlags = cells.map(isDate);
      numberKey = createKeyNumberer();
      loanSections = createLoanSectionReader(categoryIndex);
      return;
    }
    const isValueCell = (cell: string, index: number) =>
      dateFlags[index] && (/[\d#]/.test(cell) || isNumberCell(cell));
    if (!cells.some(isValueCell)) {
      // A row without values heads a section, or is a holding without values.
      loanSections.readHeadingRow(row);
      return;
    }
    const column = getHoldingRow(row);
    if (!column || hasExtraCells(row, header)) {
      source.problems.push({
        line,
        code: column ? 'extraCells' : 'missingName',
      });
      return;
    }
    cells.forEach((text, index) => {
      if (readIndexes.has(index) || isBlankNumberCell(text)) {
        return;
      }
      if (dateFlags[index]) {
        source.records.push({
          type: 'valuation',
          holding: column.holding,
          line,
          dateText: header.cells[index] ?? '',
          dateLine: header.line,
          value: { text, column },
        });
      } else {
        source.skippedColumns.add(getColumnName(header.cells, index));
      }
    });
  }

  return { header, listsAllCashFlows: false, readRow };
}
