import { z } from 'zod';
import {
  TAG_BYTE_COUNT,
  type CryptoProvider,
} from '../services/CryptoProvider';
import type { ProgressListener } from '../services/progress';
import type { BackupContent } from './backupContent';
import { BackupFileError } from './BackupFileError';
import type { BackupKey } from './backupKey';
import { forEachChunk } from './forEachChunk';
import { parseBackupContent } from './parseBackupContent';
import { parseVersionedJson } from './parseVersionedJson';
import { serializeBackupContent } from './serializeBackupContent';

export const MAX_BACKUP_MEGABYTES = 100;
const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const FORMAT_VERSION = 1;
const NONCE_BYTE_COUNT = 12;
const CHARACTERS_PER_CHUNK = 512 * 1024;
const NON_BASE64_CHARACTER = /[^A-Za-z0-9+/]/;

const backupFileSchema = z.object({
  salt: z.string().regex(/^[A-Za-z0-9+/]{22}==$/),
  nonce: z.string().regex(/^[A-Za-z0-9+/]{16}$/),
  ciphertext: z
    .string()
    .min(Math.ceil(TAG_BYTE_COUNT / 3) * 4)
    .refine(text => text.length % 4 === 0),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupFileError(
      'tooLarge',
      `assertBackupSize: expected byteCount <= ${MAX_BACKUP_BYTE_COUNT}, received ${byteCount}`,
    );
  }
}

/** Chunked, because one pattern over the whole text would block the UI. */
async function assertBase64Characters(text: string): Promise<void> {
  const paddingLength = text.slice(-2).match(/[=]+$/)?.[0].length ?? 0;
  const length = text.length - paddingLength;
  await forEachChunk(length, CHARACTERS_PER_CHUNK, (start, end) => {
    if (NON_BASE64_CHARACTER.test(text.slice(start, end))) {
      const message = `assertBase64Characters: invalid character in ${start}..${end}`;
      throw new BackupFileError('malformed', message);
    }
  });
}

/** Checks everything that needs no passphrase. Rejects with BackupFileError. */
export async function parseBackupFile(text: string): Promise<BackupFile> {
  assertBackupSize(text.length);
  const file = parseVersionedJson(
    text,
    { field: 'format', latest: FORMAT_VERSION },
    backupFileSchema,
  );
  await assertBase64Characters(file.ciphertext);
  return file;
}

/** Decrypts and validates `file`. Rejects with BackupFileError. */
export async function decryptBackupFile(
  cryptoProvider: CryptoProvider,
  { ciphertext, nonce }: BackupFile,
  { key }: BackupKey,
  onProgress: ProgressListener,
): Promise<BackupContent> {
  const plaintext = await cryptoProvider.decrypt(ciphertext, key, nonce);
  if (plaintext === null) {
    const message = 'decryptBackupFile: the GCM tag does not match';
    throw new BackupFileError('authenticationFailed', message);
  }
  return parseBackupContent(plaintext, onProgress);
}

/** Returns the text of a backup file, unless a restore would refuse its size. */
export async function createBackupFile(
  cryptoProvider: CryptoProvider,
  content: BackupContent,
  { key, salt }: BackupKey,
  onProgress: ProgressListener,
): Promise<string> {
  const chunks = await serializeBackupContent(content, onProgress);
  const nonce = cryptoProvider.generateRandomBytes(NONCE_BYTE_COUNT);
  const ciphertext = await cryptoProvider.encrypt(chunks, key, nonce);
  // Base64 needs no escaping, and JSON.stringify would scan it in one block.
  const text = `{"format":${FORMAT_VERSION},"salt":"${salt}","nonce":"${nonce}","ciphertext":"${ciphertext}"}`;
  assertBackupSize(text.length);
  return text;
}
