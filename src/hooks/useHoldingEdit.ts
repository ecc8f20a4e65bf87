import { useState } from 'react';
import {
  getHoldingKind,
  type HoldingKind,
} from '../domain/figures/holdingKind';
import type { SchemaContext } from '../domain/forms/holdingSchemas';
import { requireChangeSet, type HoldingPlan } from '../domain/holdings/refusal';
import type { Holding } from '../domain/household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../domain/household/household';
import { commitEdit, type CommitOptions } from '../store/household/commitEdit';
import { selectHousehold, selectToday } from '../store/selectors';
import { useServices } from './useServices';
import { useAppDispatch, useAppSelector } from './useStore';

export interface HoldingSnapshot {
  readonly household: Household;
  readonly holding: Holding;
  readonly history: HoldingHistory;
  readonly kind: HoldingKind;
}

/**
 * Returns the holding as it was when the form opened, so that the form does not
 * plan against its own saved result while it closes.
 */
export function useHoldingSnapshot(holdingId: string): HoldingSnapshot {
  const [household] = useState(useAppSelector(selectHousehold));
  const holding = getById(household.holdings, holdingId);
  const account = getById(household.accounts, holding.accountId);
  return {
    household,
    holding,
    history: getHistory(household, holdingId),
    kind: getHoldingKind(holding, account),
  };
}

export function useSchemaContext(): SchemaContext {
  return {
    separators: useServices().region,
    today: useAppSelector(selectToday),
  };
}

/** Returns a function that saves a plan that is known not to refuse. */
export function useCommitPlan() {
  const dispatch = useAppDispatch();
  return (plan: HoldingPlan, options?: CommitOptions) =>
    dispatch(
      commitEdit(
        (household, context) => requireChangeSet(plan(household, context)),
        options,
      ),
    );
}
