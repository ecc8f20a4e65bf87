import Decimal from 'decimal.js';

// Nothing in this directory imports from src/: the naive figures follow the
// rules directly, so that they cannot share a fault with the app.

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

export const PreciseDecimal = Decimal.clone({ precision: 60 });

export function parseCents(amount: string): bigint {
  return BigInt(new PreciseDecimal(amount).times(100).toFixed());
}

export function sumBy(rows, getCents): bigint {
  return rows.reduce((sum, row) => sum + getCents(row), 0n);
}

function toDateText(milliseconds: number) {
  return new Date(milliseconds).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number) {
  return toDateText(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDays(startDate: string, endDate: string) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the last day of the month that is `monthOffset` after `date`. */
export function getMonthEnd(date: string, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return toDateText(Date.UTC(year, month + monthOffset, 0));
}

/** Clamps to the last day of the month. */
export function addMonths(date: string, monthCount: number) {
  const monthEnd = getMonthEnd(date, monthCount);
  const sameDay = monthEnd.slice(0, 8) + date.slice(8);
  return sameDay < monthEnd ? sameDay : monthEnd;
}
