import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../domain/household/settings';
import { changesCommitted, householdLoaded } from '../household/householdSlice';

const initialState: Settings = {
  baseCurrency: 'USD',
  startedAt: null,
  appLock: false,
  backupEnabled: false,
  lastBackupAt: null,
  lastBackupBytes: null,
  driveFileId: null,
  kdfSalt: null,
  revision: 0,
  backedUpRevision: 0,
  destructiveRevision: 0,
  unsentSince: null,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsStored: (_, action: PayloadAction<Settings>) => action.payload,
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(householdLoaded, changesCommitted),
      (_, action) => action.payload.settings,
    ),
});

export const settingsReducer = slice.reducer;
export const { settingsStored } = slice.actions;
