import { z } from 'zod';
import {
  accountSchema,
  cashFlowSchema,
  holdingSchema,
  personSchema,
  savedViewSchema,
  valuationSchema,
} from '../domain/household/entities';
import type { RowByTable, TableName } from '../domain/household/household';
import type { ProgressListener } from '../services/progress';
import { yieldToEventLoop } from '../services/yieldToEventLoop';
import {
  createRowCounter,
  BACKUP_SCHEMA_VERSION,
  type BackupContent,
} from './backupContent';
import { BackupFileError } from './BackupFileError';
import { createIntegrityChecks } from './createIntegrityChecks';
import { forEachChunk, ROWS_PER_CHUNK } from './forEachChunk';
import { parseVersionedJson } from './parseVersionedJson';

/** The rows are validated afterwards, in chunks. */
const rowsSchema = z.custom<unknown[]>(Array.isArray);

const plaintextSchema = z.object({
  settings: z.object({ baseCurrency: z.string().regex(/^[A-Z]{3}$/) }),
  people: rowsSchema,
  accounts: rowsSchema,
  holdings: rowsSchema,
  valuations: rowsSchema,
  cashFlows: rowsSchema,
  views: rowsSchema,
});

function parseRow<Row>(schema: z.ZodType<Row>, row: unknown, path: string) {
  const result = schema.safeParse(row);
  if (!result.success) {
    const message = `parseRow: ${path}: ${z.prettifyError(result.error)}`;
    throw new BackupFileError('invalidRow', message);
  }
  return result.data;
}

/** Validates every row and reference. Rejects with BackupFileError. */
export async function parseBackupContent(
  plaintext: string,
  onProgress: ProgressListener,
): Promise<BackupContent> {
  // JSON.parse cannot be split, so it gets an event loop task of its own.
  await yieldToEventLoop();
  const document = parseVersionedJson(
    plaintext,
    { field: 'schemaVersion', latest: BACKUP_SCHEMA_VERSION },
    plaintextSchema,
  );
  await yieldToEventLoop();
  const reportRows = createRowCounter(document, onProgress);
  const integrityChecks = createIntegrityChecks();

  async function parseTable<Name extends TableName>(
    name: Name,
    schema: z.ZodType<RowByTable[Name]>,
  ): Promise<RowByTable[Name][]> {
    const inputRows = document[name];
    const rowById = new Map<string, RowByTable[Name]>();
    await forEachChunk(inputRows.length, ROWS_PER_CHUNK, (start, end) => {
      for (let index = start; index < end; index++) {
        const row = parseRow(schema, inputRows[index], `${name}[${index}]`);
        if (rowById.has(row.id)) {
          const message = `parseTable: ${name} has id "${row.id}" twice`;
          throw new BackupFileError('duplicateRow', message);
        }
        integrityChecks[name](row);
        rowById.set(row.id, row);
      }
      reportRows(end - start);
    });
    return [...rowById.values()];
  }

  return {
    baseCurrency: document.settings.baseCurrency,
    tables: {
      people: await parseTable('people', personSchema),
      accounts: await parseTable('accounts', accountSchema),
      holdings: await parseTable('holdings', holdingSchema),
      valuations: await parseTable('valuations', valuationSchema),
      cashFlows: await parseTable('cashFlows', cashFlowSchema),
      views: await parseTable('views', savedViewSchema),
    },
  };
}
