import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { TIME_RANGES } from '../../domain/figures/timeRange';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** A missing or unknown stored value becomes its default. */
export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  areAmountsHidden: z.boolean().catch(false),
  /** Shared by the charts and Returns. */
  period: z.enum(TIME_RANGES).catch('All'),
  isBackupReminderDismissed: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const slice = createSlice({
  name: 'preferences',
  initialState: preferencesSchema.parse({}),
  reducers: {
    preferencesChanged: (
      state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const preferencesReducer = slice.reducer;
export const { preferencesChanged } = slice.actions;
