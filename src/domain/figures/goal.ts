import {
  countWholeMonthsBetween,
  type CalendarDate,
} from '../dates/calendarDate';
import type { SavedView } from '../household/entities';
import { toCents, type Cents } from '../numbers/money';

export interface Goal {
  readonly targetAmount: Cents;
  readonly targetDate: CalendarDate | null;
  /** A whole number from 0 to 100, rounded down. */
  readonly percent: number;
  readonly isReached: boolean;
  /** The target date has passed and the goal is not reached. */
  readonly isOverdue: boolean;
  /** 0 once reached. */
  readonly remainingAmount: Cents;
  /** Null without a target date, once reached, and when overdue. */
  readonly monthlyAmount: Cents | null;
}

function calculateMonthlyAmount(
  remainingAmount: Cents,
  today: CalendarDate,
  targetDate: CalendarDate,
): Cents {
  const monthCount = BigInt(
    Math.max(1, countWholeMonthsBetween(today, targetDate)),
  );
  // Rounded up, so that the payments reach the target.
  return (remainingAmount + monthCount - 1n) / monthCount;
}

/** Returns null when `view` has no target above 0. */
export function calculateGoal(
  view: Pick<SavedView, 'targetAmount' | 'targetDate'>,
  total: Cents,
  today: CalendarDate,
): Goal | null {
  const targetAmount = toCents(view.targetAmount ?? '0');
  if (targetAmount <= 0n) {
    return null;
  }
  const { targetDate } = view;
  const isReached = total >= targetAmount;
  const isOverdue = !isReached && targetDate !== null && targetDate < today;
  const remainingAmount = isReached ? 0n : targetAmount - total;
  const percent = Number((total * 100n) / targetAmount);
  return {
    targetAmount,
    targetDate,
    percent: Math.min(100, Math.max(0, percent)),
    isReached,
    isOverdue,
    remainingAmount,
    monthlyAmount:
      targetDate === null || isReached || isOverdue
        ? null
        : calculateMonthlyAmount(remainingAmount, today, targetDate),
  };
}
