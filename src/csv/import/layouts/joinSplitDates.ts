import { forEachInSlices } from '../../../services/forEachInSlices';
import { isDateLike, isYear, parseMonthCell } from '../cells/dateCells';
import { toKeywordText } from '../names';
import type { TableRow } from '../readTable';

// Some sheets keep the year in a cell of its own. Read as it is, each year
// would be one date, December 31.

const YEAR_HEADING = /^(year|jahr|annee|ano|anno|jaar)$/;
const MONTH_HEADING = /^(month|monat|mois|mes|mese|maand)$/;
const DAY_HEADING = /^(day|tag|jour|dia|giorno|dag)$/;

type RowConverter = (row: TableRow) => TableRow;

function findHeadingIndex({ cells }: TableRow, heading: RegExp): number {
  return cells.findIndex(cell => heading.test(toKeywordText(cell)));
}

/** Joins Year, Month and Day columns. An empty year repeats the one above. */
function createColumnJoiner(header: TableRow): RowConverter {
  const yearIndex = findHeadingIndex(header, YEAR_HEADING);
  const monthIndex = findHeadingIndex(header, MONTH_HEADING);
  const dayIndex = findHeadingIndex(header, DAY_HEADING);
  let year: string | undefined;
  return row => {
    const cells = [...row.cells];
    const [yearCell = '', month, day] = [yearIndex, monthIndex, dayIndex].map(
      index => cells[index],
    );
    year = isYear(yearCell) ? yearCell : year;
    const date = [year, month, day].filter(Boolean).join('-');
    if (!isDateLike(date)) {
      return row;
    }
    cells[monthIndex] = date;
    return {
      line: row.line,
      cells: cells.map((cell, index) =>
        index === yearIndex || index === dayIndex ? '' : cell,
      ),
    };
  };
}

function isMonthRow({ cells }: TableRow): boolean {
  return (
    cells.every(cell => !/\d/.test(cell) || isYear(cell)) &&
    cells.filter(parseMonthCell).length >= 2
  );
}

/** Gives each month in a row the nearest year to its left, there or above. */
function createRowJoiner(): RowConverter {
  let previousRow: TableRow | undefined;
  return row => {
    const cellsAbove = previousRow?.cells ?? [];
    previousRow = row;
    if (!isMonthRow(row)) {
      return row;
    }
    let year: string | undefined;
    let previousMonth: number | undefined;
    const cells = row.cells.map((cell, index) => {
      const month = parseMonthCell(cell);
      // The year of a January after a December has to be stated.
      const isNewYear = month === 1 && previousMonth === 12;
      previousMonth = month ?? previousMonth;
      year =
        [cell, cellsAbove[index] ?? ''].find(isYear) ??
        (isNewYear ? undefined : year);
      if (isYear(cell)) {
        return '';
      }
      return year && month ? `${cell} ${year}` : cell;
    });
    return { line: row.line, cells };
  };
}

function createJoiner(sample: readonly TableRow[]): RowConverter | undefined {
  const header = sample.find(row =>
    [YEAR_HEADING, MONTH_HEADING].every(
      heading => findHeadingIndex(row, heading) !== -1,
    ),
  );
  if (header) {
    return createColumnJoiner(header);
  }
  return sample.some(isMonthRow) ? createRowJoiner() : undefined;
}

/** Returns `rows` with each year moved into the cells of its months. */
export async function joinSplitDates(
  rows: readonly TableRow[],
  sample: readonly TableRow[],
): Promise<readonly TableRow[]> {
  const joinRow = createJoiner(sample);
  if (!joinRow) {
    return rows;
  }
  const joinedRows: TableRow[] = [];
  await forEachInSlices(rows, row => joinedRows.push(joinRow(row)));
  return joinedRows;
}
