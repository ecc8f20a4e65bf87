import { z } from 'zod';
import { BackupStoreError } from '../services/BackupStore';
import type { DriveClient } from './DriveClient';
import { parseResponseBody } from './driveResponses';

export const FILES_PATH = '/drive/v3/files';

const FOLDER_NAME = 'Kinworth backups';
const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

/** Users can rename and move files, so a private property identifies ours. */
const TAG_KEY = 'kinworth';
type Tag = 'folder' | 'backup';

export const BACKUP_FIELDS = 'id,name,size,modifiedTime,md5Checksum';

const folderSchema = z.object({ id: z.string() });

export const backupFileSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.string().transform(Number),
  modifiedTime: z.string(),
  md5Checksum: z.string(),
});

export type BackupFileMetadata = z.infer<typeof backupFileSchema>;

export function createTagProperties(tag: Tag): Record<string, string> {
  return { [TAG_KEY]: tag };
}

export function getFilePath(fileId: string): string {
  return `${FILES_PATH}/${encodeURIComponent(fileId)}`;
}

async function listTaggedFiles<Metadata>(
  client: DriveClient,
  query: { tag: Tag; fields: string; orderBy: string },
  fileSchema: z.ZodType<Metadata>,
): Promise<Metadata[]> {
  const pageSchema = z.object({
    nextPageToken: z.string().optional(),
    files: z.array(fileSchema).default([]),
  });
  const files: Metadata[] = [];
  let pageToken: string | undefined;
  // Drive can return an empty page before the last one.
  do {
    const response = await client.send({
      url: FILES_PATH,
      params: {
        q: `appProperties has { key='${TAG_KEY}' and value='${query.tag}' } and trashed=false`,
        fields: `nextPageToken,files(${query.fields})`,
        orderBy: query.orderBy,
        pageToken,
      },
    });
    const page = parseResponseBody(response, pageSchema);
    files.push(...page.files);
    pageToken = page.nextPageToken;
  } while (pageToken !== undefined);
  return files;
}

/** Returns the backups in every folder, newest first. */
export function listBackupFiles(
  client: DriveClient,
): Promise<BackupFileMetadata[]> {
  return listTaggedFiles(
    client,
    { tag: 'backup', fields: BACKUP_FIELDS, orderBy: 'modifiedTime desc' },
    backupFileSchema,
  );
}

/** Returns null when the file is trashed, deleted or not ours to access. */
export async function findBackupFile(
  client: DriveClient,
  fileId: string,
): Promise<BackupFileMetadata | null> {
  try {
    const response = await client.send({
      url: getFilePath(fileId),
      params: { fields: `${BACKUP_FIELDS},trashed` },
    });
    const file = parseResponseBody(
      response,
      backupFileSchema.extend({ trashed: z.boolean() }),
    );
    return file.trashed ? null : file;
  } catch (error) {
    if (isNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof BackupStoreError && error.failure === 'notFound';
}

/** Two devices can each create a folder. Both then use the oldest. */
export async function findOrCreateFolderId(
  client: DriveClient,
): Promise<string> {
  const [oldestFolder] = await listTaggedFiles(
    client,
    { tag: 'folder', fields: 'id', orderBy: 'createdTime' },
    folderSchema,
  );
  if (oldestFolder) {
    return oldestFolder.id;
  }
  const response = await client.send({
    method: 'POST',
    url: FILES_PATH,
    params: { fields: 'id' },
    data: {
      name: FOLDER_NAME,
      mimeType: FOLDER_MIME_TYPE,
      appProperties: createTagProperties('folder'),
    },
  });
  return parseResponseBody(response, folderSchema).id;
}
