import { createBackupFile } from '../../backup/backupFile';
import {
  createBackupFileName,
  getUpdatableFileId,
} from '../../backup/backupPolicy';
import { loadBackupKey } from '../../backup/storedBackupKey';
import type { Settings } from '../../domain/household/settings';
import { createEditContext } from '../createEditContext';
import { selectSettings } from '../selectors';
import { updateSettingsInBackground } from '../settings/updateSettings';
import type { AppThunk, RootState } from '../types';
import { BackupPreconditionError, toBackupFailure } from './backupFailure';
import {
  getBackupContent,
  selectBackupProgress,
  selectCanSendBackup,
} from './backupSelectors';
import { backupEnded, backupProgressed } from './backupSlice';
import { requestDrive } from './driveAccess';

/** False after Disconnect, Erase or a new passphrase. */
function hasSameBackupSetup(earlier: Settings, current: Settings): boolean {
  return (
    current.backupEnabled &&
    current.kdfSalt === earlier.kdfSalt &&
    current.startedAt === earlier.startedAt
  );
}

/** Uploads the household of `snapshot`. Later edits stay unsent. */
function uploadSnapshot(snapshot: RootState): AppThunk {
  return async (dispatch, getState, { services }) => {
    const settings = selectSettings(snapshot);
    const { now, today } = createEditContext(services);
    const key = await loadBackupKey(services.keyStore, settings.kdfSalt);
    if (!key) {
      throw new BackupPreconditionError('missingKey');
    }

    await dispatch(
      requestDrive(async backupStore => {
        const content = await createBackupFile(
          services.crypto,
          getBackupContent(snapshot),
          key,
          fraction => dispatch(backupProgressed(fraction)),
        );
        if (!hasSameBackupSetup(settings, selectSettings(getState()))) {
          return;
        }
        const driveFileId = await backupStore.upload({
          content,
          fileName: createBackupFileName(today),
          fileId: getUpdatableFileId(settings, today),
        });
        await dispatch(
          updateSettingsInBackground(current =>
            hasSameBackupSetup(settings, current)
              ? {
                  driveFileId,
                  lastBackupAt: now,
                  lastBackupBytes: content.length,
                  backedUpRevision: settings.revision,
                  unsentSince:
                    current.revision > settings.revision ? now : null,
                }
              : {},
          ),
        );
      }),
    );
  };
}

/** Resolves to whether a backup ran without failure. Only one runs at a time. */
export function sendBackup(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const snapshot = getState();
    if (
      !selectCanSendBackup(snapshot) ||
      selectBackupProgress(snapshot) !== null
    ) {
      return false;
    }
    dispatch(backupProgressed(0));
    const failure = await dispatch(uploadSnapshot(snapshot)).then(
      () => null,
      toBackupFailure,
    );
    const isCurrent = hasSameBackupSetup(
      selectSettings(snapshot),
      selectSettings(getState()),
    );
    dispatch(backupEnded(isCurrent ? failure : null));
    return isCurrent && failure === null;
  };
}
