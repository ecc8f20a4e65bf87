import {
  buildCashFlows,
  findInitialContribution,
} from '../../../domain/holdings/records';
import type { CashFlow } from '../../../domain/household/entities';
import { toCents } from '../../../domain/numbers/money';
import type { RowProblem } from '../importProblems';
import type { ParsedHolding } from '../parseImportFile';
import type { ParsedCashFlow } from '../parseRecord';
import type { HoldingTarget, PlanContext } from './holdingTarget';
import { MATCH_BY_ID, matchRows } from './matchRows';

interface CashFlowPlan {
  readonly added: CashFlow[];
  readonly replaced: CashFlow[];
  readonly problems: RowProblem[];
}

function isUnchanged(row: ParsedCashFlow, stored: CashFlow): boolean {
  return (
    row.date === stored.date &&
    row.amount === toCents(stored.amount) &&
    (row.note === null || row.note === stored.note?.trim())
  );
}

/** Plans the cash flows that the file lists and the holding does not have. */
export function planFileCashFlows(
  parsed: ParsedHolding,
  { holding, history, isNew }: HoldingTarget,
  hasValuation: boolean,
  context: PlanContext,
): CashFlowPlan {
  const rows = parsed.cashFlows.filter(({ amount }) => amount !== 0n);
  // A holding has at most one initial contribution.
  const initialRow = rows.find(row => row.isInitialContribution);
  const storedInitial = findInitialContribution(history);
  const matches = matchRows<ParsedCashFlow, CashFlow>(rows, history.cashFlows, [
    MATCH_BY_ID,
    {
      getSourceKey: row => (row === initialRow ? 'initial' : undefined),
      getStoredKey: row => (row === storedInitial ? 'initial' : undefined),
    },
    {
      getSourceKey: ({ date, amount }) => `${date} ${amount}`,
      getStoredKey: ({ date, amount }) => `${date} ${toCents(amount)}`,
    },
  ]);

  const plan: CashFlowPlan = { added: [], replaced: [], problems: [] };
  for (const row of rows) {
    const stored = matches.get(row);
    if (stored && isUnchanged(row, stored)) {
      continue;
    }
    if (!hasValuation || (holding.archived && !isNew)) {
      plan.problems.push({
        line: row.line,
        code: hasValuation ? 'archivedHolding' : 'cashFlowWithoutValuation',
        holdingName: parsed.source.name,
      });
      continue;
    }
    const fields = {
      id: stored?.id ?? context.allocateId(row.id),
      holdingId: holding.id,
      date: row.date,
      amount: row.amount,
      note: row.note ?? stored?.note,
      isInitialContribution:
        stored?.isInitialContribution ?? (row === initialRow && !storedInitial),
    };
    (stored ? plan.replaced : plan.added).push(
      ...buildCashFlows(fields, context),
    );
  }
  return plan;
}
