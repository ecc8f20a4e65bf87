import type { BackupStore } from '../../services/BackupStore';
import { selectSettings } from '../selectors';
import { updateSettingsInBackground } from '../settings/updateSettings';
import type { AppThunk } from '../types';
import { BackupPreconditionError, toBackupFailure } from './backupFailure';

/** Runs `request` when online. A revoked grant also turns backup off. */
export function requestDrive<Result>(
  request: (backupStore: BackupStore) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    if (!(await services.network.isConnected())) {
      throw new BackupPreconditionError('offline');
    }
    try {
      return await request(services.backupStore);
    } catch (error) {
      const { backupEnabled } = selectSettings(getState());
      if (backupEnabled && toBackupFailure(error) === 'revoked') {
        await dispatch(updateSettingsInBackground({ backupEnabled: false }));
      }
      throw error;
    }
  };
}

/** Shows Google's consent screen, unless backup is on and so has a grant. */
export function connectDrive(): AppThunk {
  return async (dispatch, getState) => {
    if (selectSettings(getState()).backupEnabled) {
      return;
    }
    const result = await dispatch(requestDrive(store => store.connect()));
    if (result === 'denied') {
      throw new BackupPreconditionError('denied');
    }
  };
}

/** Signs out after `connectDrive`, unless the user went on to turn backup on. */
export function releaseDrive(): AppThunk {
  return async (_, getState, { services }) => {
    if (!selectSettings(getState()).backupEnabled) {
      // With backup off the grant is never used, so a failure has no effect.
      await services.backupStore.disconnect().catch(() => undefined);
    }
  };
}
