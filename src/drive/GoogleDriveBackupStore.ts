import {
  BackupStoreError,
  type BackupStore,
  type BackupUpload,
  type RemoteBackup,
} from '../services/BackupStore';
import {
  DriveClient,
  type DriveClientOptions,
  type DriveRequest,
} from './DriveClient';
import {
  BACKUP_FIELDS,
  backupFileSchema,
  createTagProperties,
  FILES_PATH,
  findBackupFile,
  findOrCreateFolderId,
  getFilePath,
  isNotFoundError,
  listBackupFiles,
  type BackupFileMetadata,
} from './driveFiles';
import { parseResponseBody } from './driveResponses';
import { uploadResumable } from './uploadResumable';

interface GoogleDriveBackupStoreOptions extends DriveClientOptions {
  /** Returns the lowercase hexadecimal MD5 digest of the UTF-8 `text`. */
  readonly calculateMd5: (text: string) => string;
}

/** Keeps backups in the user's Google Drive, through the Drive v3 REST API. */
export class GoogleDriveBackupStore implements BackupStore {
  private readonly options: GoogleDriveBackupStoreOptions;
  private readonly client: DriveClient;

  constructor(options: GoogleDriveBackupStoreOptions) {
    this.options = options;
    this.client = new DriveClient(options);
  }

  connect(): Promise<'connected' | 'denied'> {
    return this.options.authorizer.requestConsent();
  }

  async list(): Promise<RemoteBackup[]> {
    const files = await listBackupFiles(this.client);
    return files.map(file => ({
      id: file.id,
      name: file.name,
      byteCount: file.size,
      modifiedAt: file.modifiedTime,
    }));
  }

  async upload({ content, fileName, fileId }: BackupUpload): Promise<string> {
    const request =
      fileId !== null && (await findBackupFile(this.client, fileId))
        ? createUpdateRequest(fileId, fileName)
        : createInsertRequest(
            await findOrCreateFolderId(this.client),
            fileName,
          );
    const file = await this.uploadContent(request, content);
    this.verifyChecksum(file, content);
    return file.id;
  }

  async download(fileId: string): Promise<string> {
    const file = await findBackupFile(this.client, fileId);
    if (!file) {
      throw new BackupStoreError(
        'notFound',
        `download: file "${fileId}" is trashed or does not exist`,
      );
    }
    const response = await this.client.send({
      url: getFilePath(fileId),
      params: { alt: 'media' },
      transferByteCount: file.size,
    });
    this.verifyChecksum(file, response.data);
    return response.data;
  }

  disconnect(): Promise<void> {
    return this.options.authorizer.signOut();
  }

  private async uploadContent(
    request: DriveRequest,
    content: string,
  ): Promise<BackupFileMetadata> {
    try {
      const response = await uploadResumable(this.client, request, content);
      return parseResponseBody(response, backupFileSchema);
    } catch (error) {
      // The session expired, or the file or its folder was just deleted. The
      // next upload looks both up again.
      throw isNotFoundError(error)
        ? new BackupStoreError('unavailable', `upload: ${String(error)}`)
        : error;
    }
  }

  /** Without this check, a damaged transfer looks like a wrong passphrase. */
  private verifyChecksum(file: BackupFileMetadata, content: string): void {
    const checksum = this.options.calculateMd5(content);
    if (checksum !== file.md5Checksum) {
      throw new BackupStoreError(
        'damagedTransfer',
        `verifyChecksum: file "${file.id}" has MD5 ${file.md5Checksum} in Drive and ${checksum} on this device`,
      );
    }
  }
}

function createInsertRequest(folderId: string, fileName: string): DriveRequest {
  return {
    method: 'POST',
    url: `/upload${FILES_PATH}`,
    params: { fields: BACKUP_FIELDS },
    data: {
      name: fileName,
      parents: [folderId],
      appProperties: createTagProperties('backup'),
    },
  };
}

function createUpdateRequest(fileId: string, fileName: string): DriveRequest {
  return {
    method: 'PATCH',
    url: `/upload${getFilePath(fileId)}`,
    params: { fields: BACKUP_FIELDS },
    data: { name: fileName },
  };
}
