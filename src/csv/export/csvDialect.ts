import Papa from 'papaparse';
import type { NumberSeparators } from '../../domain/numbers/parseNumber';
import type { SharedFile } from '../../services/FileExchange';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

/** The separators that a spreadsheet expects in the user's region. */
export interface CsvDialect {
  readonly delimiter: ',' | ';';
  readonly decimalMark: '.' | ',';
}

export function getCsvDialect(region: NumberSeparators): CsvDialect {
  return region.decimalSeparator === ','
    ? { delimiter: ';', decimalMark: ',' }
    : { delimiter: ',', decimalMark: '.' };
}

export function serializeRows(rows: string[][], dialect: CsvDialect): string {
  const { delimiter } = dialect;
  return rows.length === 0
    ? ''
    : Papa.unparse(rows, { delimiter, newline: LINE_END }) + LINE_END;
}

/** Excel reads a file as UTF-8 only when it starts with a byte order mark. */
export function createCsvFile(
  fileName: string,
  parts: readonly string[],
): SharedFile {
  return {
    fileName,
    mimeType: 'text/csv',
    content: [BYTE_ORDER_MARK, ...parts].join(''),
  };
}
