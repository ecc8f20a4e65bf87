import {
  canBeCashBalance,
  getHoldingDefaults,
} from '../../../domain/holdings/planHolding';
import type { EditContext } from '../../../domain/household/changeSet';
import type { Account, Holding } from '../../../domain/household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../../../domain/household/household';
import type { ParsedHolding } from '../parseImportFile';
import type { HoldingChoice, ImportMapping } from './importMapping';

/** The stored or new holding that a holding of the file is written to. */
export interface HoldingTarget {
  readonly holding: Holding;
  readonly account: Account;
  readonly history: HoldingHistory;
  readonly isNew: boolean;
}

export interface PlanContext extends EditContext {
  readonly household: Household;
  readonly listsAllCashFlows: boolean;
  /** Returns the file's id of a record when no other row has it. */
  readonly allocateId: (preferredId: string | undefined) => string;
}

export function resolveTarget(
  { source, valuations }: ParsedHolding,
  choice: HoldingChoice,
  newAccounts: ImportMapping['newAccounts'],
  { household, now }: PlanContext,
): HoldingTarget {
  if (choice.storedHoldingId !== null) {
    const holding = getById(household.holdings, choice.storedHoldingId);
    return {
      holding,
      account: getById(household.accounts, holding.accountId),
      history: getHistory(household, holding.id),
      isNew: false,
    };
  }

  const account =
    newAccounts.get(choice.accountId) ??
    getById(household.accounts, choice.accountId);
  const hasUnits = valuations.some(({ units }) => units !== null);
  const fileMode = source.mode ?? (hasUnits ? 'units' : 'valued');
  const mode = account.type === 'loan' ? 'valued' : fileMode;
  const isCashBalance =
    choice.isCashBalance ?? getHoldingDefaults(account).isCashBalance;
  const holding: Holding = {
    id: choice.newHoldingId,
    accountId: account.id,
    name: source.name,
    symbol: source.symbol ?? null,
    mode,
    ownerPersonId: choice.ownerPersonId,
    // A closed holding is read-only, so it must not keep a value.
    archived: !!source.archived && valuations.at(-1)?.value === '0.00',
    isCashBalance: isCashBalance && canBeCashBalance(account, mode),
    createdAt: now,
  };
  return {
    holding,
    account,
    history: getHistory(household, holding.id),
    isNew: true,
  };
}
