import { combineReducers } from '@reduxjs/toolkit';
import { backupReducer } from './backup/backupSlice';
import { bulkUpdateReducer } from './bulkUpdate/bulkUpdateSlice';
import { householdReducer } from './household/householdSlice';
import { lockReducer } from './lock/lockSlice';
import { preferencesReducer } from './preferences/preferencesSlice';
import { sessionReducer } from './session/sessionSlice';
import { settingsReducer } from './settings/settingsSlice';
import { toastReducer } from './toast/toastSlice';

export const rootReducer = combineReducers({
  backup: backupReducer,
  bulkUpdate: bulkUpdateReducer,
  household: householdReducer,
  lock: lockReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
  settings: settingsReducer,
  toast: toastReducer,
});
