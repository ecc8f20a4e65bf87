import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';
import {
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
  MIN_DATE,
  type NumberKind,
} from '../limits';
import { fromCents, toCents, type DecimalString } from '../numbers/money';
import { parseNumber, type NumberSeparators } from '../numbers/parseNumber';

type NumberReading =
  { value: DecimalString; error?: never } | { value?: never; error: string };

/** Reads the text of a number field into its stored form, or the message for it. */
export function readNumberField(
  text: string,
  kind: NumberKind,
  separators: NumberSeparators,
): NumberReading {
  const number = parseNumber(text, separators);
  if (number === null) {
    return {
      error: `Enter a number, such as 1250${separators.decimalSeparator}50.`,
    };
  }
  if (number.startsWith('-')) {
    return { error: 'Enter it without a minus sign.' };
  }
  const [integer = '', fraction = ''] = number.split('.');
  if (integer.length > MAX_INTEGER_DIGITS) {
    return { error: 'Enter a number below 10 trillion.' };
  }
  if (fraction.length > MAX_DECIMAL_PLACES[kind]) {
    return { error: `Use at most ${MAX_DECIMAL_PLACES[kind]} decimal places.` };
  }
  return { value: kind === 'money' ? fromCents(toCents(number)) : number };
}

interface NumberFieldOptions {
  kind: NumberKind;
  separators: NumberSeparators;
  isAboveZero?: boolean;
}

/** Text to a stored decimal, and empty text to null. */
export function createOptionalNumberSchema({
  kind,
  separators,
  isAboveZero = false,
}: NumberFieldOptions) {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const { value, error } = readNumberField(text, kind, separators);
    if (value === undefined || (isAboveZero && Number(value) === 0)) {
      context.addIssue(error ?? 'Enter a number above 0.');
      return z.NEVER;
    }
    return value;
  });
}

export function createNumberSchema({
  requiredMessage,
  ...options
}: NumberFieldOptions & { requiredMessage: string }) {
  return createOptionalNumberSchema(options).pipe(z.string(requiredMessage));
}

function createTrimmedTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export function createRequiredTextSchema(
  maxLength: number,
  requiredMessage: string,
) {
  return createTrimmedTextSchema(maxLength).min(1, requiredMessage);
}

/** Empty text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return createTrimmedTextSchema(maxLength).transform(text => text || null);
}

/** The date of a valuation or cash flow. */
export function createRecordDateSchema(today: CalendarDate) {
  return z
    .string('Choose a date.')
    .refine(date => date >= MIN_DATE, 'Choose a date from 1950 on.')
    .refine(date => date <= today, 'Choose today or an earlier date.');
}
