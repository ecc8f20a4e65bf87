import {
  addMonths,
  getMonthEnd,
  toMonthNumber,
  type CalendarDate,
} from '../../src/domain/dates/calendarDate';
import type {
  Account,
  Holding,
  Person,
  SavedView,
} from '../../src/domain/household/entities';
import type { HouseholdTables } from '../../src/domain/household/household';
import type { HoldingBlueprint, HouseholdBlueprint } from './blueprint';
import type { SeededRandom } from './SeededRandom';
import { simulateHistory, type Simulation } from './simulateHistory';

/** Returns the month-ends of the `yearCount` years before the current month. */
function listMonthEnds(today: CalendarDate, yearCount: number) {
  const monthCount = yearCount * 12;
  return Array.from({ length: monthCount }, (_, index) =>
    getMonthEnd(addMonths(today, index - monthCount)),
  );
}

function getValuationDates(
  holding: HoldingBlueprint,
  monthEnds: readonly CalendarDate[],
) {
  const { startsAt = 0, closesAt = 1, monthsSinceUpdate = 0 } = holding;
  return (
    holding.dates ??
    monthEnds.slice(
      Math.round(startsAt * monthEnds.length),
      Math.round(closesAt * monthEnds.length) - monthsSinceUpdate,
    )
  );
}

function buildViews(
  blueprint: HouseholdBlueprint,
  { people, accounts }: Pick<HouseholdTables, 'people' | 'accounts'>,
  today: CalendarDate,
  random: SeededRandom,
): SavedView[] {
  return blueprint.views.map((view, sortOrder) => ({
    id: random.generateId(),
    name: view.name,
    personIds: people
      .filter((_, index) => view.people?.includes(index))
      .map(({ id }) => id),
    accountIds: accounts
      .filter(({ name }) => view.accountNames?.includes(name))
      .map(({ id }) => id),
    accountTypes: [...(view.accountTypes ?? [])],
    includeJoint: view.includeJoint ?? true,
    targetAmount: view.targetAmount ?? null,
    targetDate: view.monthsToTarget
      ? getMonthEnd(addMonths(today, view.monthsToTarget))
      : null,
    sortOrder,
  }));
}

export function buildHousehold(
  blueprint: HouseholdBlueprint,
  today: CalendarDate,
  random: SeededRandom,
): HouseholdTables {
  const monthEnds = listMonthEnds(today, blueprint.yearCount);
  const marketShocks = monthEnds.map(() => random.getNormal());
  const simulation: Simulation = {
    random,
    getMarketShock: date =>
      marketShocks[toMonthNumber(today) - toMonthNumber(date) - 1] ?? 0,
  };
  let creationTime = Date.parse(`${monthEnds[0]}T12:00:00.000Z`);
  const getNextTimestamp = () => new Date(creationTime++).toISOString();

  const people: Person[] = blueprint.people.map(person => ({
    id: random.generateId(),
    ...person,
    createdAt: getNextTimestamp(),
  }));
  const accounts: Account[] = [];
  const holdings: Holding[] = [];
  const histories: ReturnType<typeof simulateHistory>[] = [];

  blueprint.accounts.forEach((account, sortOrder) => {
    const accountId = random.generateId();
    const createdAt = getNextTimestamp();
    accounts.push({
      id: accountId,
      name: account.name,
      type: account.type,
      institution: account.institution ?? null,
      note: account.note ?? null,
      sortOrder,
      createdAt,
      updatedAt: createdAt,
    });
    account.holdings.forEach(holding => {
      const id = random.generateId();
      holdings.push({
        id,
        accountId,
        name: holding.name,
        symbol: holding.symbol ?? null,
        mode: holding.kind === 'units' ? 'units' : 'valued',
        ownerPersonId: people[holding.owner ?? -1]?.id ?? null,
        archived: holding.closesAt !== undefined,
        isCashBalance: holding.kind === 'cash',
        createdAt: getNextTimestamp(),
      });
      const dates = getValuationDates(holding, monthEnds);
      histories.push(simulateHistory(holding, id, dates, simulation));
    });
  });

  return {
    people,
    accounts,
    holdings,
    valuations: histories.flatMap(history => history.valuations),
    cashFlows: histories.flatMap(history => history.cashFlows),
    views: buildViews(blueprint, { people, accounts }, today, random),
  };
}
