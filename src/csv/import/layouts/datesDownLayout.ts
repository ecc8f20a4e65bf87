import { unescapeText } from '../../textCells';
import { isLoanHeading } from '../accountTypeNames';
import { isDateLike } from '../cells/dateCells';
import { isBlankNumberCell, isNumberCell } from '../cells/numberCells';
import { isDerivedName, isTotalName } from '../derivedNames';
import { toNameKey } from '../names';
import type { TableRow } from '../readTable';
import { findFieldIndexes, getColumnName, isDateHeading } from './headings';
import { createKeyNumberer, hasExtraCells, type Layout } from './layout';
import type {
  NumberColumn,
  Source,
  SourceAccount,
  SourceHolding,
} from './source';

interface DatesDownTable {
  readonly header: TableRow;
  /** The row above the header, which can name groups of columns. */
  readonly groupRow: TableRow | undefined;
  readonly dateIndex: number;
  /** The columns that hold at least one number. */
  readonly numberIndexes: ReadonlySet<number>;
}

interface HoldingColumn extends NumberColumn {
  readonly holding: SourceHolding;
}

/**
 * A group names an account only when it tells equal column names apart. A
 * merged cell is saved in its first column and is empty in the others.
 */
function listGroupAccounts(
  header: TableRow,
  groupRow: TableRow | undefined,
): SourceAccount[] {
  if (!groupRow?.cells.slice(1).some(cell => cell !== '')) {
    return [];
  }
  const names = header.cells.filter(cell => cell !== '').map(toNameKey);
  const hasEqualNames = new Set(names).size < names.length;
  let groupName = '';
  return header.cells.map((_, index) => {
    groupName = groupRow.cells[index] || groupName;
    return {
      name: (hasEqualNames && groupName) || undefined,
      type: isLoanHeading(groupName) ? 'loan' : undefined,
    };
  });
}

/** Tables side by side each repeat the date column, with their own dates. */
function findDateIndexes({ cells }: TableRow, dateIndex: number): Set<number> {
  const heading = cells[dateIndex] ?? '';
  const repeats = isDateHeading(heading)
    ? [...cells.keys()].filter(index => cells[index] === heading)
    : [];
  return new Set([dateIndex, ...repeats]);
}

/** Reads one row per date and one column per holding. */
export function createDatesDownLayout(table: DatesDownTable): Layout {
  const { dateIndex, numberIndexes } = table;
  const dateIndexes = findDateIndexes(table.header, dateIndex);
  const columnsByKey = new Map<string, HoldingColumn>();

  function readColumns(headerRow: TableRow, groupRow?: TableRow) {
    const numberKey = createKeyNumberer();
    const accounts = listGroupAccounts(headerRow, groupRow);
    const noteIndex = findFieldIndexes(headerRow.cells).note;
    return headerRow.cells.map((cell, index) => {
      if (cell === '' || index === noteIndex || !numberIndexes.has(index)) {
        return undefined;
      }
      const name = unescapeText(cell);
      const key = numberKey(toNameKey(name));
      const account = accounts[index] ?? {};
      const column = columnsByKey.get(key) ?? {
        name,
        isMoney: true,
        holding: {
          key,
          line: headerRow.line,
          columnIndex: index,
          name,
          account,
        },
      };
      columnsByKey.set(key, column);
      return column;
    });
  }

  let header = table.header;
  let columns = readColumns(header, table.groupRow);

  /** A sheet with a block per year repeats its header, with new holdings. */
  function isRepeatedHeader({ cells }: TableRow): boolean {
    const dateHeading = toNameKey(header.cells[dateIndex] ?? '');
    return (
      toNameKey(cells[dateIndex] ?? '') === dateHeading &&
      cells.some(cell => columnsByKey.has(`${toNameKey(cell)}#0`))
    );
  }

  function isDataRow({ cells }: TableRow): boolean {
    const dateText = cells[dateIndex] ?? '';
    if (isDateLike(dateText)) {
      return true;
    }
    return (
      cells.some((cell, index) => columns[index] && isNumberCell(cell)) &&
      !isDerivedName(dateText) &&
      !cells.some(isTotalName)
    );
  }

  function readRow(row: TableRow, source: Source): void {
    const { line, cells } = row;
    if (isRepeatedHeader(row)) {
      header = row;
      columns = readColumns(row);
      return;
    }
    if (!isDataRow(row)) {
      return;
    }
    if (hasExtraCells(row, header)) {
      source.problems.push({ line, code: 'extraCells' });
      return;
    }
    let dateText = cells[dateIndex] ?? '';
    cells.forEach((text, index) => {
      const column = columns[index];
      if (dateIndexes.has(index)) {
        dateText = text;
      } else if (isBlankNumberCell(text)) {
        return;
      } else if (column) {
        const { holding } = column;
        const value = { text, column };
        source.records.push({
          type: 'valuation',
          holding,
          line,
          dateText,
          value,
        });
      } else {
        source.skippedColumns.add(getColumnName(header.cells, index));
      }
    });
  }

  return { header, listsAllCashFlows: false, readRow };
}
