import {
  addMonths,
  countDays,
  getMonthEnd,
  parseCents,
  PreciseDecimal,
  sumBy,
} from './arithmetic';
import { getTotalOn, listInvestmentsOn, listValuationDates } from './positions';

function listCashFlowsThrough(positions, date) {
  return listInvestmentsOn(positions, date)
    .flatMap(position => position.cashFlows)
    .filter(cashFlow => cashFlow.date <= date);
}

function getNetContributionOn(positions, date) {
  return sumBy(listCashFlowsThrough(positions, date), row => row.cents);
}

function getGainOn(positions, date) {
  return (
    getTotalOn(listInvestmentsOn(positions, date), date) -
    getNetContributionOn(positions, date)
  );
}

function calculateGainPercent(positions, today) {
  const paidIn = sumBy(listCashFlowsThrough(positions, today), ({ cents }) =>
    cents > 0n ? cents : 0n,
  );
  if (paidIn === 0n) {
    return null;
  }
  const percent = new PreciseDecimal(String(getGainOn(positions, today) * 100n))
    .dividedBy(String(paidIn))
    .toDecimalPlaces(1, PreciseDecimal.ROUND_HALF_UP);
  return percent.isZero() ? 0 : percent.toNumber();
}

export function calculateSummary(positions, today) {
  return {
    total: getTotalOn(positions, today),
    gain: getGainOn(positions, today),
    gainPercent: calculateGainPercent(positions, today),
    netContribution: getNetContributionOn(positions, today),
  };
}

export function calculateTotalChange(positions, today) {
  const previousDate = listValuationDates(positions).at(-2);
  if (!previousDate) {
    return null;
  }
  const amount =
    getTotalOn(positions, today) - getTotalOn(positions, previousDate);
  return { previousDate, amount };
}

/** Keyed by account id. An account without a position has no entry. */
export function calculateAccountSubtotals(positions, today) {
  return Object.fromEntries(
    positions.map(({ account }) => [
      account.id,
      getTotalOn(
        positions.filter(position => position.account === account),
        today,
      ),
    ]),
  );
}

export function calculateChartPoints(positions, today) {
  const [firstDate] = listValuationDates(positions);
  if (!firstDate) {
    return [];
  }
  const dates = [];
  for (
    let monthEnd = getMonthEnd(firstDate);
    monthEnd < today;
    monthEnd = getMonthEnd(monthEnd, 1)
  ) {
    dates.push(monthEnd);
  }
  return [...dates, today].map(date => {
    const total = getTotalOn(positions, date);
    const totalExcludingGain = total - getGainOn(positions, date);
    return { date, total, totalExcludingGain };
  });
}

function countMonthsLeft(today, targetDate) {
  let monthCount = 1;
  while (addMonths(today, monthCount + 1) <= targetDate) {
    monthCount += 1;
  }
  return BigInt(monthCount);
}

export function calculateGoal(positions, view, today) {
  if (!view?.targetAmount) {
    return null;
  }
  const total = getTotalOn(positions, today);
  const target = parseCents(view.targetAmount);
  const percent = Math.max(0, Math.min(100, Number((total * 100n) / target)));
  const isReached = total >= target;
  if (isReached || view.targetDate === null || view.targetDate < today) {
    return { percent, isReached, monthlyAmount: null };
  }
  const monthCount = countMonthsLeft(today, view.targetDate);
  const monthlyAmount = (target - total + monthCount - 1n) / monthCount;
  return { percent, isReached, monthlyAmount };
}

export function isStale({ holding, account, valuations }, today) {
  const maxDayCount = account.type === 'property' ? 365 : 90;
  return (
    !holding.archived &&
    valuations.length > 0 &&
    countDays(valuations.at(-1).date, today) > maxDayCount
  );
}
