import type { CalendarDate } from '../dates/calendarDate';
import type { Cents } from '../numbers/money';
import type { HoldingFigures } from './holdingFigures';
import { getMonthlySeries, listChartDates } from './monthlySeries';
import { findFirstValuationDate } from './summary';
import { getRangeStart, type TimeRange } from './timeRange';

export interface ChartPoint {
  readonly date: CalendarDate;
  readonly total: Cents;
  /** The dashed line. */
  readonly totalExcludingGain: Cents;
}

/** Adds series that all end today, and so are aligned at their last entry. */
function sumSeries(
  seriesList: readonly (readonly Cents[])[],
  length: number,
): Cents[] {
  const sums = new Array<Cents>(length).fill(0n);
  for (const series of seriesList) {
    const offset = length - series.length;
    for (let index = offset; index < length; index += 1) {
      sums[index] = (sums[index] ?? 0n) + (series[index - offset] ?? 0n);
    }
  }
  return sums;
}

/** Returns a point per month-end from the first valuation, and one for today. */
export function calculateChartPoints(
  holdings: readonly HoldingFigures[],
  today: CalendarDate,
): readonly ChartPoint[] {
  const firstDate = findFirstValuationDate(holdings);
  if (firstDate === null) {
    return [];
  }
  const dates = listChartDates(firstDate, today);
  const seriesList = holdings.map(getMonthlySeries);
  const totals = sumSeries(
    seriesList.map(series => series.values),
    dates.length,
  );
  const totalsExcludingGain = sumSeries(
    seriesList.map(series => series.valuesExcludingGain),
    dates.length,
  );
  return dates.map((date, index) => ({
    date,
    total: totals[index] ?? 0n,
    totalExcludingGain: totalsExcludingGain[index] ?? 0n,
  }));
}

export function filterChartPoints(
  points: readonly ChartPoint[],
  range: TimeRange,
  today: CalendarDate,
): readonly ChartPoint[] {
  const start = getRangeStart(range, today);
  return start === null ? points : points.filter(({ date }) => date >= start);
}
