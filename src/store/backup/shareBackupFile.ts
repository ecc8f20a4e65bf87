import { createBackupFile } from '../../backup/backupFile';
import type { BackupKey } from '../../backup/backupKey';
import { createBackupFileName } from '../../backup/backupPolicy';
import type { ProgressListener } from '../../services/progress';
import { updatePreferences } from '../preferences/preferenceThunks';
import { selectToday } from '../selectors';
import { toastShown } from '../toast/toastSlice';
import type { AppThunk } from '../types';
import { getBackupContent } from './backupSelectors';

/** Opens the share sheet with an encrypted backup. Uses no network. */
export function shareBackupFile(
  key: BackupKey,
  onProgress: ProgressListener,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const result = await services.files.shareFile({
      fileName: createBackupFileName(selectToday(state)),
      mimeType: 'application/json',
      content: await createBackupFile(
        services.crypto,
        getBackupContent(state),
        key,
        onProgress,
      ),
    });
    if (result === 'shared') {
      dispatch(updatePreferences({ isBackupReminderDismissed: true }));
      dispatch(toastShown({ message: 'Backup file created' }));
    }
  };
}
