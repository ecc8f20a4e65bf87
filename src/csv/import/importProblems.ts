export const MAX_FILE_MEGABYTES = 50;
export const MAX_ROW_COUNT = 300_000;

export type FileProblemCode =
  | 'unreadable'
  | 'empty'
  | 'workbook'
  | 'picture'
  | 'notUtf8'
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyValues'
  | 'unclosedQuote'
  | 'noDates'
  | 'missingYear'
  | 'taxYears'
  | 'noHeadings'
  | 'scaledAmounts'
  | 'noValues';

/** The whole file is refused. */
export class ImportFileError extends Error {
  readonly code: FileProblemCode;
  readonly line: number | undefined;

  constructor(code: FileProblemCode, line?: number) {
    super(`CSV file refused: code "${code}", line ${line ?? 'unknown'}`);
    this.code = code;
    this.line = line;
  }
}

export type RowProblemCode =
  | 'missingDate'
  | 'invalidDate'
  | 'futureDate'
  | 'dateTooEarly'
  | 'invalidNumber'
  | 'numberTooLarge'
  | 'missingName'
  | 'nameTooLong'
  | 'ownerTooLong'
  | 'noteTooLong'
  | 'extraCells'
  | 'unknownRecordType'
  | 'incompleteUnits'
  | 'valueMismatch'
  | 'conflictingValues'
  | 'negativeValue'
  | 'loanInCredit'
  | 'missingUnits'
  | 'archivedHolding'
  | 'cashFlowWithoutValuation';

/** One row or cell is left out; the rest of the file can be imported. */
export interface RowProblem {
  readonly line: number;
  readonly code: RowProblemCode;
  readonly holdingName?: string;
  /** The cell that could not be read. */
  readonly text?: string;
}

/** Sorts by line and lists a problem that several cells share only once. */
export function sortProblems(problems: readonly RowProblem[]): RowProblem[] {
  const problemsByKey = new Map(
    problems.map(problem => [
      [problem.line, problem.code, problem.holdingName, problem.text].join('|'),
      problem,
    ]),
  );
  return [...problemsByKey.values()].sort(
    (first, second) => first.line - second.line,
  );
}
