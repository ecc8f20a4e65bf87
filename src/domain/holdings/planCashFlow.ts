import type { CalendarDate } from '../dates/calendarDate';
import type { EditContext } from '../household/changeSet';
import type { CashFlow, Valuation } from '../household/entities';
import { getHistory, type Household } from '../household/household';
import {
  fromCents,
  toCents,
  type Cents,
  type DecimalString,
} from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import {
  buildCashFlows,
  buildValuation,
  createMeasurement,
  getValuationsAfter,
  type Measurement,
} from './records';
import { checkHoldingOpen, checkRecordDate, type EditResult } from './refusal';
import { applyUnitChange } from './unitChange';

interface CashFlowFields {
  readonly date: CalendarDate;
  /** Positive is money paid in, negative is money taken out. */
  readonly amount: Cents;
  readonly note: string | null;
}

/** With neither option the value stays: a fee or a paid-out dividend. */
export interface CashFlowInput extends CashFlowFields {
  readonly holdingId: string;
  /** Valued mode: adds `amount` to the value on `date`. */
  readonly changesValue?: boolean;
  /** Units mode: the units that `amount` bought, or that were sold for it. */
  readonly trade?: { unitCount: DecimalString; price: DecimalString };
}

/**
 * Returns the valuation from which a cash flow on `date` can derive a new one,
 * or undefined when a later valuation exists and the value cannot change.
 */
export function findAdjustableValuation(
  household: Household,
  holdingId: string,
  date: CalendarDate,
): Valuation | undefined {
  const history = getHistory(household, holdingId);
  return getValuationsAfter(history, date).length === 0
    ? history.valuations.at(-1)
    : undefined;
}

function measureAfterCashFlow(
  { units, value }: Valuation,
  { amount, changesValue, trade }: CashFlowInput,
): Measurement | null {
  if (trade) {
    const change = { unitCount: trade.unitCount, isIncrease: amount > 0n };
    return createMeasurement(
      trade.price,
      applyUnitChange(units ?? '0', change),
    );
  }
  return changesValue
    ? createMeasurement(fromCents(toCents(value) + amount), null)
    : null;
}

export function planCashFlowCreation(
  household: Household,
  input: CashFlowInput,
  context: EditContext,
): EditResult {
  const refusal = checkRecordDate(household, input, context);
  if (refusal) {
    return refusal;
  }
  const { holdingId, date } = input;
  const latest = findAdjustableValuation(household, holdingId, date);
  const measurement = latest && measureAfterCashFlow(latest, input);
  const history = getHistory(household, holdingId);
  return checkAmounts({
    saved: {
      valuations: measurement
        ? [
            buildValuation(
              history,
              { holdingId, date, ...measurement },
              context,
            ),
          ]
        : [],
      cashFlows: buildCashFlows(input, context),
    },
  });
}

/** Leaves every valuation as it is. */
export function planCashFlowEdit(
  household: Household,
  { cashFlow, date, amount, note }: CashFlowFields & { cashFlow: CashFlow },
  context: EditContext,
): EditResult {
  const edited = { ...cashFlow, date, amount: fromCents(amount), note };
  return (
    checkRecordDate(household, edited, context) ?? {
      saved: { cashFlows: [edited] },
    }
  );
}

export function planCashFlowDeletion(
  household: Household,
  cashFlow: CashFlow,
): EditResult {
  return (
    checkHoldingOpen(household, cashFlow.holdingId) ?? {
      deleted: { cashFlows: [cashFlow] },
    }
  );
}
