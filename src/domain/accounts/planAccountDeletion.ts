import { mergeChangeSets, type ChangeSet } from '../household/changeSet';
import type { SavedView } from '../household/entities';
import { getById, getHistory, type Household } from '../household/household';
import { planFilterRemoval } from '../views/planFilterRemoval';
import { getAccountHoldings } from './getAccountHoldings';

export interface AccountDeletionSummary {
  readonly holdingCount: number;
  readonly openHoldingCount: number;
  readonly valuationCount: number;
  readonly cashFlowCount: number;
  /** The views whose account filter names no other account. */
  readonly deletedViews: readonly SavedView[];
}

export function planAccountDeletion(
  household: Household,
  accountId: string,
): ChangeSet {
  return mergeChangeSets([
    {
      deleted: {
        accounts: [getById(household.accounts, accountId)],
        holdings: getAccountHoldings(household, accountId),
      },
    },
    planFilterRemoval(household.views, 'accountIds', accountId),
  ]);
}

/** Describes what `planAccountDeletion` removes. */
export function summarizeAccountDeletion(
  household: Household,
  accountId: string,
): AccountDeletionSummary {
  const { holdings = [], views = [] } =
    planAccountDeletion(household, accountId).deleted ?? {};
  const histories = holdings.map(({ id }) => getHistory(household, id));
  return {
    holdingCount: holdings.length,
    openHoldingCount: holdings.filter(holding => !holding.archived).length,
    valuationCount: histories.flatMap(history => history.valuations).length,
    cashFlowCount: histories.flatMap(history => history.cashFlows).length,
    deletedViews: views,
  };
}
