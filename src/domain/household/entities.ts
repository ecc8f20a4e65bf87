import { z } from 'zod';
import { isCalendarDate } from '../dates/calendarDate';
import {
  MAX_DECIMAL_PLACES,
  MAX_INTEGER_DIGITS,
  MAX_NOTE_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VIEW_NAME_LENGTH,
  MIN_DATE,
  type NumberKind,
} from '../limits';

/** In display order. */
export const ACCOUNT_TYPES = [
  'broker',
  'bank',
  'pension',
  'deposit',
  'property',
  'loan',
  'other',
] as const;

export const HOLDING_MODES = ['units', 'valued'] as const;

function createDecimalSchema(kind: NumberKind, signPattern = '') {
  const integer = `\\d{1,${MAX_INTEGER_DIGITS}}`;
  const fraction = `(\\.\\d{1,${MAX_DECIMAL_PLACES[kind]}})?`;
  return z.string().regex(new RegExp(`^${signPattern}${integer}${fraction}$`));
}

function createNameSchema(maxLength: number) {
  return z.string().min(1).max(maxLength);
}

function createOptionalTextSchema(maxLength: number) {
  return z.string().max(maxLength).nullable();
}

export const idSchema = z.guid();
const timestampSchema = z.iso.datetime({ offset: true });
const dateSchema = z
  .string()
  .refine(text => isCalendarDate(text) && text >= MIN_DATE);

export const personSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_PERSON_NAME_LENGTH),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  createdAt: timestampSchema,
});

export const accountSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_TEXT_LENGTH),
  type: z.enum(ACCOUNT_TYPES),
  institution: createOptionalTextSchema(MAX_TEXT_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  sortOrder: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const holdingSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  name: createNameSchema(MAX_TEXT_LENGTH),
  symbol: createOptionalTextSchema(MAX_TEXT_LENGTH),
  mode: z.enum(HOLDING_MODES),
  /** Null means joint. */
  ownerPersonId: idSchema.nullable(),
  archived: z.boolean(),
  isCashBalance: z.boolean(),
  createdAt: timestampSchema,
});

export const valuationSchema = z.object({
  id: idSchema,
  holdingId: idSchema,
  date: dateSchema,
  /** Null in valued mode, and in imported history of a units holding. */
  units: createDecimalSchema('units').nullable(),
  price: createDecimalSchema('price').nullable(),
  /** Never negative: a loan stores the amount owed. */
  value: createDecimalSchema('money'),
  createdAt: timestampSchema,
});

export const cashFlowSchema = z.object({
  id: idSchema,
  holdingId: idSchema,
  date: dateSchema,
  /** Positive is money paid in, negative is money taken out. */
  amount: createDecimalSchema('money', '-?'),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  isInitialContribution: z.boolean(),
});

export const savedViewSchema = z.object({
  id: idSchema,
  name: createNameSchema(MAX_VIEW_NAME_LENGTH),
  personIds: z.array(idSchema),
  accountIds: z.array(idSchema),
  accountTypes: z.array(z.enum(ACCOUNT_TYPES)),
  includeJoint: z.boolean(),
  targetAmount: createDecimalSchema('money').nullable(),
  targetDate: dateSchema.nullable(),
  sortOrder: z.int(),
});

export type AccountType = (typeof ACCOUNT_TYPES)[number];
export type HoldingMode = (typeof HOLDING_MODES)[number];
export type Person = z.infer<typeof personSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Holding = z.infer<typeof holdingSchema>;
export type Valuation = z.infer<typeof valuationSchema>;
export type CashFlow = z.infer<typeof cashFlowSchema>;
export type SavedView = z.infer<typeof savedViewSchema>;
