export interface RemoteBackup {
  readonly id: string;
  readonly name: string;
  readonly byteCount: number;
  /** An ISO 8601 timestamp. */
  readonly modifiedAt: string;
}

export interface BackupUpload {
  /** The encrypted backup file. It is ASCII JSON, so one character is one byte. */
  readonly content: string;
  readonly fileName: string;
  /** The file to update. With null, or when it is gone, a file is created. */
  readonly fileId: string | null;
}

export type BackupStoreFailure =
  /** The grant no longer exists. The only failure that turns backup off. */
  | 'revoked'
  | 'storageFull'
  | 'blockedByAdministrator'
  /** This build has no OAuth client id. */
  | 'notConfigured'
  /** The file to download no longer exists. */
  | 'notFound'
  /** The checksum after a transfer does not match. */
  | 'damagedTransfer'
  /** Offline, timed out, rate limited or a server error. */
  | 'unavailable';

export class BackupStoreError extends Error {
  constructor(
    readonly failure: BackupStoreFailure,
    message: string,
  ) {
    super(message);
    this.name = 'BackupStoreError';
  }
}

/** Remote storage for backup files. Every call rejects with BackupStoreError. */
export interface BackupStore {
  connect(): Promise<'connected' | 'denied'>;
  /** Newest first. */
  list(): Promise<RemoteBackup[]>;
  /** Returns the id of the file that was written. */
  upload(backup: BackupUpload): Promise<string>;
  download(fileId: string): Promise<string>;
  /** Signs this device out. Other devices keep their access. */
  disconnect(): Promise<void>;
}
