import type { PickedFile } from '../services/FileExchange';
import {
  assertBackupSize,
  parseBackupFile,
  type BackupFile,
} from './backupFile';
import { forEachChunk } from './forEachChunk';

const BYTES_PER_CHUNK = 256 * 1024;

/** Refuses an oversized file before reading it, when its size is known. */
export async function readPickedBackupFile(
  pickedFile: PickedFile,
): Promise<BackupFile> {
  assertBackupSize(pickedFile.byteCount ?? 0);
  const bytes = await pickedFile.readBytes();
  assertBackupSize(bytes.length);

  const decoder = new TextDecoder();
  const chunks: string[] = [];
  await forEachChunk(bytes.length, BYTES_PER_CHUNK, (start, end) => {
    const stream = end < bytes.length;
    chunks.push(decoder.decode(bytes.subarray(start, end), { stream }));
  });
  return parseBackupFile(chunks.join(''));
}
