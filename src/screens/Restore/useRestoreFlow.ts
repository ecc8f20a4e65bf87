import { useEffect, useEffectEvent } from 'react';
import { useDriveConnection } from '../../hooks/useDriveConnection';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RemoteBackup } from '../../services/BackupStore';
import type { ProgressListener } from '../../services/progress';
import { toBackupFailure } from '../../store/backup/backupFailure';
import { selectUndoTimestamps } from '../../store/backup/backupSelectors';
import { enableBackup } from '../../store/backup/backupSetup';
import { restoreBackup } from '../../store/backup/restoreBackup';
import {
  decryptBackup,
  downloadBackup,
  listDriveBackups,
  pickBackup,
} from '../../store/backup/restoreSources';
import { discardUndoCopy, openUndoCopy } from '../../store/backup/undoCopies';
import { toastShown } from '../../store/toast/toastSlice';
import type {
  DecryptedBackup,
  RestoreCandidate,
  RestoreStep,
} from './restoreSteps';
import { useStepStack } from './useStepStack';

/** With `isUndo`, the flow starts at the preview of the newest undo copy. */
export function useRestoreFlow(isUndo: boolean) {
  const dispatch = useAppDispatch();
  const drive = useDriveConnection();
  const [newestUndoTimestamp] = useAppSelector(selectUndoTimestamps);
  const initialUndoTimestamp = isUndo ? newestUndoTimestamp : undefined;
  const { step, task, replaceStep, runTask } = useStepStack(
    initialUndoTimestamp ? [] : [{ name: 'source' }],
  );

  function listBackups() {
    const title = 'Looking for your backups';
    return runTask({ title, isCancellable: true }, async () => {
      await drive.connect();
      const backups = await dispatch(listDriveBackups());
      if (backups.length === 0) {
        // Android offers no choice of account while one is signed in.
        drive.release();
      }
      return { name: 'list', backups };
    });
  }

  function download(remoteBackup: RemoteBackup) {
    const title = 'Downloading the backup';
    return runTask({ title, isCancellable: true }, async () => {
      const backup = await dispatch(downloadBackup(remoteBackup));
      return { name: 'passphrase', backup, source: 'drive' };
    });
  }

  function pickFile() {
    const title = 'Opening the file';
    return runTask({ title, isCancellable: true }, async () => {
      const backup = await dispatch(pickBackup());
      return backup && { name: 'passphrase', backup, source: 'file' };
    });
  }

  function previewUndo(replacedAt: string) {
    const title = 'Opening your earlier data';
    return runTask({ title, isCancellable: true }, async onProgress => {
      const content = await dispatch(openUndoCopy(replacedAt, onProgress));
      const candidate = { content, source: 'undo', replacedAt } as const;
      return { name: 'preview', candidate };
    });
  }

  /** Resolves to false for a wrong passphrase, which keeps the step. */
  async function unlock(
    passphraseStep: Extract<RestoreStep, { name: 'passphrase' }>,
    passphrase: string,
    onProgress: ProgressListener,
  ): Promise<boolean> {
    const { backup, source } = passphraseStep;
    try {
      const { content, key } = await dispatch(
        decryptBackup(backup.file, passphrase, onProgress),
      );
      const candidate = { content, key, source, date: backup.date };
      replaceStep(passphraseStep, { name: 'preview', candidate });
    } catch (error) {
      const failure = toBackupFailure(error);
      if (failure === 'authenticationFailed') {
        return false;
      }
      replaceStep(passphraseStep, { name: 'failure', failure });
    }
    return true;
  }

  function restore(candidate: RestoreCandidate) {
    const title = 'Restoring your data';
    return runTask({ title, isCancellable: false }, async onProgress => {
      await dispatch(restoreBackup(candidate.content, onProgress));
      if (candidate.source === 'undo') {
        await dispatch(discardUndoCopy(candidate.replacedAt));
      }
      return { name: 'done', candidate };
    });
  }

  /** Resolves to whether backup is on, with the restored backup's passphrase. */
  async function turnOnBackup({
    source,
    key,
  }: DecryptedBackup): Promise<boolean> {
    if (source === 'file') {
      await drive.connect();
    }
    const isEnabled = await dispatch(enableBackup(key));
    if (isEnabled) {
      dispatch(toastShown({ message: 'Backup is on' }));
    }
    return isEnabled;
  }

  const handleMount = useEffectEvent(() => {
    if (initialUndoTimestamp) {
      void previewUndo(initialUndoTimestamp);
    }
  });
  useEffect(() => handleMount(), []);

  return {
    step,
    task,
    listBackups,
    download,
    pickFile,
    previewUndo,
    unlock,
    restore,
    turnOnBackup,
  };
}
