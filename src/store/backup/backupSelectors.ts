import type { BackupContent } from '../../backup/backupContent';
import {
  areChangesOverdue,
  hasDataToBackUp,
  hasUnsentChanges,
  isFirstBackupDue,
  isGrantRevoked,
} from '../../backup/backupPolicy';
import { toHouseholdTables } from '../../domain/household/household';
import {
  selectHousehold,
  selectLoadStatus,
  selectPreferences,
  selectSettings,
  selectToday,
} from '../selectors';
import type { RootState } from '../types';
import type { BackupFailure } from './backupFailure';

export type BackupIssue = BackupFailure | 'overdue';

export const selectBackupProgress = (state: RootState) => state.backup.progress;
export const selectUndoTimestamps = (state: RootState) =>
  state.backup.undoTimestamps;
export const selectHasDataToBackUp = (state: RootState) =>
  hasDataToBackUp(selectHousehold(state));

export function selectIsDatabaseUnreadable(state: RootState): boolean {
  const loadStatus = selectLoadStatus(state);
  return loadStatus === 'unreadable' || loadStatus === 'newerSchema';
}

/** Copies every row list, so it is for thunks and not for components. */
export function getBackupContent(state: RootState): BackupContent {
  return {
    baseCurrency: selectSettings(state).baseCurrency,
    tables: toHouseholdTables(selectHousehold(state)),
  };
}

export function selectCanSendBackup(state: RootState): boolean {
  return (
    selectLoadStatus(state) === 'ready' &&
    selectSettings(state).backupEnabled &&
    selectHasDataToBackUp(state)
  );
}

export function selectIsBackupPending(state: RootState): boolean {
  return selectCanSendBackup(state) && hasUnsentChanges(selectSettings(state));
}

/** Returns what is wrong with a backup that the user has turned on. */
export function selectBackupIssue(state: RootState): BackupIssue | null {
  const settings = selectSettings(state);
  if (isGrantRevoked(settings)) {
    return 'revoked';
  }
  if (!selectCanSendBackup(state)) {
    return null;
  }
  const { failure, progress } = state.backup;
  const isRetriedAutomatically =
    failure === 'offline' || failure === 'unavailable';
  const isOverdue =
    areChangesOverdue(settings, selectToday(state)) &&
    (isRetriedAutomatically || (failure === null && progress === null));
  return isOverdue ? 'overdue' : failure;
}

export function selectIsBackupReminderDue(state: RootState): boolean {
  const settings = selectSettings(state);
  return (
    !settings.backupEnabled &&
    !selectPreferences(state).isBackupReminderDismissed &&
    selectHasDataToBackUp(state) &&
    isFirstBackupDue(settings, selectToday(state))
  );
}
