import type { CalendarDate } from '../dates/calendarDate';
import type { ChangeSet, EditContext } from '../household/changeSet';
import { getById, type Household } from '../household/household';

export type RefusalReason =
  | 'closedHolding'
  | 'futureDate'
  | 'duplicateDate'
  | 'reorderedValuation'
  | 'beforeLatestRecord'
  | 'futureRecord'
  | 'negativeUnits'
  | 'negativeValue'
  | 'valueTooLarge'
  | 'lastValuation'
  | 'incompatibleAccount';

/** Why an edit cannot be saved. Nothing is written. */
export interface Refusal {
  readonly reason: RefusalReason;
  /** The date of the record that prevents the edit, when there is one. */
  readonly date?: CalendarDate;
}

export type EditResult = ChangeSet | Refusal;

export type HoldingPlan = (
  household: Household,
  context: EditContext,
) => EditResult;

export function isRefusal(result: EditResult): result is Refusal {
  return 'reason' in result;
}

/** For a caller that has already shown any refusal of the same plan. */
export function requireChangeSet(result: EditResult): ChangeSet {
  if (isRefusal(result)) {
    throw new Error(
      `requireChangeSet: expected a change set, received refusal "${result.reason}"`,
    );
  }
  return result;
}

export function checkHoldingOpen(
  household: Household,
  holdingId: string,
): Refusal | null {
  return getById(household.holdings, holdingId).archived
    ? { reason: 'closedHolding' }
    : null;
}

/** Checks that the holding accepts a record on `date`. */
export function checkRecordDate(
  household: Household,
  { holdingId, date }: { holdingId: string; date: CalendarDate },
  { today }: EditContext,
): Refusal | null {
  return (
    checkHoldingOpen(household, holdingId) ??
    (date > today ? { reason: 'futureDate' } : null)
  );
}
