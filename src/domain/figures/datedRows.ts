import type { CalendarDate } from '../dates/calendarDate';

interface DatedRow {
  readonly date: CalendarDate;
}

/** Counts the rows dated `date` or earlier. `rows` is sorted by date. */
export function countRowsThrough(
  rows: readonly DatedRow[],
  date: CalendarDate,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const row = rows[middle];
    if (row && row.date <= date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the rows dated `date` or earlier. `rows` is sorted by date. */
export function listRowsThrough<Row extends DatedRow>(
  rows: readonly Row[],
  date: CalendarDate,
): readonly Row[] {
  const rowCount = countRowsThrough(rows, date);
  return rowCount === rows.length ? rows : rows.slice(0, rowCount);
}

/** Returns the latest row dated `date` or earlier. `rows` is sorted by date. */
export function findRowAsOf<Row extends DatedRow>(
  rows: readonly Row[],
  date: CalendarDate,
): Row | undefined {
  return rows[countRowsThrough(rows, date) - 1];
}
