import { deriveBackupKey, type BackupKey } from '../../backup/backupKey';
import { loadBackupKey, storeBackupKey } from '../../backup/storedBackupKey';
import { advanceRevision } from '../../domain/household/settings';
import { selectSettings } from '../selectors';
import { updateSettings } from '../settings/updateSettings';
import type { AppThunk } from '../types';
import { backupFailureCleared } from './backupSlice';
import { sendBackup } from './sendBackup';

/** Derives a key with a new salt. */
export function createKey(passphrase: string): AppThunk<Promise<BackupKey>> {
  return (_, __, { services }) => deriveBackupKey(services.crypto, passphrase);
}

export function loadKey(): AppThunk<Promise<BackupKey | null>> {
  return (_, getState, { services }) =>
    loadBackupKey(services.keyStore, selectSettings(getState()).kdfSalt);
}

/**
 * Turns backup on with `key`, or changes its key, and starts a new Drive file.
 * Drive must be connected. Resolves to whether the settings were saved.
 */
export function enableBackup(key: BackupKey): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { services }) => {
    // A keychain item that cannot be read must still be replaceable.
    const previousKey = await dispatch(loadKey()).catch(() => null);
    await storeBackupKey(services.keyStore, key);
    const now = services.clock.getNow().toISOString();
    const isSaved = await dispatch(
      updateSettings(settings => ({
        ...advanceRevision(settings, now, true),
        backupEnabled: true,
        kdfSalt: key.salt,
        driveFileId: null,
        unsentSince: now,
      })),
    );
    if (isSaved) {
      dispatch(backupFailureCleared());
      void dispatch(sendBackup());
    } else if (previousKey) {
      await storeBackupKey(services.keyStore, previousKey);
    }
    return isSaved;
  };
}

/** Signs this phone out and forgets its key. Drive's files remain. */
export function disconnectBackup(): AppThunk<Promise<boolean>> {
  return async (dispatch, _, { services }) => {
    const isSaved = await dispatch(
      updateSettings({
        backupEnabled: false,
        kdfSalt: null,
        driveFileId: null,
      }),
    );
    if (isSaved) {
      // With the salt gone, a key or a grant that remains is never used.
      await Promise.allSettled([
        services.keyStore.clear(),
        services.backupStore.disconnect(),
      ]);
    }
    return isSaved;
  };
}
