import { useState } from 'react';
import {
  getHoldingKind,
  type HoldingKind,
} from '../domain/figures/holdingKind';
import type { SchemaContext } from '../domain/forms/holdingSchemas';
import { describeRefusal } from '../domain/holdings/describeRefusal';
import { isRefusal, type HoldingPlan } from '../domain/holdings/refusal';
import type { Holding } from '../domain/household/entities';
import {
  getById,
  getHistory,
  type HoldingHistory,
  type Household,
} from '../domain/household/household';
import { commitEdit, type CommitOptions } from '../store/household/commitEdit';
import { selectHousehold, selectToday } from '../store/selectors';
import { toastShown } from '../store/toast/toastSlice';
import { useFormatters } from './useFormatters';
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

/**
 * Returns a function that saves a plan and resolves to whether it did. Forms
 * show their own refusals. The toast covers one that arose since the form
 * opened, such as a date that a time zone change put after today.
 */
export function useCommitPlan() {
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();

  return async (plan: HoldingPlan, options?: CommitOptions) => {
    let isRefused = false;
    const isWritten = await dispatch(
      commitEdit((household, context) => {
        const result = plan(household, context);
        if (!isRefusal(result)) {
          return result;
        }
        isRefused = true;
        dispatch(toastShown({ message: describeRefusal(result, formatDate) }));
        return {};
      }, options),
    );
    return isWritten && !isRefused;
  };
}
