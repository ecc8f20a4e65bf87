import { forEachInSlices } from '../../services/forEachInSlices';
import type { ProgressListener } from '../../services/progress';
import {
  findCurrencyMark,
  findMarkEvidence,
  getOtherMark,
  isNumberCell,
  type DecimalMark,
} from './cells/numberCells';
import {
  listNumberCells,
  type NumberColumn,
  type Source,
} from './layouts/source';

/** Asks what `mark` means in numbers such as `1.234`. */
export interface NumberQuestion {
  readonly key: string;
  readonly mark: DecimalMark;
  readonly columnNames: string[];
  readonly defaultDecimalMark: DecimalMark;
}

export interface NumberFormats {
  /** Has only the columns that contain an ambiguous number. */
  readonly formatByColumn: ReadonlyMap<
    NumberColumn,
    DecimalMark | NumberQuestion
  >;
  readonly questions: readonly NumberQuestion[];
}

async function collectMarks(source: Source, onProgress: ProgressListener) {
  const decimalMarks = new Map<NumberColumn, Set<DecimalMark>>();
  const ambiguousMarks = new Map<NumberColumn, DecimalMark>();
  await forEachInSlices(
    source.records,
    record => {
      for (const { text, column } of listNumberCells(record)) {
        const evidence = findMarkEvidence(text);
        if (evidence?.isAmbiguous) {
          ambiguousMarks.set(column, evidence.mark);
        } else if (evidence) {
          const marks = decimalMarks.get(column) ?? new Set();
          decimalMarks.set(column, marks.add(evidence.mark));
        }
        const currency = findCurrencyMark(text);
        if (currency && isNumberCell(text)) {
          source.currencies.add(currency);
        }
      }
    },
    onProgress,
  );
  return { decimalMarks, ambiguousMarks };
}

/**
 * Decides the decimal mark of each column from its own numbers or, when they
 * show none, from the rest of the file. Also adds to `source.currencies`.
 */
export async function detectNumberFormats(
  source: Source,
  delimiter: string,
  onProgress: ProgressListener,
): Promise<NumberFormats> {
  const { decimalMarks, ambiguousMarks } = await collectMarks(
    source,
    onProgress,
  );
  const fileMarks = new Set(
    [...decimalMarks.values()].flatMap(marks => [...marks]),
  );
  const formatByColumn = new Map<NumberColumn, DecimalMark | NumberQuestion>();
  const questionsByKey = new Map<string, NumberQuestion>();

  function addToQuestion(column: NumberColumn, mark: DecimalMark) {
    const key = `${column.isMoney ? 'money' : 'quantity'}${mark}`;
    const question = questionsByKey.get(key) ?? {
      key,
      mark,
      columnNames: [],
      // Money rarely has three decimal places; units and prices often do.
      defaultDecimalMark: column.isMoney ? getOtherMark(mark) : mark,
    };
    question.columnNames.push(column.name);
    questionsByKey.set(key, question);
    return question;
  }

  for (const [column, mark] of ambiguousMarks) {
    const [decimalMark, conflictingMark] =
      decimalMarks.get(column) ?? fileMarks;
    if (decimalMark && !conflictingMark) {
      formatByColumn.set(column, decimalMark);
    } else if (!decimalMark && column.isMoney && mark === delimiter) {
      // "10,000" in a comma-separated file: both conventions point to grouping.
      formatByColumn.set(column, '.');
    } else {
      formatByColumn.set(column, addToQuestion(column, mark));
    }
  }
  return { formatByColumn, questions: [...questionsByKey.values()] };
}
