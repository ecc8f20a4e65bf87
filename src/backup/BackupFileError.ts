export type BackupFileFailure =
  | 'tooLarge'
  /** Not JSON, truncated, or without the fields of a backup. */
  | 'malformed'
  /** `format` or `schemaVersion` is above what this release reads. */
  | 'newerVersion'
  /** A wrong passphrase and an altered ciphertext cannot be told apart. */
  | 'authenticationFailed'
  | 'invalidRow'
  | 'duplicateRow'
  | 'danglingReference';

export class BackupFileError extends Error {
  constructor(
    readonly failure: BackupFileFailure,
    message: string,
  ) {
    super(message);
    this.name = 'BackupFileError';
  }
}
