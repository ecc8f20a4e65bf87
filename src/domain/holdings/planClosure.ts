import type { CalendarDate } from '../dates/calendarDate';
import { mergeChangeSets, type EditContext } from '../household/changeSet';
import type { CashFlow } from '../household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { MAX_DECIMAL_PLACES, MIN_DATE } from '../limits';
import {
  ExactDecimal,
  fromCents,
  multiplyUnitsByPrice,
  toCents,
  type Cents,
  type DecimalString,
} from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import {
  buildCashFlows,
  buildValuation,
  createMeasurement,
  getCashFlowsOn,
  type Measurement,
} from './records';
import {
  checkRecordDate,
  isRefusal,
  requireChangeSet,
  type EditResult,
} from './refusal';

const CLOSING_NOTE = 'Closed';

export interface ClosureInput {
  readonly holdingId: string;
  readonly date: CalendarDate;
  /** Default: the current value. */
  readonly proceeds?: Cents;
}

export interface ReopeningInput {
  readonly holdingId: string;
  /** The unit price, or the value when `units` is null. */
  readonly priceOrValue: DecimalString;
  readonly units: DecimalString | null;
}

/** A holding cannot be closed before this date. */
export function getLatestRecordDate({
  valuations,
  cashFlows,
}: HoldingHistory): CalendarDate {
  const valuationDate = valuations.at(-1)?.date ?? MIN_DATE;
  const cashFlowDate = cashFlows.at(-1)?.date ?? MIN_DATE;
  return valuationDate > cashFlowDate ? valuationDate : cashFlowDate;
}

/**
 * Returns the number that, multiplied by `factor`, gives `product`: `preferred`
 * when it does, otherwise the one with the fewest decimal places.
 */
function findOtherFactor(
  product: Cents,
  factor: DecimalString,
  preferred: DecimalString,
  maxPlaces: number,
): DecimalString {
  if (new ExactDecimal(factor).isZero()) {
    return preferred;
  }
  const quotient = new ExactDecimal(fromCents(product)).dividedBy(factor);
  const roundQuotient = (places: number) =>
    quotient.toDecimalPlaces(places).toFixed();
  const candidates = [
    preferred,
    ...Array.from({ length: maxPlaces }, (_, places) => roundQuotient(places)),
  ];
  return (
    candidates.find(
      candidate => multiplyUnitsByPrice(candidate, factor) === product,
    ) ?? roundQuotient(maxPlaces)
  );
}

/** The sale price is kept, because reopening derives the units from it. */
function measureClosedHolding(
  latest: Measurement | undefined,
  proceeds: Cents,
): Measurement {
  if (!latest?.units || !latest.price) {
    return createMeasurement('0', null);
  }
  const price = findOtherFactor(
    proceeds,
    latest.units,
    latest.price,
    MAX_DECIMAL_PLACES.price,
  );
  return createMeasurement(price, '0');
}

/** Writes the withdrawal and a zero valuation, and archives the holding. */
export function planHoldingClosure(
  household: Household,
  input: ClosureInput,
  context: EditContext,
): EditResult {
  const refusal = checkRecordDate(household, input, context);
  if (refusal) {
    return refusal;
  }
  const { holdingId, date } = input;
  const history = getHistory(household, holdingId);
  const latestRecordDate = getLatestRecordDate(history);
  if (date < latestRecordDate) {
    return { reason: 'beforeLatestRecord', date: latestRecordDate };
  }
  const latest = history.valuations.at(-1);
  const proceeds = input.proceeds ?? toCents(latest?.value ?? '0');
  const zero = { holdingId, date, ...measureClosedHolding(latest, proceeds) };
  return checkAmounts({
    saved: {
      holdings: [{ ...getById(household.holdings, holdingId), archived: true }],
      valuations: [buildValuation(history, zero, context)],
      cashFlows: buildCashFlows(
        { holdingId, date, amount: -proceeds, note: CLOSING_NOTE },
        context,
      ),
    },
  });
}

/** Closes each open holding of the account today, at its current value. */
export function planAccountClosure(
  household: Household,
  accountId: string,
  context: EditContext,
): EditResult {
  const results = household.holdings
    .filter(holding => holding.accountId === accountId && !holding.archived)
    .map(({ id }) =>
      planHoldingClosure(
        household,
        { holdingId: id, date: context.today },
        context,
      ),
    );
  return (
    results.find(isRefusal) ?? mergeChangeSets(results.map(requireChangeSet))
  );
}

/** Without the note, as in imported data, it is that date's largest one. */
export function findClosingWithdrawal(
  history: HoldingHistory,
): CashFlow | undefined {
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
