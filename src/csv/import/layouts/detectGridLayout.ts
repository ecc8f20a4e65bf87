import { forEachInSlices } from '../../../services/forEachInSlices';
import { isDateLike, isSerialNumber, isYear } from '../cells/dateCells';
import { isBlankNumberCell, isNumberCell } from '../cells/numberCells';
import { ImportFileError } from '../importProblems';
import type { TableRow } from '../readTable';
import { createDatesAcrossLayout } from './datesAcrossLayout';
import { createDatesDownLayout } from './datesDownLayout';
import { isDateHeading } from './headings';
import type { Layout } from './layout';

const MAX_SAMPLE_COLUMN_COUNT = 100;

/** A percentage is neither a value nor a name. */
const PERCENTAGE = /^[^a-z]*\d\s?%\)?$/i;

type CellKind = 'date' | 'number' | 'text' | 'blank';

/** A row or column of dates. `score` counts the numbers that it dates. */
interface DateAxis {
  readonly index: number;
  readonly score: number;
}

function classifyCell(cell: string): CellKind {
  if (
    PERCENTAGE.test(cell) ||
    isBlankNumberCell(cell.replace(/^[([]|[)\]]$/g, ''))
  ) {
    return 'blank';
  }
  if (isDateLike(cell)) {
    return 'date';
  }
  return isNumberCell(cell) ? 'number' : 'text';
}

function countKind(kinds: readonly CellKind[], kind: CellKind): number {
  return kinds.filter(other => other === kind).length;
}

function findBest<Item extends { score: number }>(items: readonly Item[]) {
  return items.reduce<Item | undefined>(
    (best, item) => (item.score > (best?.score ?? 0) ? item : best),
    undefined,
  );
}

function isNumericDate(cell: string): boolean {
  return isYear(cell) || isSerialNumber(cell);
}

/**
 * A year or a serial number is a date only where it cannot be an amount: below
 * a heading such as "Date", or in a first row of years.
 */
function markNumericDates(
  sample: readonly TableRow[],
  grid: readonly CellKind[][],
): CellKind[][] {
  const dateIndexes = new Set<number>();
  let hasSeenNumbers = false;
  return grid.map((kinds, rowIndex) => {
    const cells = sample[rowIndex]?.cells ?? [];
    const numbers = cells.filter((_, index) => kinds[index] === 'number');
    const isYearRow =
      !hasSeenNumbers && numbers.length >= 2 && numbers.every(isYear);
    hasSeenNumbers ||= numbers.length >= 2;
    return kinds.map((kind, index) => {
      const cell = cells[index] ?? '';
      if (kind === 'text' && isDateHeading(cell)) {
        dateIndexes.add(index);
      }
      const isDate = dateIndexes.has(index) || isYearRow;
      return isDate && isNumericDate(cell) ? 'date' : kind;
    });
  });
}

function findDateColumn(grid: readonly CellKind[][]): DateAxis | undefined {
  const scores = new Map<number, number>();
  for (const kinds of grid) {
    const numberCount = countKind(kinds, 'number');
    kinds.forEach((kind, index) => {
      if (kind === 'date') {
        scores.set(index, (scores.get(index) ?? 0) + numberCount);
      }
    });
  }
  return findBest(Array.from(scores, ([index, score]) => ({ index, score })));
}

function findDateRow(grid: readonly CellKind[][]): DateAxis | undefined {
  const candidates = grid.map((kinds, index) => {
    const numberCount = grid
      .slice(index + 1)
      .filter(row => kinds.includes('date') && row.includes('text'))
      .flatMap(row => row.filter((_, column) => kinds[column] === 'date'))
      .filter(kind => kind === 'number').length;
    // Several dates in a row outweigh a column of dates such as "Opened".
    const weight = countKind(kinds, 'date') > 1 ? 2 : 1;
    const isHeader = countKind(kinds, 'number') < countKind(kinds, 'date');
    return { index, score: isHeader ? numberCount * weight : 0 };
  });
  return findBest(candidates);
}

/** Returns the row above the data that names the most columns. */
function findHeaderIndex(
  sample: readonly TableRow[],
  grid: readonly CellKind[][],
  dateIndex: number,
): number | undefined {
  const dataIndex = grid.findIndex(
    kinds => kinds[dateIndex] === 'date' && kinds.includes('number'),
  );
  const candidates = grid.slice(0, dataIndex).map((kinds, index) => {
    const otherKinds = kinds.filter((_, column) => column !== dateIndex);
    const hasDateHeading = isDateHeading(sample[index]?.cells[dateIndex] ?? '');
    const score = countKind(otherKinds, 'text') + (hasDateHeading ? 0.5 : 0);
    return { index, score: kinds[dateIndex] === 'date' ? 0 : score };
  });
  return findBest(candidates.reverse())?.index;
}

async function findNumberIndexes(rows: readonly TableRow[], dateIndex: number) {
  const indexes = new Set<number>();
  await forEachInSlices(rows, ({ cells }) =>
    cells.forEach((cell, index) => {
      if (index !== dateIndex && !indexes.has(index) && isNumberCell(cell)) {
        indexes.add(index);
      }
    }),
  );
  return indexes;
}

async function detectInGrid(
  rows: readonly TableRow[],
  grid: readonly CellKind[][],
): Promise<Layout | undefined> {
  const dateColumn = findDateColumn(grid);
  const dateRow = findDateRow(grid);
  const acrossHeader = dateRow && rows[dateRow.index];
  if (acrossHeader && dateRow.score > (dateColumn?.score ?? 0)) {
    const [headerKinds = [], ...body] = grid.slice(dateRow.index);
    const hasYears = !acrossHeader.cells.some(isDateLike);
    return createDatesAcrossLayout({
      header: acrossHeader,
      isDate: hasYears ? isYear : isDateLike,
      labelIndexes: [...headerKinds.keys()].filter(
        index =>
          headerKinds[index] !== 'date' &&
          body.some(kinds => kinds[index] === 'text'),
      ),
    });
  }
  if (!dateColumn) {
    return undefined;
  }

  const dateIndex = dateColumn.index;
  const index = findHeaderIndex(rows, grid, dateIndex) ?? -1;
  const header = rows[index];
  if (!header) {
    throw new ImportFileError('noHeadings');
  }
  return createDatesDownLayout({
    header,
    groupRow: rows[index - 1],
    dateIndex,
    numberIndexes: await findNumberIndexes(rows.slice(index + 1), dateIndex),
  });
}

/** Looks for a column or a row of dates in `sample`, the first of `rows`. */
export async function detectGridLayout(
  rows: readonly TableRow[],
  sample: readonly TableRow[],
): Promise<Layout | undefined> {
  const grid: CellKind[][] = [];
  await forEachInSlices(sample, ({ cells }) =>
    grid.push(cells.slice(0, MAX_SAMPLE_COLUMN_COUNT).map(classifyCell)),
  );
  return (
    (await detectInGrid(rows, grid)) ??
    detectInGrid(rows, markNumericDates(sample, grid))
  );
}
