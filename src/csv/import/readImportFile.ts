import type { CalendarDate } from '../../domain/dates/calendarDate';
import type { PickedFile } from '../../services/FileExchange';
import { forEachInSlices } from '../../services/forEachInSlices';
import { scaleProgress, type ProgressListener } from '../../services/progress';
import { detectDateFormat, type DateFormat } from './detectDateFormat';
import { detectNumberFormats, type NumberFormats } from './detectNumberFormats';
import {
  ImportFileError,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from './importProblems';
import { detectGridLayout } from './layouts/detectGridLayout';
import { detectRecordLayout } from './layouts/detectRecordLayout';
import { joinSplitDates } from './layouts/joinSplitDates';
import type { Layout } from './layouts/layout';
import type { Source } from './layouts/source';
import { readTable, type TableRow } from './readTable';

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const SAMPLE_ROW_COUNT = 60;

const WORKBOOK_NAME = /\.(xls[xmb]?|ods|numbers|gsheet)$/i;
const PICTURE_NAME = /\.(png|jpe?g|gif|heic|heif|webp|bmp|tiff?|pdf)$/i;
const SCALE_REMARK =
  /\bin (thousands|millions|lakhs|tausend)\b|[$£€]'?000s?\b|\('?000s?\)/i;

/** A file whose layout is known. Its format questions may still be open. */
export interface ImportFile {
  readonly fileName: string;
  readonly source: Source;
  readonly listsAllCashFlows: boolean;
  readonly dateFormat: DateFormat;
  readonly numberFormats: NumberFormats;
}

interface ReadOptions {
  readonly today: CalendarDate;
  /** An Intl locale. It only preselects the answer to a date question. */
  readonly localeTag: string;
  readonly onProgress?: ProgressListener;
}

async function readBytes(file: PickedFile): Promise<Uint8Array> {
  if (WORKBOOK_NAME.test(file.fileName)) {
    throw new ImportFileError('workbook');
  }
  if (PICTURE_NAME.test(file.fileName)) {
    throw new ImportFileError('picture');
  }
  if ((file.byteCount ?? 0) > MAX_BYTE_COUNT) {
    throw new ImportFileError('tooLarge');
  }
  const bytes = await file.readBytes().catch(() => {
    throw new ImportFileError('unreadable');
  });
  if (bytes.length > MAX_BYTE_COUNT) {
    throw new ImportFileError('tooLarge');
  }
  return bytes;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError('notUtf8');
  }
}

function getSample(rows: readonly TableRow[]): TableRow[] {
  return rows.slice(0, SAMPLE_ROW_COUNT);
}

async function detectLayout(rows: readonly TableRow[], fileName: string) {
  if (rows.length === 0) {
    throw new ImportFileError('empty');
  }
  const sample = getSample(rows);
  const defaultName = fileName.replace(/\.\w+$/, '').trim() || 'Imported';
  const layout =
    detectRecordLayout(sample, defaultName) ??
    (await detectGridLayout(rows, sample));
  if (!layout) {
    throw new ImportFileError('noDates');
  }
  const remarkRow = sample
    .filter(({ line }) => line <= layout.header.line)
    .find(({ cells }) => cells.some(cell => SCALE_REMARK.test(cell)));
  if (remarkRow) {
    throw new ImportFileError('scaledAmounts', remarkRow.line);
  }
  return layout;
}

async function extractSource(
  rows: readonly TableRow[],
  layout: Layout,
  onProgress: ProgressListener,
): Promise<Source> {
  const source: Source = {
    records: [],
    problems: [],
    people: [],
    skippedColumns: new Set(),
    currencies: new Set(),
  };
  await forEachInSlices(
    rows.slice(rows.indexOf(layout.header) + 1),
    row => {
      layout.readRow(row, source);
      if (source.records.length > MAX_ROW_COUNT) {
        throw new ImportFileError('tooManyValues');
      }
    },
    onProgress,
  );
  if (source.records.length === 0 && source.problems.length === 0) {
    throw new ImportFileError('noValues');
  }
  return source;
}

/** Rejects with an `ImportFileError` when nothing in `file` can be imported. */
export async function readImportFile(
  file: PickedFile,
  { today, localeTag, onProgress }: ReadOptions,
): Promise<ImportFile> {
  const text = decodeText(await readBytes(file));
  // SQLite ends a string at a NUL, and no text file contains one.
  if (text.includes('\0')) {
    throw new ImportFileError('notUtf8');
  }
  const table = await readTable(text, scaleProgress(onProgress, 0, 0.35));
  const rows = await joinSplitDates(table.rows, getSample(table.rows));
  const layout = await detectLayout(rows, file.fileName);
  const source = await extractSource(
    rows,
    layout,
    scaleProgress(onProgress, 0.35, 0.8),
  );
  return {
    fileName: file.fileName,
    source,
    listsAllCashFlows: layout.listsAllCashFlows,
    dateFormat: await detectDateFormat(source.records, today, localeTag),
    numberFormats: await detectNumberFormats(
      source,
      table.delimiter,
      scaleProgress(onProgress, 0.8, 1),
    ),
  };
}
