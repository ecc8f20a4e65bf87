import {
  BackupStoreError,
  type BackupStore,
  type BackupStoreFailure,
  type BackupUpload,
  type RemoteBackup,
} from '../../src/services/BackupStore';
import type { Clock } from '../../src/services/Services';

export interface StoredBackup extends RemoteBackup {
  readonly content: string;
}

/** The files of one Google account by id. Two devices can share one. */
export type FakeDrive = Map<string, StoredBackup>;

interface FakeBackupStoreOptions {
  readonly clock: Clock;
  readonly drive: FakeDrive;
  readonly generateId: () => string;
  readonly network: { readonly isOnline: boolean };
}

export class FakeBackupStore implements BackupStore {
  /** Every call in order, failed ones included. */
  readonly calls: (keyof BackupStore)[] = [];
  /** While set, every call except `disconnect` rejects with this failure. */
  failure: BackupStoreFailure | null = null;
  /** Makes `connect` return "denied". */
  isAccessDenied = false;
  /** Set by `connect`. Without it, transfers reject with "revoked". */
  hasGrant = false;
  delayMs = 0;
  private resumption: Promise<void> = Promise.resolve();

  constructor(private readonly options: FakeBackupStoreOptions) {}

  /** The stored files, newest first. */
  get files(): StoredBackup[] {
    return [...this.options.drive.values()]
      .reverse()
      .sort((first, second) =>
        second.modifiedAt.localeCompare(first.modifiedAt),
      );
  }

  /** Stores a file without a call, as another device would, and returns its id. */
  putFile(
    name: string,
    content: string,
    id = this.options.generateId(),
  ): string {
    this.options.drive.set(id, {
      id,
      name,
      content,
      byteCount: content.length,
      modifiedAt: this.options.clock.getNow().toISOString(),
    });
    return id;
  }

  /** Removes the grant, as the user can in their Google account. */
  revokeGrant(): void {
    this.hasGrant = false;
  }

  /** Keeps calls pending until the returned function is called. */
  pauseCalls(): () => void {
    let resumeCalls = () => {};
    this.resumption = new Promise(resolve => {
      resumeCalls = resolve;
    });
    return resumeCalls;
  }

  async connect(): Promise<'connected' | 'denied'> {
    await this.beginCall('connect');
    if (this.isAccessDenied) {
      return 'denied';
    }
    this.hasGrant = true;
    return 'connected';
  }

  async list(): Promise<RemoteBackup[]> {
    await this.beginAuthorizedCall('list');
    return this.files.map(({ id, name, byteCount, modifiedAt }) => ({
      id,
      name,
      byteCount,
      modifiedAt,
    }));
  }

  async upload({ content, fileName, fileId }: BackupUpload): Promise<string> {
    await this.beginAuthorizedCall('upload');
    const isUpdate = fileId !== null && this.options.drive.has(fileId);
    return this.putFile(fileName, content, isUpdate ? fileId : undefined);
  }

  async download(fileId: string): Promise<string> {
    await this.beginAuthorizedCall('download');
    const file = this.options.drive.get(fileId);
    if (!file) {
      throw new BackupStoreError(
        'notFound',
        `FakeBackupStore: no file has id "${fileId}"`,
      );
    }
    return file.content;
  }

  async disconnect(): Promise<void> {
    this.calls.push('disconnect');
    this.hasGrant = false;
  }

  private async beginCall(method: keyof BackupStore): Promise<void> {
    this.calls.push(method);
    await this.resumption;
    if (this.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.delayMs));
    }
    const failure = this.options.network.isOnline
      ? this.failure
      : 'unavailable';
    if (failure) {
      throw new BackupStoreError(
        failure,
        `FakeBackupStore: injected failure "${failure}" in ${method}`,
      );
    }
  }

  private async beginAuthorizedCall(method: keyof BackupStore): Promise<void> {
    await this.beginCall(method);
    if (!this.hasGrant) {
      throw new BackupStoreError(
        'revoked',
        `FakeBackupStore: ${method} was called without a grant`,
      );
    }
  }
}
