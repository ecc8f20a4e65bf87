import { toDayNumber, type CalendarDate } from '../dates/calendarDate';
import { findLatestDate } from '../figures/dateOrder';
import { findRoot, type Sample } from './findRoot';

export const DAYS_PER_YEAR = 365;

const MIN_RATE = -0.999999;
/** One cent growing to the largest storable amount in a year is 10^15. */
const MAX_RATE = 1e16;

// The search runs over x = ln(1 + rate), in steps that widen away from zero.
const MIN_STEP = 0.02;
const STEP_RATIO = 0.1;

export interface DatedAmount {
  readonly date: CalendarDate;
  /** Negative is money paid in; positive is money out or the final value. */
  readonly amount: number;
}

interface DailyAmounts {
  /** The non-zero net amount of each day, in no particular order. */
  readonly entries: readonly { dayNumber: number; amount: number }[];
  readonly firstDayNumber: number;
  readonly lastDayNumber: number;
}

function sumAmountsByDay(cashFlows: readonly DatedAmount[]): DailyAmounts {
  const amountByDate = new Map<CalendarDate, number>();
  for (const { date, amount } of cashFlows) {
    amountByDate.set(date, (amountByDate.get(date) ?? 0) + amount);
  }
  const entries = Array.from(amountByDate, ([date, amount]) => ({
    dayNumber: toDayNumber(date),
    amount,
  })).filter(({ amount }) => amount !== 0);
  const dayNumbers = entries.map(({ dayNumber }) => dayNumber);
  return {
    entries,
    firstDayNumber: Math.min(...dayNumbers),
    lastDayNumber: Math.max(...dayNumbers),
  };
}

/**
 * Returns the net present value times a positive factor. The factor keeps each
 * exponent at or below 0, so that long histories cannot overflow.
 */
function calculateScaledNpv(amounts: DailyAmounts, x: number): number {
  const baseDayNumber = x > 0 ? amounts.firstDayNumber : amounts.lastDayNumber;
  const dailyX = x / DAYS_PER_YEAR;
  let sum = 0;
  for (const { dayNumber, amount } of amounts.entries) {
    sum += amount * Math.exp(dailyX * (baseDayNumber - dayNumber));
  }
  return sum;
}

/** Returns the first root on the way from `origin` to `limitRate`. */
function findFirstRate(
  evaluate: (x: number) => number,
  origin: Sample,
  limitRate: number,
): number | null {
  const limitX = Math.log1p(limitRate);
  let previous = origin;
  while (Math.abs(previous.x) < Math.abs(limitX)) {
    const distance = Math.abs(previous.x);
    const step = Math.max(MIN_STEP, distance * STEP_RATIO);
    const x = Math.sign(limitX) * Math.min(distance + step, Math.abs(limitX));
    const current = { x, y: evaluate(x) };
    if (Math.sign(current.y) !== Math.sign(previous.y)) {
      return Math.expm1(findRoot(evaluate, previous, current));
    }
    previous = current;
  }
  return null;
}

/** Returns the root nearest zero, or null when there is none. */
function findNearestRate(amounts: DailyAmounts): number | null {
  const evaluate = (x: number) => calculateScaledNpv(amounts, x);
  const origin = { x: 0, y: evaluate(0) };
  if (origin.y === 0) {
    return 0;
  }
  const search = (direction: number, maxDistance: number) =>
    findFirstRate(
      evaluate,
      origin,
      Math.max(MIN_RATE, direction * maxDistance),
    );

  // A profit usually has a positive rate. Finding it bounds the other search.
  const direction = Math.sign(origin.y);
  const rate = search(direction, MAX_RATE);
  return search(-direction, Math.abs(rate ?? MAX_RATE)) ?? rate;
}

/** Returns the date of the final value of 0 if money went in and none out. */
function findTotalLossDate(
  cashFlows: readonly DatedAmount[],
): CalendarDate | undefined {
  if (cashFlows.some(({ amount }) => amount > 0)) {
    return undefined;
  }
  const lastDate = findLatestDate(cashFlows.map(({ date }) => date));
  return cashFlows.find(({ date, amount }) => date === lastDate && amount === 0)
    ?.date;
}

/**
 * Returns the annual internal rate of return on an actual/365 basis, such as
 * 0.05. `cashFlows` can be in any order. Returns null when no rate exists, or
 * when the non-zero amounts span fewer than `minDayCount` days.
 */
export function calculateXirr(
  cashFlows: readonly DatedAmount[],
  minDayCount = 1,
): number | null {
  const amounts = sumAmountsByDay(cashFlows);
  const totalLossDate = findTotalLossDate(cashFlows);
  const lastDayNumber = totalLossDate
    ? toDayNumber(totalLossDate)
    : amounts.lastDayNumber;
  if (lastDayNumber - amounts.firstDayNumber < minDayCount) {
    return null;
  }
  return totalLossDate ? -1 : findNearestRate(amounts);
}
