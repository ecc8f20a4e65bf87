import { createSelector } from '@reduxjs/toolkit';
import { createAmountFormatters } from '../domain/formatting/amountFormatters';
import { createDateFormatters } from '../domain/formatting/dateFormatters';
import type { RegionSettings } from '../domain/regionSettings';
import {
  selectPreferences,
  selectSettings,
  selectToday,
} from '../store/selectors';
import type { RootState } from '../store/types';
import { useServices } from './useServices';
import { useAppSelector } from './useStore';

// Creating Intl objects is slow, so all components share one set.
const selectFormatters = createSelector(
  [
    (_: RootState, region: RegionSettings) => region,
    (state: RootState) => selectSettings(state).baseCurrency,
    (state: RootState) => selectPreferences(state).areAmountsHidden,
    selectToday,
  ],
  (region, currency, areAmountsHidden, today) => ({
    ...createAmountFormatters(region, currency, areAmountsHidden),
    ...createDateFormatters(region, today),
  }),
);

export type Formatters = ReturnType<typeof selectFormatters>;

/** Every amount on screen goes through these, so Hide amounts covers it. */
export function useFormatters(): Formatters {
  const { region } = useServices();
  return useAppSelector(state => selectFormatters(state, region));
}
