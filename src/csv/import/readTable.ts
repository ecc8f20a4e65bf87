import Papa from 'papaparse';
import { forEachInSlices } from '../../services/forEachInSlices';
import type { ProgressListener } from '../../services/progress';
import { yieldToEventLoop } from '../../services/yieldToEventLoop';
import { isDateLike } from './cells/dateCells';
import { isNumberCell } from './cells/numberCells';
import { ImportFileError, MAX_ROW_COUNT } from './importProblems';

/** With `, ` as the delimiter, a quoted cell after the space stays whole. */
const DELIMITERS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_LENGTH = 8_000;
const CHUNK_LENGTH = 200_000;

export interface TableRow {
  /** The line of the file on which the row starts, from 1. */
  readonly line: number;
  /** Trimmed. At least one is not empty. */
  readonly cells: readonly string[];
}

interface Table {
  readonly delimiter: string;
  readonly rows: readonly TableRow[];
}

interface Dialect {
  readonly delimiter: string;
  readonly newline: '\n' | '\r';
}

interface DialectScore {
  readonly delimiter: string;
  readonly dateCount: number;
  readonly numberCount: number;
  readonly cellCount: number;
}

interface ChunkRow {
  readonly cells: string[];
  readonly endIndex: number;
  readonly hasQuoteError: boolean;
}

function countCells(sample: string, dialect: Dialect): DialectScore {
  const cells = Papa.parse<string[]>(sample, { ...dialect })
    .data.filter(row => row.length > 1)
    .flat()
    .map(cell => cell.trim());
  return {
    delimiter: dialect.delimiter,
    dateCount: cells.filter(isDateLike).length,
    numberCount: cells.filter(isNumberCell).length,
    cellCount: cells.length,
  };
}

/**
 * Chooses the delimiter that isolates the most dates, then numbers, then cells.
 * Papa Parse's guess compares cell counts, which decimal commas and titles skew.
 */
async function detectDialect(text: string): Promise<Dialect> {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Splitting at LF also handles CRLF and a mix of both: cells are trimmed.
  const newline = Papa.parse(sample).meta.linebreak === '\r' ? '\r' : '\n';
  const scores: DialectScore[] = [];
  await forEachInSlices(DELIMITERS, delimiter =>
    scores.push(countCells(sample, { delimiter, newline })),
  );
  const [best] = scores.sort(
    (first, second) =>
      second.dateCount - first.dateCount ||
      second.numberCount - first.numberCount ||
      second.cellCount - first.cellCount,
  );
  return { delimiter: best?.delimiter ?? ',', newline };
}

/** Returns the whole rows in about `length` characters from `start`. */
function parseChunk(
  text: string,
  start: number,
  length: number,
  dialect: Dialect,
): ChunkRow[] {
  const rows: ChunkRow[] = [];
  Papa.parse<string[]>(text.slice(start, start + length), {
    ...dialect,
    step: ({ data, errors, meta }) =>
      rows.push({
        cells: data,
        endIndex: start + meta.cursor,
        hasQuoteError: errors.length > 0,
      }),
  });
  if (start + length >= text.length) {
    return rows;
  }
  return rows.length > 1
    ? rows.slice(0, -1)
    : parseChunk(text, start, length * 2, dialect);
}

function countLines(cells: readonly string[], newline: string): number {
  return cells
    .filter(cell => cell.includes(newline))
    .reduce((count, cell) => count + cell.split(newline).length - 1, 1);
}

/** Splits `text` into its non-empty rows, yielding to the UI between chunks. */
export async function readTable(
  text: string,
  onProgress?: ProgressListener,
): Promise<Table> {
  const dialect = await detectDialect(text);
  const rows: TableRow[] = [];
  let line = 1;
  let start = 0;
  while (start < text.length) {
    const chunkRows = parseChunk(text, start, CHUNK_LENGTH, dialect);
    for (const { cells, hasQuoteError } of chunkRows) {
      if (hasQuoteError) {
        throw new ImportFileError('unclosedQuote', line);
      }
      const trimmedCells = cells.map(cell => cell.trim());
      if (trimmedCells.some(cell => cell !== '')) {
        rows.push({ line, cells: trimmedCells });
      }
      line += countLines(cells, dialect.newline);
    }
    // The heading row does not count.
    if (rows.length - 1 > MAX_ROW_COUNT) {
      throw new ImportFileError('tooManyRows');
    }
    const isLastChunk = start + CHUNK_LENGTH >= text.length;
    start = isLastChunk ? text.length : (chunkRows.at(-1)?.endIndex ?? 0);
    onProgress?.(start / text.length);
    await yieldToEventLoop();
  }
  return { delimiter: dialect.delimiter.charAt(0), rows };
}
