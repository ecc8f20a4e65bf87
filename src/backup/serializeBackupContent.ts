import { TABLE_NAMES } from '../domain/household/household';
import type { ProgressListener } from '../services/progress';
import {
  createRowCounter,
  BACKUP_SCHEMA_VERSION,
  type BackupContent,
} from './backupContent';
import { forEachChunk, ROWS_PER_CHUNK } from './forEachChunk';

/** Returns the plaintext of a backup: one JSON document, split into chunks. */
export async function serializeBackupContent(
  { baseCurrency, tables }: BackupContent,
  onProgress: ProgressListener,
): Promise<string[]> {
  const reportRows = createRowCounter(tables, onProgress);
  const settings = JSON.stringify({ baseCurrency });
  const chunks = [
    `{"schemaVersion":${BACKUP_SCHEMA_VERSION},"settings":${settings}`,
  ];

  for (const name of TABLE_NAMES) {
    const rows = tables[name];
    chunks.push(`,"${name}":[`);
    await forEachChunk(rows.length, ROWS_PER_CHUNK, (start, end) => {
      const elements = JSON.stringify(rows.slice(start, end)).slice(1, -1);
      chunks.push(start === 0 ? elements : `,${elements}`);
      reportRows(end - start);
    });
    chunks.push(']');
  }
  return [...chunks, '}'];
}
