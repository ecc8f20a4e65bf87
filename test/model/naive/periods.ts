import { addDays, addMonths, sumBy } from './arithmetic';
import { getTotalOn, listInvestmentsOn, listValuationDates } from './positions';

const MONTH_COUNT_BY_RANGE = { '6M': 6, '1Y': 12, '3Y': 36, '5Y': 60 };

export const RANGES = [...Object.keys(MONTH_COUNT_BY_RANGE), 'All'];

/** A period covers what is dated after its start date. */
function getPeriod(positions, range, today) {
  const startDate =
    range === 'All'
      ? addDays(listValuationDates(positions)[0] ?? today, -1)
      : addMonths(today, -MONTH_COUNT_BY_RANGE[range]);
  const investments = listInvestmentsOn(positions, today);
  return {
    startDate,
    investments,
    firstValuations: investments
      .map(({ valuations }) => valuations[0])
      .filter(({ date }) => date > startDate),
    cashFlows: investments.flatMap(({ valuations, cashFlows }) =>
      cashFlows.filter(
        ({ date }) => date > startDate && date > valuations[0].date,
      ),
    ),
  };
}

export function calculatePeriodBreakdown(positions, range, today) {
  const period = getPeriod(positions, range, today);
  const getChange = kind => {
    const matching = positions.filter(position => position.kind === kind);
    return getTotalOn(matching, today) - getTotalOn(matching, period.startDate);
  };
  const newHoldingValue = sumBy(period.firstValuations, row => row.cents);
  const netContribution = sumBy(period.cashFlows, row => row.cents);
  return {
    startTotal: getTotalOn(positions, period.startDate),
    newHoldingValue,
    netContribution,
    cashChange: getChange('cash'),
    loanChange: getChange('loan'),
    periodGain: getChange('investment') - newHoldingValue - netContribution,
  };
}

/**
 * Returns the input of the yearly return. `amounts` has the non-zero net amount
 * of each date, oldest first. Money paid in is negative.
 */
export function getReturnInput(positions, range, today) {
  const { startDate, investments, firstValuations, cashFlows } = getPeriod(
    positions,
    range,
    today,
  );
  const amountsPaidIn = [
    { date: startDate, cents: getTotalOn(investments, startDate) },
    ...firstValuations,
    ...cashFlows,
    { date: today, cents: -getTotalOn(investments, today) },
  ];
  const centsByDate = new Map();
  for (const { date, cents } of amountsPaidIn) {
    centsByDate.set(date, (centsByDate.get(date) ?? 0n) - cents);
  }
  const amounts = [...centsByDate.keys()]
    .sort()
    .map(date => ({ date, cents: centsByDate.get(date) }))
    .filter(({ cents }) => cents !== 0n);
  const isTotalLoss = amountsPaidIn.every(({ cents }) => cents >= 0n);
  return { amounts, isTotalLoss, today };
}
