import type {
  LaterUnitsQuestion,
  UnitChange,
} from '../../domain/holdings/unitChange';
import type { Valuation } from '../../domain/household/entities';
import {
  getAbsoluteCents,
  toCents,
  type Cents,
  type DecimalString,
} from '../../domain/numbers/money';
import type { Formatters } from '../../hooks/useFormatters';

export const CASH_FLOW_DIRECTIONS = [
  { value: 'in', label: 'Paid in' },
  { value: 'out', label: 'Taken out' },
] as const;

/** `10 units`, `1 unit`, or `10 new units` with `adjective`. */
export function describeUnitCount(
  { formatUnits }: Formatters,
  unitCount: DecimalString,
  adjective?: string,
): string {
  const countText = formatUnits(unitCount);
  return [countText, adjective, countText === '1' ? 'unit' : 'units']
    .filter(Boolean)
    .join(' ');
}

export function describeTradeField(
  formatters: Formatters,
  { unitCount, isIncrease }: UnitChange,
) {
  return isIncrease
    ? {
        label: `Paid for the ${describeUnitCount(formatters, unitCount, 'new')}`,
        hint: 'Recorded as money paid in, so it is not counted as gain.',
      }
    : {
        label: `Received for the ${describeUnitCount(formatters, unitCount)} sold`,
        hint: 'Recorded as money taken out, so it is not counted as a loss.',
      };
}

export function describeLaterUnitsQuestion(
  formatters: Formatters,
  { change, valuations, nextValuation }: LaterUnitsQuestion,
) {
  const difference = describeUnitCount(formatters, change.unitCount);
  const nextUnits = describeUnitCount(formatters, nextValuation.units ?? '0');
  const [target, pronoun] =
    valuations.length === 1
      ? ['the later value', 'it']
      : [`the ${valuations.length} later values`, 'them'];
  const action = change.isIncrease
    ? `Add ${difference} to ${target} too?`
    : `Remove ${difference} from ${target} too?`;
  return {
    question: `${formatters.formatDate(nextValuation.date)} has ${nextUnits}. ${action}`,
    yesLabel: `Yes, change ${pronoun} too`,
    noLabel: `No, leave ${pronoun} unchanged`,
  };
}

export function describeLargeChange(
  { formatMoney }: Formatters,
  change: 'halved' | 'doubled',
  previous: Valuation,
): string {
  const comparison =
    change === 'doubled' ? 'more than double' : 'less than half of';
  const subject = previous.units === null ? 'That' : 'Units × price';
  return `${subject} is ${comparison} the previous ${formatMoney(toCents(previous.value))}. Check it for a typo.`;
}

export function describeReplacement(
  { formatMoney }: Formatters,
  replaced: Valuation,
): string {
  return `Replaces that day’s value of ${formatMoney(toCents(replaced.value))}.`;
}

/** `change` is the effect on the total, which is positive for a repayment. */
export function describeLoanChange(
  { formatMoney }: Formatters,
  change: Cents,
): string {
  return `${formatMoney(getAbsoluteCents(change))} ${change < 0n ? 'more' : 'less'} owed`;
}
