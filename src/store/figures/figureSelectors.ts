import { createSelector } from '@reduxjs/toolkit';
import { groupAccountsByType } from '../../domain/figures/accountGroups';
import { calculateChartPoints } from '../../domain/figures/chartPoints';
import { calculateGoal } from '../../domain/figures/goal';
import {
  filterByView,
  listHoldingFigures,
} from '../../domain/figures/holdingFigures';
import {
  calculateSummary,
  calculateTotalChange,
} from '../../domain/figures/summary';
import { EVERYTHING_FILTER } from '../../domain/figures/viewFilter';
import { findById } from '../../domain/household/household';
import { calculateAnnualRate } from '../../domain/returns/annualRate';
import { getPeriod } from '../../domain/returns/period';
import {
  selectAccounts,
  selectHousehold,
  selectPreferences,
  selectToday,
  selectViews,
} from '../selectors';
import type { RootState } from '../types';

/**
 * The holdings that a figure covers; `{}` is Everything. Results are cached by
 * these ids, with an entry per scope, so the object can be written inline.
 */
export interface Scope {
  readonly viewId?: string;
  readonly accountId?: string;
  readonly holdingId?: string;
}

export const selectTimeRange = (state: RootState) =>
  selectPreferences(state).period;

export const selectAllHoldingFigures = createSelector(
  [selectHousehold, selectToday],
  listHoldingFigures,
);

/** Undefined for Everything, and for a view that was deleted. */
export const selectScopeView = (state: RootState, { viewId }: Scope) =>
  findById(selectViews(state), viewId);

const selectViewFilter = (state: RootState, scope: Scope) =>
  selectScopeView(state, scope) ?? EVERYTHING_FILTER;

/** In creation order, closed holdings included. */
export const selectScopeHoldings = createSelector(
  [
    selectAllHoldingFigures,
    selectViewFilter,
    (_: RootState, scope: Scope) => scope.accountId,
    (_: RootState, scope: Scope) => scope.holdingId,
  ],
  (holdings, filter, accountId, holdingId) =>
    filterByView(holdings, filter).filter(
      ({ holding }) =>
        (accountId === undefined || holding.accountId === accountId) &&
        (holdingId === undefined || holding.id === holdingId),
    ),
);

/** Undefined once the holding is deleted. */
export const selectHoldingFigures = (state: RootState, holdingId: string) =>
  selectAllHoldingFigures(state).find(row => row.holding.id === holdingId);

export const selectSummary = createSelector(
  [selectScopeHoldings],
  calculateSummary,
);

export const selectTotalChange = createSelector(
  [selectScopeHoldings],
  calculateTotalChange,
);

export const selectChartPoints = createSelector(
  [selectScopeHoldings, selectToday],
  calculateChartPoints,
);

export const selectAccountGroups = createSelector(
  [selectAccounts, selectScopeHoldings, selectViewFilter],
  groupAccountsByType,
);

export const selectGoal = createSelector(
  [selectScopeView, selectSummary, selectToday],
  (view, { total }, today) => (view ? calculateGoal(view, total, today) : null),
);

/** The yearly return over all time. */
export const selectAnnualRate = createSelector(
  [selectScopeHoldings, selectToday],
  (holdings, today) =>
    calculateAnnualRate(holdings, getPeriod(holdings, 'All', today)),
);
