import { createSelector } from '@reduxjs/toolkit';
import { filterByOwner } from '../../domain/figures/holdingFigures';
import { calculateSummary } from '../../domain/figures/summary';
import type { RootState } from '../types';
import { selectAllHoldingFigures } from './figureSelectors';

/** A null `personId` selects the joint holdings. */
export const selectOwnerSummary = createSelector(
  [
    selectAllHoldingFigures,
    (_: RootState, personId: string | null) => personId,
  ],
  (holdings, personId) => calculateSummary(filterByOwner(holdings, personId)),
);
