import { useState } from 'react';
import type { BackupKey } from '../../backup/backupKey';
import { useDriveConnection } from '../../hooks/useDriveConnection';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useAppDispatch } from '../../hooks/useStore';
import {
  toBackupFailure,
  type BackupFailure,
} from '../../store/backup/backupFailure';
import { enableBackup, loadKey } from '../../store/backup/backupSetup';
import { shareBackupFile } from '../../store/backup/shareBackupFile';
import { toastShown } from '../../store/toast/toastSlice';
import type { PassphrasePurpose } from './PassphraseSheet';

/** The Backup screen's actions that take several steps. */
export function useBackupActions() {
  const dispatch = useAppDispatch();
  const drive = useDriveConnection();
  const [sheet, setSheet] = useState<PassphrasePurpose | 'disconnect' | null>(
    null,
  );
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const [fileProgress, setFileProgress] = useState<number | null>(null);

  function reportFailure(task: () => Promise<void>): Promise<void> {
    setFailure(null);
    return task().catch(error => setFailure(toBackupFailure(error)));
  }

  async function turnOn() {
    await drive.connect();
    // The key outlives a revoked grant, so reconnecting asks for nothing.
    const key = await dispatch(loadKey());
    if (key) {
      await dispatch(enableBackup(key));
    } else {
      setSheet('turnOn');
    }
  }

  async function shareFile(key: BackupKey) {
    setFileProgress(0);
    try {
      await dispatch(shareBackupFile(key, setFileProgress));
    } finally {
      setFileProgress(null);
    }
  }

  async function saveFile() {
    const key = await dispatch(loadKey());
    if (key) {
      await shareFile(key);
    } else {
      setSheet('saveFile');
    }
  }

  async function submitKey(key: BackupKey) {
    if (sheet === 'saveFile') {
      setSheet(null);
      await reportFailure(() => shareFile(key));
    } else if (await dispatch(enableBackup(key))) {
      setSheet(null);
      if (sheet === 'change') {
        dispatch(toastShown({ message: 'Passphrase changed' }));
      }
    }
  }

  function closeSheet() {
    setSheet(null);
    drive.release();
  }

  const connection = useSingleFlight(() => reportFailure(turnOn));
  const fileSaving = useSingleFlight(() => reportFailure(saveFile));

  return {
    sheet,
    failure,
    fileProgress,
    isConnecting: connection.isPending,
    turnOn: connection.run,
    saveFile: fileSaving.run,
    submitKey,
    openSheet: setSheet,
    closeSheet,
  };
}
