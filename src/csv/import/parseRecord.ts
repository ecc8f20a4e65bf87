import type { CalendarDate } from '../../domain/dates/calendarDate';
import {
  createMeasurement,
  type Measurement,
} from '../../domain/holdings/records';
import {
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
  MAX_NOTE_LENGTH,
  MIN_DATE,
  type NumberKind,
} from '../../domain/limits';
import {
  ExactDecimal,
  getAbsoluteCents,
  toCents,
  type Cents,
  type DecimalString,
} from '../../domain/numbers/money';
import type { DateOrder } from './cells/dateCells';
import { parseNumberCell, type DecimalMark } from './cells/numberCells';
import type { RowProblem, RowProblemCode } from './importProblems';
import type {
  NumberCell,
  SourceCashFlow,
  SourceRecord,
  SourceValuation,
} from './layouts/source';
import type { ImportFile } from './readImportFile';

/** The user's answers to the format questions. */
export interface FormatAnswers {
  readonly dateOrder?: DateOrder;
  /** Keyed by `NumberQuestion.key`. */
  readonly decimalMarks?: Readonly<Record<string, DecimalMark>>;
}

interface ParsedRecordBase {
  readonly line: number;
  readonly date: CalendarDate;
  readonly id: string | undefined;
}

/** `value` keeps the file's sign. */
export interface ParsedValuation extends ParsedRecordBase, Measurement {
  readonly type: 'valuation';
}

export interface ParsedCashFlow extends ParsedRecordBase {
  readonly type: 'cashFlow';
  readonly amount: Cents;
  readonly note: string | null;
  readonly isInitialContribution: boolean;
}

export interface ParseContext {
  readonly file: ImportFile;
  readonly answers: FormatAnswers;
  readonly today: CalendarDate;
}

/** Ends the parsing of one record. */
class RecordError extends Error {
  readonly code: RowProblemCode;
  readonly text: string | undefined;

  constructor(code: RowProblemCode, text?: string) {
    super(`CSV record refused: code "${code}"`);
    this.code = code;
    this.text = text;
  }
}

const TOO_LARGE = new RegExp(`^-?\\d{${MAX_INTEGER_DIGITS + 1}}`);

function roundToKind(number: DecimalString, kind: NumberKind): DecimalString {
  const maxPlaces = MAX_DECIMAL_PLACES[kind];
  const placeCount = number.split('.')[1]?.length ?? 0;
  const rounded =
    placeCount > maxPlaces
      ? new ExactDecimal(number).toDecimalPlaces(maxPlaces).toFixed()
      : number;
  if (TOO_LARGE.test(rounded)) {
    throw new RecordError('numberTooLarge');
  }
  return rounded;
}

function parseCell(
  { text, column }: NumberCell,
  kind: NumberKind,
  { file, answers }: ParseContext,
): DecimalString {
  const format = file.numberFormats.formatByColumn.get(column) ?? '.';
  const decimalMark =
    typeof format === 'string'
      ? format
      : (answers.decimalMarks?.[format.key] ?? format.defaultDecimalMark);
  const number = parseNumberCell(text, decimalMark);
  if (number === null) {
    throw new RecordError('invalidNumber', text);
  }
  return roundToKind(number, kind);
}

/** Allows for a rounded price, not for one in pence or another currency. */
function isWithinOnePercent(first: Cents, second: Cents): boolean {
  const difference = getAbsoluteCents(first - second);
  return difference <= 1n || difference * 100n <= getAbsoluteCents(second);
}

function parseMeasurement(
  record: SourceValuation,
  context: ParseContext,
): Measurement {
  const value = record.value && parseCell(record.value, 'money', context);
  const units = record.units && parseCell(record.units, 'units', context);
  let price = record.price && parseCell(record.price, 'price', context);
  if (units?.startsWith('-') || price?.startsWith('-')) {
    throw new RecordError('negativeValue');
  }
  if (units && !price && value && !value.startsWith('-')) {
    const quotient = new ExactDecimal(value).div(units === '0' ? 1 : units);
    price = roundToKind(quotient.toFixed(), 'price');
  }
  if (units && price) {
    const measurement = createMeasurement(price, units);
    const product = roundToKind(measurement.value, 'money');
    if (value && !isWithinOnePercent(toCents(product), toCents(value))) {
      throw new RecordError('valueMismatch');
    }
    return measurement;
  }
  if (!value) {
    throw new RecordError('incompleteUnits');
  }
  return createMeasurement(value, null);
}

function parseCashFlowFields(record: SourceCashFlow, context: ParseContext) {
  const { note = null, isInitialContribution, isWithdrawal } = record;
  if (note && note.length > MAX_NOTE_LENGTH) {
    throw new RecordError('noteTooLong');
  }
  const cents = toCents(parseCell(record.amount, 'money', context));
  const amount = isWithdrawal ? -getAbsoluteCents(cents) : cents;
  return { amount, note, isInitialContribution };
}

function parseDate(
  { dateText: text, dateLine, line: recordLine }: SourceRecord,
  { file: { dateFormat }, answers, today }: ParseContext,
): CalendarDate | RowProblem {
  const line = dateLine ?? recordLine;
  const order = answers.dateOrder ?? dateFormat.order;
  const date = dateFormat.readingsByText.get(text)?.[order];
  if (!date) {
    return { line, code: text === '' ? 'missingDate' : 'invalidDate', text };
  }
  if (date > today) {
    return { line, code: 'futureDate', text };
  }
  return date < MIN_DATE ? { line, code: 'dateTooEarly', text } : date;
}

/** Rounds numbers half-up to the places that are stored. */
export function parseRecord(
  record: SourceRecord,
  context: ParseContext,
): ParsedValuation | ParsedCashFlow | RowProblem {
  const date = parseDate(record, context);
  if (typeof date !== 'string') {
    return date;
  }
  const { line, id, type } = record;
  try {
    return type === 'valuation'
      ? { type, line, date, id, ...parseMeasurement(record, context) }
      : { type, line, date, id, ...parseCashFlowFields(record, context) };
  } catch (error) {
    if (!(error instanceof RecordError)) {
      throw error;
    }
    const { code, text } = error;
    return { line, code, text, holdingName: record.holding.name };
  }
}
