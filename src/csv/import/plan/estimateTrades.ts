import { checkAmounts } from '../../../domain/holdings/checkAmounts';
import { ESTIMATED_NOTE } from '../../../domain/holdings/earlierHistory';
import { buildCashFlows } from '../../../domain/holdings/records';
import { isRefusal } from '../../../domain/holdings/refusal';
import {
  calculateTradeAmount,
  getUnitChange,
} from '../../../domain/holdings/unitChange';
import type { EditContext } from '../../../domain/household/changeSet';
import type { CashFlow, Valuation } from '../../../domain/household/entities';
import { toCents, type Cents } from '../../../domain/numbers/money';

/**
 * A change of the unit count is a trade at that date's price. A value that
 * rises from 0 was paid in, and one that drops to 0 was taken out.
 */
function estimateTradeAmount(
  previous: Valuation,
  { units, price, value }: Valuation,
): Cents {
  if (price === null) {
    const [before, after] = [toCents(previous.value), toCents(value)];
    return before === 0n || after === 0n ? after - before : 0n;
  }
  const change = getUnitChange(previous.units, units);
  return change ? calculateTradeAmount(change, price) : 0n;
}

/** Returns the "Estimated" cash flows between consecutive `valuations`. */
export function estimateTrades(
  valuations: readonly Valuation[],
  context: EditContext,
): CashFlow[] {
  const cashFlows = valuations.flatMap((valuation, index) => {
    const previous = valuations[index - 1];
    const amount = previous ? estimateTradeAmount(previous, valuation) : 0n;
    const { holdingId, date } = valuation;
    const fields = { holdingId, date, amount, note: ESTIMATED_NOTE };
    return buildCashFlows(fields, context);
  });
  return isRefusal(checkAmounts({ saved: { cashFlows } })) ? [] : cashFlows;
}
