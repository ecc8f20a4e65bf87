import type { ChangeSet } from '../household/changeSet';
import { MAX_INTEGER_DIGITS } from '../limits';
import { ExactDecimal, type DecimalString } from '../numbers/money';
import type { EditResult } from './refusal';

const UPPER_BOUND = new ExactDecimal(10).toPower(MAX_INTEGER_DIGITS);

function isNegative(amount: DecimalString | null): boolean {
  return amount !== null && amount.startsWith('-');
}

export function isTooLarge(amount: DecimalString | null): boolean {
  return amount !== null && new ExactDecimal(amount).abs().gte(UPPER_BOUND);
}

/** Returns `changes`, or a refusal when a calculated amount is out of range. */
export function checkAmounts(changes: ChangeSet): EditResult {
  for (const { date, units, price, value } of changes.saved?.valuations ?? []) {
    if (isNegative(units)) {
      return { reason: 'negativeUnits', date };
    }
    if (isNegative(value)) {
      return { reason: 'negativeValue', date };
    }
    if ([units, price, value].some(isTooLarge)) {
      return { reason: 'valueTooLarge', date };
    }
  }
  const cashFlow = changes.saved?.cashFlows?.find(row =>
    isTooLarge(row.amount),
  );
  return cashFlow ? { reason: 'valueTooLarge', date: cashFlow.date } : changes;
}
