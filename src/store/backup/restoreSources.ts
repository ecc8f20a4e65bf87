import type { BackupContent } from '../../backup/backupContent';
import {
  assertBackupSize,
  decryptBackupFile,
  parseBackupFile,
  type BackupFile,
} from '../../backup/backupFile';
import { deriveBackupKey, type BackupKey } from '../../backup/backupKey';
import { getDateFromFileName } from '../../backup/backupPolicy';
import { readPickedBackupFile } from '../../backup/readPickedBackupFile';
import {
  toCalendarDate,
  type CalendarDate,
} from '../../domain/dates/calendarDate';
import type { RemoteBackup } from '../../services/BackupStore';
import type { ProgressListener } from '../../services/progress';
import type { AppThunk } from '../types';
import { requestDrive } from './driveAccess';

export interface EncryptedBackup {
  readonly file: BackupFile;
  /** A file holds no date, so this is null when its name has none either. */
  readonly date: CalendarDate | null;
}

export function listDriveBackups(): AppThunk<Promise<RemoteBackup[]>> {
  return requestDrive(backupStore => backupStore.list());
}

export function downloadBackup({
  id,
  byteCount,
  modifiedAt,
}: RemoteBackup): AppThunk<Promise<EncryptedBackup>> {
  return async dispatch => {
    assertBackupSize(byteCount);
    const text = await dispatch(
      requestDrive(backupStore => backupStore.download(id)),
    );
    return {
      file: await parseBackupFile(text),
      date: toCalendarDate(new Date(modifiedAt)),
    };
  };
}

/** Resolves to null when the user cancels. */
export function pickBackup(): AppThunk<Promise<EncryptedBackup | null>> {
  return async (_, __, { services }) => {
    const pickedFile = await services.files.pickFile();
    return (
      pickedFile && {
        file: await readPickedBackupFile(pickedFile),
        date: getDateFromFileName(pickedFile.fileName),
      }
    );
  };
}

export function decryptBackup(
  file: BackupFile,
  passphrase: string,
  onProgress: ProgressListener,
): AppThunk<Promise<{ content: BackupContent; key: BackupKey }>> {
  return async (_, __, { services }) => {
    const key = await deriveBackupKey(services.crypto, passphrase, file.salt);
    return {
      content: await decryptBackupFile(services.crypto, file, key, onProgress),
      key,
    };
  };
}
