import { addDays, type CalendarDate } from '../dates/calendarDate';
import { countRowsThrough, findRowAsOf } from '../figures/datedRows';
import type { EditContext } from '../household/changeSet';
import type { CashFlow, Valuation } from '../household/entities';
import type { HoldingHistory } from '../household/household';
import {
  fromCents,
  multiplyUnitsByPrice,
  toCents,
  type Cents,
  type DecimalString,
} from '../numbers/money';

/** The stored amounts of a valuation. */
export type Measurement = Pick<Valuation, 'units' | 'price' | 'value'>;

/** `priceOrValue` is the unit price, or the value when `units` is null. */
export function createMeasurement(
  priceOrValue: DecimalString,
  units: DecimalString | null,
): Measurement {
  if (units === null) {
    return { units, price: null, value: fromCents(toCents(priceOrValue)) };
  }
  const value = fromCents(multiplyUnitsByPrice(units, priceOrValue));
  return { units, price: priceOrValue, value };
}

export function findValuationOn(
  { valuations }: HoldingHistory,
  date: CalendarDate,
): Valuation | undefined {
  return valuations.find(valuation => valuation.date === date);
}

export function findValuationBefore(
  { valuations }: HoldingHistory,
  date: CalendarDate,
): Valuation | undefined {
  return findRowAsOf(valuations, addDays(date, -1));
}

export function getValuationsAfter(
  { valuations }: HoldingHistory,
  date: CalendarDate,
): Valuation[] {
  return valuations.slice(countRowsThrough(valuations, date));
}

/** Returns null for the first valuation. */
export function calculateValueChange(
  history: HoldingHistory,
  { date, value }: Valuation,
): Cents | null {
  const previous = findValuationBefore(history, date);
  return previous ? toCents(value) - toCents(previous.value) : null;
}

export function findInitialContribution({
  cashFlows,
}: HoldingHistory): CashFlow | undefined {
  return cashFlows.find(cashFlow => cashFlow.isInitialContribution);
}

/** Returns the cash flows of `date`, without the initial contribution. */
export function getCashFlowsOn(
  { cashFlows }: HoldingHistory,
  date: CalendarDate,
): CashFlow[] {
  return cashFlows.filter(
    cashFlow => cashFlow.date === date && !cashFlow.isInitialContribution,
  );
}

/** Forms take an amount without a sign, because keypads have no minus. */
export function toCashFlowAmount(
  magnitude: DecimalString,
  isPaidIn: boolean,
): Cents {
  return isPaidIn ? toCents(magnitude) : -toCents(magnitude);
}

export function sumCashFlows(cashFlows: readonly CashFlow[]): Cents {
  return cashFlows.reduce((sum, { amount }) => sum + toCents(amount), 0n);
}

/** Reuses the row of `date` when there is one, so that saving overwrites it. */
export function buildValuation(
  history: HoldingHistory,
  fields: Measurement & Pick<Valuation, 'holdingId' | 'date'>,
  { generateId, now }: EditContext,
): Valuation {
  const replaced = findValuationOn(history, fields.date);
  return {
    ...fields,
    id: replaced?.id ?? generateId(),
    createdAt: replaced?.createdAt ?? now,
  };
}

interface CashFlowFields
  extends
    Pick<CashFlow, 'holdingId' | 'date'>,
    Partial<Pick<CashFlow, 'id' | 'note' | 'isInitialContribution'>> {
  amount: Cents;
}

/** Returns one row, or none when `amount` is 0. */
export function buildCashFlows(
  { id, holdingId, date, amount, note, isInitialContribution }: CashFlowFields,
  { generateId }: EditContext,
): CashFlow[] {
  if (amount === 0n) {
    return [];
  }
  return [
    {
      id: id ?? generateId(),
      holdingId,
      date,
      amount: fromCents(amount),
      note: note ?? null,
      isInitialContribution: isInitialContribution ?? false,
    },
  ];
}

/** Returns the change set that leaves `replacements` in place of `previous`. */
export function replaceCashFlows(
  previous: readonly CashFlow[],
  replacements: readonly CashFlow[],
) {
  const keptIds = new Set(replacements.map(({ id }) => id));
  return {
    saved: { cashFlows: replacements },
    deleted: { cashFlows: previous.filter(({ id }) => !keptIds.has(id)) },
  };
}
