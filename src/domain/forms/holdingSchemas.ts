import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '../limits';
import { toCents } from '../numbers/money';
import type { NumberSeparators } from '../numbers/parseNumber';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createRecordDateSchema,
  createRequiredTextSchema,
} from './fieldSchemas';

// An optional field is undefined until the user overrides its suggestion.

export interface SchemaContext {
  readonly separators: NumberSeparators;
  readonly today: CalendarDate;
}

const answerSchema = z.boolean().optional();

function createAmountSchema({ separators }: SchemaContext) {
  return createNumberSchema({
    kind: 'money',
    separators,
    requiredMessage: 'Enter an amount, or 0.',
  });
}

function createPriceSchema({ separators }: SchemaContext) {
  return createNumberSchema({
    kind: 'price',
    separators,
    requiredMessage: 'Enter the price.',
  });
}

/** Without units, `priceOrValue` is the value and `units` reads as null. */
export function createMeasurementSchema(
  context: SchemaContext,
  hasUnits: boolean,
) {
  const { separators } = context;
  return z.object({
    priceOrValue: hasUnits
      ? createPriceSchema(context)
      : createNumberSchema({
          kind: 'money',
          separators,
          requiredMessage: 'Enter an amount.',
        }),
    units: hasUnits
      ? createNumberSchema({
          kind: 'units',
          separators,
          requiredMessage: 'Enter the units.',
        })
      : z.string().transform(() => null),
  });
}

export const holdingDetailsSchema = z.object({
  accountId: z.string(),
  name: createRequiredTextSchema(
    MAX_TEXT_LENGTH,
    'Enter a name for this holding.',
  ),
  symbol: createOptionalTextSchema(MAX_TEXT_LENGTH),
  ownerPersonId: z.string().nullable(),
  isCashBalance: z.boolean(),
});

export function createNewHoldingSchema(
  context: SchemaContext,
  hasUnits: boolean,
) {
  return holdingDetailsSchema.extend({
    ...createMeasurementSchema(context, hasUnits).shape,
    initialContribution: createAmountSchema(context)
      .transform(toCents)
      .optional(),
  });
}

function createValuationSchema(context: SchemaContext, hasUnits: boolean) {
  return createMeasurementSchema(context, hasUnits).extend({
    date: createRecordDateSchema(context.today),
    tradeAmount: createAmountSchema(context).optional(),
    updatesLaterUnits: answerSchema,
  });
}

export function createValueUpdateSchema(
  context: SchemaContext,
  hasUnits: boolean,
) {
  return createValuationSchema(context, hasUnits).extend({
    totalPaidIn: createAmountSchema(context).transform(toCents).optional(),
    isAllGrowth: answerSchema,
  });
}

export function createValuationEditSchema(
  context: SchemaContext,
  hasUnits: boolean,
) {
  return createValuationSchema(context, hasUnits).extend({
    correctsInitialContribution: answerSchema,
  });
}

export const valuationDeletionSchema = z.object({
  deletesCashFlows: answerSchema,
  updatesLaterUnits: answerSchema,
});

export function createCashFlowSchema({ separators, today }: SchemaContext) {
  return z.object({
    direction: z.enum(['in', 'out']),
    amount: createNumberSchema({
      kind: 'money',
      separators,
      isAboveZero: true,
      requiredMessage: 'Enter an amount.',
    }),
    date: createRecordDateSchema(today),
    note: createOptionalTextSchema(MAX_NOTE_LENGTH),
  });
}

export function createNewCashFlowSchema(context: SchemaContext) {
  return createCashFlowSchema(context).extend({
    changesValue: answerSchema,
    isInValue: answerSchema,
    unitCount: createOptionalNumberSchema({
      kind: 'units',
      separators: context.separators,
    }).optional(),
    price: createPriceSchema(context).optional(),
  });
}

export function createClosureSchema(context: SchemaContext) {
  return z.object({
    date: createRecordDateSchema(context.today),
    proceeds: createAmountSchema(context).transform(toCents).optional(),
  });
}
