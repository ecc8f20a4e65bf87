import {
  getHoldingFigures,
  type HoldingFigures,
} from '../../../domain/figures/holdingFigures';
import { applyChangeSet } from '../../../domain/household/applyChangeSet';
import {
  mergeChangeSets,
  type ChangeSet,
} from '../../../domain/household/changeSet';
import { EMPTY_HOUSEHOLD } from '../../../domain/household/household';
import type { RowProblem } from '../importProblems';
import type { ParsedHolding } from '../parseImportFile';
import {
  resolveTarget,
  type HoldingTarget,
  type PlanContext,
} from './holdingTarget';
import type { HoldingChoice, ImportMapping } from './importMapping';
import { planEstimates, type PaidInQuestion } from './planEstimates';
import { planFileCashFlows } from './planFileCashFlows';
import { planValuations } from './planValuations';

/** What including one holding of the file would write. */
export interface HoldingPlan {
  readonly parsed: ParsedHolding;
  readonly choice: HoldingChoice;
  readonly target: HoldingTarget;
  /** Valuations and cash flows only. */
  readonly changes: ChangeSet;
  /** The holding after the import. */
  readonly figures: HoldingFigures;
  readonly paidInQuestion: PaidInQuestion | undefined;
  /** The file's valuations that are usable, stored already or not. */
  readonly valuationCount: number;
  readonly replacedValuationCount: number;
  readonly replacedCashFlowCount: number;
  readonly problems: readonly RowProblem[];
}

/** Applies `changes` to this holding alone, so the cost is that of its rows. */
function previewFigures(
  { holding, account, history }: HoldingTarget,
  changes: ChangeSet,
  { today }: PlanContext,
): HoldingFigures {
  const household = {
    ...EMPTY_HOUSEHOLD,
    accounts: [account],
    histories: { [holding.id]: history },
  };
  return getHoldingFigures(applyChangeSet(household, changes), holding, today);
}

export function planHoldingImport(
  parsed: ParsedHolding,
  choice: HoldingChoice,
  newAccounts: ImportMapping['newAccounts'],
  context: PlanContext,
): HoldingPlan {
  const target = resolveTarget(parsed, choice, newAccounts, context);
  const valuations = planValuations(parsed, target, context);
  const hasValuation = !target.isNew || valuations.added.length > 0;
  const cashFlows = planFileCashFlows(parsed, target, hasValuation, context);
  const estimates = context.listsAllCashFlows
    ? undefined
    : planEstimates(
        {
          target,
          valuations,
          addedCashFlows:
            parsed.cashFlows.length > 0 ? cashFlows.added : undefined,
          totalPaidIn: choice.totalPaidIn,
        },
        context,
      );
  const saved = {
    valuations: [...valuations.added, ...valuations.replaced],
    cashFlows: [...cashFlows.added, ...cashFlows.replaced],
  };
  const changes = mergeChangeSets([{ saved }, estimates?.changes ?? {}]);
  return {
    parsed,
    choice,
    target,
    changes,
    figures: previewFigures(target, changes, context),
    paidInQuestion: estimates?.paidInQuestion,
    valuationCount: saved.valuations.length + valuations.unchangedCount,
    replacedValuationCount: valuations.replaced.length,
    replacedCashFlowCount: cashFlows.replaced.length,
    problems: [parsed.problems, valuations.problems, cashFlows.problems].flat(),
  };
}
