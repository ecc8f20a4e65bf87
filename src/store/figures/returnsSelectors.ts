import { createSelector } from '@reduxjs/toolkit';
import { calculateBalanceSheet } from '../../domain/returns/allocation';
import { calculateAnnualRate } from '../../domain/returns/annualRate';
import {
  calculateOpeningGain,
  listGrowthByHolding,
} from '../../domain/returns/growth';
import { getPeriod } from '../../domain/returns/period';
import { calculatePeriodBreakdown } from '../../domain/returns/periodBreakdown';
import { selectToday } from '../selectors';
import { selectScopeHoldings, selectTimeRange } from './figureSelectors';

/** The dates of the chosen time range. */
export const selectPeriod = createSelector(
  [selectScopeHoldings, selectTimeRange, selectToday],
  getPeriod,
);

export const selectPeriodBreakdown = createSelector(
  [selectScopeHoldings, selectPeriod],
  calculatePeriodBreakdown,
);

export const selectPeriodAnnualRate = createSelector(
  [selectScopeHoldings, selectPeriod],
  calculateAnnualRate,
);

export const selectGrowthByHolding = createSelector(
  [selectScopeHoldings, selectPeriod],
  listGrowthByHolding,
);

export const selectOpeningGain = createSelector(
  [selectScopeHoldings, selectToday],
  calculateOpeningGain,
);

export const selectBalanceSheet = createSelector(
  [selectScopeHoldings],
  calculateBalanceSheet,
);
