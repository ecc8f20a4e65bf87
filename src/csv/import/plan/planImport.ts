import type { CalendarDate } from '../../../domain/dates/calendarDate';
import {
  findEarliestDate,
  findLatestDate,
} from '../../../domain/figures/dateOrder';
import { getHoldingFigures } from '../../../domain/figures/holdingFigures';
import { calculateTotal } from '../../../domain/figures/summary';
import {
  mergeChangeSets,
  type ChangeSet,
  type EditContext,
} from '../../../domain/household/changeSet';
import {
  getHistory,
  type Household,
} from '../../../domain/household/household';
import type { Cents } from '../../../domain/numbers/money';
import { forEachInSlices } from '../../../services/forEachInSlices';
import type { ProgressListener } from '../../../services/progress';
import { sortProblems, type RowProblem } from '../importProblems';
import type { ParsedFile } from '../parseImportFile';
import { findTotalMismatch, type TotalMismatch } from './findTotalMismatch';
import type { PlanContext } from './holdingTarget';
import { offsetTimestamp, type ImportMapping } from './importMapping';
import { planHoldingImport, type HoldingPlan } from './planHoldingImport';

/** Covers the included holdings. */
export interface ImportSummary {
  readonly holdingCount: number;
  readonly valuationCount: number;
  readonly cashFlowCount: number;
  readonly replacedValuationCount: number;
  readonly replacedCashFlowCount: number;
  readonly firstDate: CalendarDate | null;
  readonly lastDate: CalendarDate | null;
  /** The household's total after the import. */
  readonly total: Cents;
}

export interface ImportPlan {
  /** The holdings that have a readable record, left-out ones too. */
  readonly holdings: readonly HoldingPlan[];
  readonly problems: readonly RowProblem[];
  readonly summary: ImportSummary;
  readonly totalMismatch: TotalMismatch | undefined;
  readonly changes: ChangeSet;
}

async function createIdAllocator(
  household: Household,
  generateId: () => string,
): Promise<PlanContext['allocateId']> {
  const usedIds = new Set<string>();
  await forEachInSlices(household.holdings, holding => {
    const { valuations, cashFlows } = getHistory(household, holding.id);
    [...valuations, ...cashFlows].forEach(({ id }) => usedIds.add(id));
  });
  return preferredId => {
    if (preferredId === undefined || usedIds.has(preferredId)) {
      return generateId();
    }
    usedIds.add(preferredId);
    return preferredId;
  };
}

function planNewRows(
  included: readonly HoldingPlan[],
  { newAccounts, newPeople }: ImportMapping,
  now: string,
): ChangeSet {
  const holdings = included
    .filter(({ target }) => target.isNew)
    .map(({ target }, index) => ({
      ...target.holding,
      createdAt: offsetTimestamp(now, index),
    }));
  const accountIds = new Set(holdings.map(({ accountId }) => accountId));
  const accounts = [...newAccounts.values()].filter(({ id }) =>
    accountIds.has(id),
  );
  const people = holdings.length > 0 ? newPeople : [];
  return { saved: { people, accounts, holdings } };
}

async function calculateResultingTotal(
  included: readonly HoldingPlan[],
  { household, today }: PlanContext,
): Promise<Cents> {
  const figures = included.map(plan => plan.figures);
  const includedIds = new Set(figures.map(({ holding }) => holding.id));
  await forEachInSlices(
    household.holdings.filter(({ id }) => !includedIds.has(id)),
    holding => figures.push(getHoldingFigures(household, holding, today)),
  );
  return calculateTotal(figures);
}

function summarize(
  included: readonly HoldingPlan[],
  total: Cents,
): ImportSummary {
  const sum = (getCount: (plan: HoldingPlan) => number) =>
    included.reduce((count, plan) => count + getCount(plan), 0);
  const dates = included.flatMap(({ parsed: { valuations } }) => [
    valuations[0]?.date,
    valuations.at(-1)?.date,
  ]);
  return {
    holdingCount: included.length,
    valuationCount: sum(plan => plan.valuationCount),
    cashFlowCount: sum(plan => plan.parsed.cashFlows.length),
    replacedValuationCount: sum(plan => plan.replacedValuationCount),
    replacedCashFlowCount: sum(plan => plan.replacedCashFlowCount),
    firstDate: findEarliestDate(dates),
    lastDate: findLatestDate(dates),
    total,
  };
}

/** Returns the preview and the one change set that importing writes. */
export async function planImport(
  file: ParsedFile,
  mapping: ImportMapping,
  household: Household,
  editContext: EditContext,
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const context: PlanContext = {
    ...editContext,
    household,
    listsAllCashFlows: file.listsAllCashFlows,
    allocateId: await createIdAllocator(household, editContext.generateId),
  };
  const plans: HoldingPlan[] = [];
  await forEachInSlices(
    file.holdings,
    parsed => {
      const choice = mapping.choices.get(parsed.source.key);
      if (choice) {
        plans.push(
          planHoldingImport(parsed, choice, mapping.newAccounts, context),
        );
      }
    },
    onProgress,
  );

  const chosen = plans.filter(({ choice }) => choice.isIncluded);
  const holdings = plans.filter(
    ({ parsed }) => parsed.valuations.length + parsed.cashFlows.length > 0,
  );
  // A new holding cannot exist without a valuation.
  const included = holdings.filter(
    ({ choice, target, valuationCount }) =>
      choice.isIncluded && (valuationCount > 0 || !target.isNew),
  );
  return {
    holdings,
    problems: sortProblems([file, ...chosen].flatMap(part => part.problems)),
    summary: summarize(
      included,
      await calculateResultingTotal(included, context),
    ),
    totalMismatch: findTotalMismatch(holdings),
    changes: mergeChangeSets([
      planNewRows(included, mapping, context.now),
      ...included.map(({ changes }) => changes),
    ]),
  };
}
