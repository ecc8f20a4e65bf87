import {
  addDays,
  type CalendarDate,
} from '../../src/domain/dates/calendarDate';
import { ACCOUNT_TYPES } from '../../src/domain/household/entities';
import {
  describeAsset,
  describeCash,
  describeFund,
  describeLoan,
  type AccountBlueprint,
  type HoldingBlueprint,
  type HouseholdBlueprint,
} from './blueprint';
import { TYPICAL_BLUEPRINT } from './familyBlueprints';
import type { SeededRandom } from './SeededRandom';

const YEAR_COUNT = 25;
const ACCOUNT_COUNT = 21;
const MAX_GAPS_IN_DAYS = [6, 20, 45, 90, 200, 900];

function generateDates(today: CalendarDate, random: SeededRandom) {
  const maxGap = random.pickItem(MAX_GAPS_IN_DAYS);
  const dates: CalendarDate[] = [];
  let date = addDays(today, -random.getInteger(0, YEAR_COUNT * 365));
  while (date <= today) {
    dates.push(date);
    date = addDays(date, random.getInteger(1, maxGap));
  }
  return dates;
}

function generateHolding(
  name: string,
  accountType: AccountBlueprint['type'],
  today: CalendarDate,
  random: SeededRandom,
): HoldingBlueprint {
  const value = 10 ** random.getNumber(2, 5.5);
  const allDates = generateDates(today, random);
  const isClosed = allDates.length > 4 && random.getNumber(0, 1) < 0.15;
  const options = {
    dates: isClosed ? allDates.slice(0, allDates.length / 2) : allDates,
    closesAt: isClosed ? 1 : undefined,
    owner: random.pickItem([0, 1, 2, undefined]),
  };
  const investment = {
    ...options,
    rate: random.getNumber(-0.05, 0.12),
    volatility: random.getNumber(0, 0.3),
    contribution: random.pickItem([0, random.getNumber(5, 900)]),
  };
  switch (accountType) {
    case 'broker':
      return describeFund(name, 'FUND', value, investment);
    case 'bank':
      return describeCash(name, value, options);
    case 'loan':
      return describeLoan(name, value, options);
    default:
      return describeAsset(name, value, investment);
  }
}

/** Uneven account sizes, history lengths, valuation dates and amounts. */
export function generateIrregularBlueprint(
  today: CalendarDate,
  random: SeededRandom,
): HouseholdBlueprint {
  const accounts = Array.from({ length: ACCOUNT_COUNT }, (_, accountIndex) => {
    const type = ACCOUNT_TYPES[accountIndex % ACCOUNT_TYPES.length] ?? 'other';
    const holdingCount = random.getInteger(1, type === 'broker' ? 45 : 6);
    return {
      name: `Account ${accountIndex + 1}`,
      type,
      holdings: Array.from({ length: holdingCount }, (__, index) =>
        generateHolding(`Holding ${index + 1}`, type, today, random),
      ),
    };
  });
  return {
    yearCount: YEAR_COUNT,
    people: TYPICAL_BLUEPRINT.people,
    accounts,
    views: TYPICAL_BLUEPRINT.views.filter(view => !view.accountNames),
  };
}
