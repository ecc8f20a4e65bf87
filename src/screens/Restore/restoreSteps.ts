import type { BackupContent } from '../../backup/backupContent';
import type { BackupKey } from '../../backup/backupKey';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { RemoteBackup } from '../../services/BackupStore';
import type { BackupFailure } from '../../store/backup/backupFailure';
import type { EncryptedBackup } from '../../store/backup/restoreSources';

type BackupSource = 'drive' | 'file';

export interface DecryptedBackup {
  readonly source: BackupSource;
  readonly content: BackupContent;
  readonly date: CalendarDate | null;
  readonly key: BackupKey;
}

interface UndoCopy {
  readonly source: 'undo';
  readonly content: BackupContent;
  readonly replacedAt: string;
}

/** Validated data that the user can restore. */
export type RestoreCandidate = DecryptedBackup | UndoCopy;

export type RestoreStep =
  | { name: 'source' }
  | { name: 'list'; backups: readonly RemoteBackup[] }
  | { name: 'passphrase'; backup: EncryptedBackup; source: BackupSource }
  | { name: 'preview'; candidate: RestoreCandidate }
  | { name: 'done'; candidate: RestoreCandidate }
  | { name: 'failure'; failure: BackupFailure; retry?: () => void };

/** A running task, shown in place of the current step. */
export interface RestoreTask {
  readonly title: string;
  readonly isCancellable: boolean;
  readonly fraction?: number;
}
