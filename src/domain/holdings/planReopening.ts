import type { EditContext } from '../household/changeSet';
import type { CashFlow } from '../household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { MAX_DECIMAL_PLACES, MIN_DATE } from '../limits';
import { fromCents, toCents, type DecimalString } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import { findOtherFactor } from './findOtherFactor';
import { CLOSING_NOTE } from './planClosure';
import { buildValuation, createMeasurement, getCashFlowsOn } from './records';
import type { EditResult } from './refusal';

interface ReopeningInput {
  readonly holdingId: string;
  /** The unit price, or the value when `units` is null. */
  readonly priceOrValue: DecimalString;
  readonly units: DecimalString | null;
}

/** Without the note, as in imported data, it is that date's largest one. */
function findClosingWithdrawal(history: HoldingHistory): CashFlow | undefined {
  const closingDate = history.valuations.at(-1)?.date ?? MIN_DATE;
  const withdrawals = getCashFlowsOn(history, closingDate)
    .filter(({ amount }) => toCents(amount) < 0n)
    .sort((first, second) =>
      Number(toCents(first.amount) - toCents(second.amount)),
    );
  return (
    withdrawals.find(({ note }) => note === CLOSING_NOTE) ??
    withdrawals.find(({ note }) => note === null)
  );
}

/** Returns amounts that give the proceeds as the reopened value. */
export function getReopeningDefaults(
  household: Household,
  holdingId: string,
): ReopeningInput {
  const history = getHistory(household, holdingId);
  const proceeds = -toCents(findClosingWithdrawal(history)?.amount ?? '0');
  if (getById(household.holdings, holdingId).mode === 'valued') {
    return { holdingId, priceOrValue: fromCents(proceeds), units: null };
  }
  const price = history.valuations.at(-1)?.price ?? '0';
  const units = findOtherFactor(
    proceeds,
    price,
    history.valuations.at(-2)?.units ?? '0',
    MAX_DECIMAL_PLACES.units,
  );
  return { holdingId, priceOrValue: price, units };
}

/** Deletes the closing withdrawal and replaces the zero valuation. */
export function planHoldingReopening(
  household: Household,
  { holdingId, priceOrValue, units }: ReopeningInput,
  context: EditContext,
): EditResult {
  const history = getHistory(household, holdingId);
  const date = history.valuations.at(-1)?.date ?? context.today;
  const fields = { holdingId, date, ...createMeasurement(priceOrValue, units) };
  const withdrawal = findClosingWithdrawal(history);
  const holding = getById(household.holdings, holdingId);
  return checkAmounts({
    saved: {
      holdings: [{ ...holding, archived: false }],
      valuations: [buildValuation(history, fields, context)],
    },
    deleted: { cashFlows: withdrawal ? [withdrawal] : [] },
  });
}
