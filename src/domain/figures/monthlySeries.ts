import {
  addMonths,
  getMonthEnd,
  toMonthNumber,
  type CalendarDate,
} from '../dates/calendarDate';
import type { Cents } from '../numbers/money';
import type { HoldingFigures } from './holdingFigures';
import { getSignedValue } from './timeline';

/** One entry per chart date, from the holding's first valuation to today. */
interface MonthlySeries {
  readonly values: readonly Cents[];
  readonly valuesExcludingGain: readonly Cents[];
}

/** Every holding needs the same dates, and building them is the costly part. */
let cachedDates: CalendarDate[] = [];

/** Returns the month-ends from `firstDate` on, and `today` for its own month. */
export function listChartDates(
  firstDate: CalendarDate,
  today: CalendarDate,
): CalendarDate[] {
  const dateCount = toMonthNumber(today) - toMonthNumber(firstDate) + 1;
  if (cachedDates.at(-1) !== today) {
    cachedDates = [today];
  }
  while (cachedDates.length < dateCount) {
    cachedDates.unshift(getMonthEnd(addMonths(today, -cachedDates.length)));
  }
  return cachedDates.slice(-dateCount);
}

/** Returns, for each of the ascending `dates`, the latest row on or before it. */
function alignRows<Row extends { date: CalendarDate }>(
  rows: readonly Row[],
  dates: readonly CalendarDate[],
): (Row | undefined)[] {
  let rowCount = 0;
  return dates.map(date => {
    let nextRow = rows[rowCount];
    while (nextRow && nextRow.date <= date) {
      rowCount += 1;
      nextRow = rows[rowCount];
    }
    return rows[rowCount - 1];
  });
}

function buildMonthlySeries({
  kind,
  valuations,
  contributions,
  today,
}: HoldingFigures): MonthlySeries {
  const dates = valuations[0] ? listChartDates(valuations[0].date, today) : [];
  const values = alignRows(valuations, dates).map(valuation =>
    getSignedValue(valuation, kind),
  );
  const valuesExcludingGain =
    kind === 'investment'
      ? alignRows(contributions, dates).map(row => row?.runningTotal ?? 0n)
      : values;
  return { values, valuesExcludingGain };
}

// Not a field of HoldingFigures, which screens pass as a prop: React's
// development build serialises arrays of primitives, and throws on a bigint[].
const seriesByHolding = new WeakMap<HoldingFigures, MonthlySeries>();

export function getMonthlySeries(figures: HoldingFigures): MonthlySeries {
  const series = seriesByHolding.get(figures) ?? buildMonthlySeries(figures);
  seriesByHolding.set(figures, series);
  return series;
}
