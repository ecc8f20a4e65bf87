import type { CalendarDate } from '../dates/calendarDate';
import { getHoldingFigures } from '../figures/holdingFigures';
import { calculateSummary } from '../figures/summary';
import { applyChangeSet } from '../household/applyChangeSet';
import type { ChangeSet } from '../household/changeSet';
import { getById, type Household } from '../household/household';
import { getAbsoluteCents, type Cents } from '../numbers/money';

interface EditPreview {
  /** Today's value; for a loan, the amount owed. */
  readonly value: Cents;
  /** Null unless the holding is an investment. */
  readonly gain: Cents | null;
}

/** Returns today's figures of one holding as they would be after `changes`. */
export function previewEdit(
  household: Household,
  holdingId: string,
  changes: ChangeSet,
  today: CalendarDate,
): EditPreview {
  const edited = applyChangeSet(household, changes);
  const holding = getById(edited.holdings, holdingId);
  const { total, gain, hasInvestments } = calculateSummary([
    getHoldingFigures(edited, holding, today),
  ]);
  return { value: getAbsoluteCents(total), gain: hasInvestments ? gain : null };
}
