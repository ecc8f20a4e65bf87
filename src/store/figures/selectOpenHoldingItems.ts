import { createSelector } from '@reduxjs/toolkit';
import { listOpenHoldingsByAccount } from '../../domain/accounts/listOpenHoldingsByAccount';
import { selectScopeHoldings } from './figureSelectors';

export const selectOpenHoldingItems = createSelector(
  [selectScopeHoldings],
  listOpenHoldingsByAccount,
);
