import {
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_TEXT_LENGTH,
} from '../../domain/limits';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type FileProblemCode,
  type ImportFileError,
  type RowProblem,
  type RowProblemCode,
} from './importProblems';

const MAX_QUOTED_LENGTH = 24;
const ROW_LIMIT = MAX_ROW_COUNT.toLocaleString('en-US');
const SAVE_AS_CSV = 'save or download it as “CSV UTF-8”';
const SPLIT_FILE = 'Split it into smaller files and import them one by one.';

const FILE_PROBLEMS: Record<FileProblemCode, [string, string]> = {
  unreadable: [
    'The file could not be opened',
    'If it is in cloud storage, download it to this phone first, then choose it again.',
  ],
  empty: [
    'This file is empty',
    `Open your spreadsheet at the sheet with your values, and ${SAVE_AS_CSV}.`,
  ],
  workbook: [
    'This is a workbook, not a CSV file',
    `Open it in your spreadsheet app, ${SAVE_AS_CSV}, and choose that file.`,
  ],
  picture: [
    'This is a picture or PDF, not a CSV file',
    `Kinworth reads tables of text. Open your spreadsheet and ${SAVE_AS_CSV}.`,
  ],
  notUtf8: [
    'This file is not UTF-8 text',
    `It is a workbook, a picture, or text in an older encoding that would garble names. Open your spreadsheet and ${SAVE_AS_CSV}.`,
  ],
  tooLarge: [`This file is larger than ${MAX_FILE_MEGABYTES} MB`, SPLIT_FILE],
  tooManyRows: [`This file has more than ${ROW_LIMIT} rows`, SPLIT_FILE],
  tooManyValues: [`This file has more than ${ROW_LIMIT} values`, SPLIT_FILE],
  unclosedQuote: [
    'A quotation mark is not closed',
    `The rows after it cannot be told apart. Correct it, or open the file in your spreadsheet app and ${SAVE_AS_CSV}.`,
  ],
  noDates: [
    'No dates with values found',
    'Each value needs a name and a date, with the dates in one column or in the top row. Write dates with their year, such as 2026-12-31 or Dec 2026.',
  ],
  missingYear: [
    'The dates need a full year',
    'A date such as “Jan 15” could be a day or a year. Write it as Jan 15, 2026 or Jan 2015, and save the file again.',
  ],
  taxYears: [
    'The dates look like tax years',
    'A year such as “2024/25” does not say when it ends. Write the date of each value, such as 2025-04-05, and save the file again.',
  ],
  noHeadings: [
    'The columns have no names',
    'Add a top row that names each column, such as Date, Pension, Savings.',
  ],
  scaledAmounts: [
    'Amounts are marked as thousands or millions',
    'Kinworth reads amounts as they are written. Write them in full, remove that remark, and save the file again.',
  ],
  noValues: [
    'No values found',
    'The file has dates, but no amounts under a column name.',
  ],
};

/** `{cell}` stands for the cell's text. */
const ROW_PROBLEMS: Record<RowProblemCode, string> = {
  missingDate: 'The date is missing.',
  invalidDate: '{cell} is not a valid date.',
  futureDate: '{cell} is in the future.',
  dateTooEarly: '{cell} is before 1950.',
  invalidNumber: '{cell} is not a number.',
  numberTooLarge: 'The number is 10 trillion or more.',
  missingName: 'The row names no account or holding.',
  nameTooLong: `A name is longer than ${MAX_TEXT_LENGTH} characters.`,
  ownerTooLong: `The owner’s name is longer than ${MAX_PERSON_NAME_LENGTH} characters.`,
  noteTooLong: `The note is longer than ${MAX_NOTE_LENGTH} characters.`,
  extraCells:
    'The row has more cells than the top row. A number with a comma may need quotation marks.',
  unknownRecordType: '{cell} is not a value, contribution or withdrawal.',
  incompleteUnits: 'The row needs a value, or both units and a price.',
  valueMismatch: 'Units × price does not give the row’s value.',
  conflictingValues: 'The file has different values for this date.',
  negativeValue: 'Only a loan can be negative.',
  loanInCredit: 'The sign differs from this loan’s other values.',
  missingUnits: 'The holding is tracked by units, and this value has none.',
  archivedHolding: 'The holding is closed. Reopen it to change its history.',
  cashFlowWithoutValuation: 'The holding has no value in the file.',
};

export function describeFileProblem({ code, line }: ImportFileError) {
  const [title, message] = FILE_PROBLEMS[code];
  return { title: line ? `${title} on line ${line}` : title, message };
}

/** An unreadable cell can still hold an amount, so Hide amounts covers it. */
export function describeRowProblem(
  { code, text = '' }: RowProblem,
  areAmountsHidden: boolean,
): string {
  const shortText =
    text.length > MAX_QUOTED_LENGTH
      ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
      : text;
  const isHidden = areAmountsHidden && code !== 'futureDate' && /\d/.test(text);
  return ROW_PROBLEMS[code].replace('{cell}', () =>
    isHidden ? 'The cell' : `“${shortText}”`,
  );
}
