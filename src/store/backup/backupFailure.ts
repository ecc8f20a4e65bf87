import {
  BackupFileError,
  type BackupFileFailure,
} from '../../backup/BackupFileError';
import {
  BackupStoreError,
  type BackupStoreFailure,
} from '../../services/BackupStore';

export type BackupFailure =
  | BackupStoreFailure
  | BackupFileFailure
  | 'offline'
  /** The user declined Google's consent screen. */
  | 'denied'
  /** The keychain no longer holds the key. */
  | 'missingKey'
  /** A file, the database or the keychain could not be read or written. */
  | 'deviceStorage';

/** A failure that the store detects itself, before Drive or a file is read. */
export class BackupPreconditionError extends Error {
  constructor(readonly failure: 'offline' | 'denied' | 'missingKey') {
    super(`Backup precondition failed: "${failure}"`);
    this.name = 'BackupPreconditionError';
  }
}

export function toBackupFailure(error: unknown): BackupFailure {
  return error instanceof BackupStoreError ||
    error instanceof BackupFileError ||
    error instanceof BackupPreconditionError
    ? error.failure
    : 'deviceStorage';
}
