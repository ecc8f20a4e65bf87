import type { Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import type { Refusal } from './refusal';
import { getUnitChange } from './unitChange';

/**
 * A valuation may move past others, unless that changes which one is first,
 * which one records a trade, or from which one on the units are known.
 */
export function checkDateChange(
  { valuations }: HoldingHistory,
  original: Valuation,
  edited: Valuation,
): Refusal | null {
  const others = valuations.filter(({ id }) => id !== original.id);
  if (others.some(({ date }) => date === edited.date)) {
    return { reason: 'duplicateDate', date: edited.date };
  }
  const [startDate, endDate] =
    original.date < edited.date
      ? [original.date, edited.date]
      : [edited.date, original.date];
  const conflict = others.find((other, index) => {
    const previous = others[index - 1];
    const isPassed = startDate < other.date && other.date < endDate;
    return (
      isPassed &&
      (!previous ||
        (other.units === null) !== (original.units === null) ||
        [previous, original, edited].some(({ units }) =>
          getUnitChange(units, other.units),
        ))
    );
  });
  return conflict
    ? { reason: 'reorderedValuation', date: conflict.date }
    : null;
}
