import { isNumberCell } from '../cells/numberCells';
import type { TableRow } from '../readTable';
import type { Source } from './source';

/** A layout that a table was recognized as. */
export interface Layout {
  readonly header: TableRow;
  /** Is true when the file marks initial contributions, as an export does. */
  readonly listsAllCashFlows: boolean;
  /** Adds what a row below the header holds to `source`. */
  readRow(row: TableRow, source: Source): void;
}

/** An unquoted `1,000` in a comma-separated file shifts every later cell. */
export function hasExtraCells(row: TableRow, header: TableRow): boolean {
  return row.cells.slice(header.cells.length).some(isNumberCell);
}

/** Returns a function that numbers equal keys in order: `a#0`, `b#0`, `a#1`. */
export function createKeyNumberer(): (key: string) => string {
  const counts = new Map<string, number>();
  return key => {
    const count = counts.get(key) ?? 0;
    counts.set(key, count + 1);
    return `${key}#${count}`;
  };
}
