import type { CalendarDate } from '../dates/calendarDate';
import { mergeChangeSets, type EditContext } from '../household/changeSet';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../household/household';
import { MAX_DECIMAL_PLACES, MIN_DATE } from '../limits';
import { toCents, type Cents } from '../numbers/money';
import { checkAmounts } from './checkAmounts';
import { findOtherFactor } from './findOtherFactor';
import {
  buildCashFlows,
  buildValuation,
  createMeasurement,
  type Measurement,
} from './records';
import {
  checkRecordDate,
  isRefusal,
  requireChangeSet,
  type EditResult,
} from './refusal';

export const CLOSING_NOTE = 'Closed';

interface ClosureInput {
  readonly holdingId: string;
  readonly date: CalendarDate;
  /** Default: the current value. */
  readonly proceeds?: Cents;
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
  if (latestRecordDate > context.today) {
    return { reason: 'futureRecord', date: latestRecordDate };
  }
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
