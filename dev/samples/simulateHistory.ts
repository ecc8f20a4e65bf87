import {
  countDaysBetween,
  type CalendarDate,
} from '../../src/domain/dates/calendarDate';
import type { CashFlow, Valuation } from '../../src/domain/household/entities';
import {
  fromCents,
  multiplyUnitsByPrice,
} from '../../src/domain/numbers/money';
import type { HoldingBlueprint } from './blueprint';
import type { SeededRandom } from './SeededRandom';

const LOAN_TERM_YEARS = 28;
/** With the holding's own weight of 0.6, the combined variance is 1. */
const MARKET_WEIGHT = 0.8;
const HOLDING_WEIGHT = 0.6;

export interface Simulation {
  readonly random: SeededRandom;
  /** A standard normal value that all holdings share on `date`. */
  getMarketShock(date: CalendarDate): number;
}

type Amounts = Pick<Valuation, 'units' | 'price' | 'value'>;

/** Returns the amounts after `years` more, and `shock` standard deviations. */
type GetNextAmounts = (years: number, shock: number) => Amounts;

function toValuedAmounts(value: number): Amounts {
  return { units: null, price: null, value: value.toFixed(2) };
}

function createAmountModel(
  holding: HoldingBlueprint,
  random: SeededRandom,
): GetNextAmounts {
  const { initialValue, contribution = 0, rate = 0, volatility = 0 } = holding;
  let age = 0;
  let price = random.getInteger(1800, 16000) / 100;
  let unitCount = initialValue / price;

  return (years, shock) => {
    age += years;
    if (holding.kind === 'cash') {
      const level = initialValue * (1 + rate) ** age;
      return toValuedAmounts(level * random.getNumber(0.9, 1.1));
    }
    if (holding.kind === 'loan') {
      const repaidShare =
        ((1 + rate) ** age - 1) / ((1 + rate) ** LOAN_TERM_YEARS - 1);
      return toValuedAmounts(initialValue * (1 - repaidShare));
    }
    price *= Math.exp(rate * years + volatility * Math.sqrt(years) * shock);
    unitCount += years > 0 ? contribution / price : 0;
    if (holding.kind === 'valued') {
      return toValuedAmounts(unitCount * price);
    }
    const amounts = {
      units: String(Number(unitCount.toFixed(4))),
      price: String(Number(price.toFixed(2))),
    };
    const value = multiplyUnitsByPrice(amounts.units, amounts.price);
    return { ...amounts, value: fromCents(value) };
  };
}

/** Returns one valuation for each of `dates`, and the matching cash flows. */
export function simulateHistory(
  holding: HoldingBlueprint,
  holdingId: string,
  dates: readonly CalendarDate[],
  { random, getMarketShock }: Simulation,
) {
  const valuations: Valuation[] = [];
  const cashFlows: CashFlow[] = [];
  const getNextAmounts = createAmountModel(holding, random);
  const isInvestment = holding.kind === 'units' || holding.kind === 'valued';

  function addCashFlow(date: CalendarDate, amount: string) {
    cashFlows.push({
      id: random.generateId(),
      holdingId,
      date,
      amount,
      note: null,
      isInitialContribution: cashFlows.length === 0,
    });
  }

  dates.forEach((date, index) => {
    const years = countDaysBetween(dates[index - 1] ?? date, date) / 365;
    const shock =
      MARKET_WEIGHT * getMarketShock(date) +
      HOLDING_WEIGHT * random.getNormal();
    const amounts = getNextAmounts(years, shock);
    const isClosing =
      holding.closesAt !== undefined && index === dates.length - 1;

    if (isInvestment && index === 0) {
      addCashFlow(date, amounts.value);
    } else if (isInvestment && holding.contribution) {
      addCashFlow(date, holding.contribution.toFixed(2));
    }
    if (isInvestment && isClosing) {
      addCashFlow(date, `-${amounts.value}`);
    }
    valuations.push({
      id: random.generateId(),
      holdingId,
      date,
      ...amounts,
      ...(isClosing && { units: amounts.units && '0', value: '0.00' }),
      createdAt: `${date}T12:00:00.000Z`,
    });
  });

  return { valuations, cashFlows };
}
