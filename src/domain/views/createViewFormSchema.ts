import { z } from 'zod';
import type { CalendarDate } from '../dates/calendarDate';
import {
  createOptionalNumberSchema,
  createRequiredTextSchema,
} from '../forms/fieldSchemas';
import { savedViewSchema } from '../household/entities';
import { MAX_VIEW_NAME_LENGTH } from '../limits';
import type { NumberSeparators } from '../numbers/parseNumber';

interface ViewFormOptions {
  separators: NumberSeparators;
  today: CalendarDate;
  /** Stays valid after it has passed, so that the view can still be edited. */
  savedTargetDate: CalendarDate | null;
}

export function createViewFormSchema({
  separators,
  today,
  savedTargetDate,
}: ViewFormOptions) {
  return savedViewSchema
    .pick({
      personIds: true,
      accountIds: true,
      accountTypes: true,
      includeJoint: true,
    })
    .extend({
      name: createRequiredTextSchema(
        MAX_VIEW_NAME_LENGTH,
        'Enter a name for this view.',
      ),
      targetAmount: createOptionalNumberSchema({
        kind: 'money',
        separators,
        isAboveZero: true,
      }),
      targetDate: z
        .string()
        .refine(
          date => date >= today || date === savedTargetDate,
          'Choose today or a later date.',
        )
        .nullable(),
    })
    .refine(view => view.targetDate === null || view.targetAmount !== null, {
      path: ['targetAmount'],
      message: 'Enter a target, or clear the date.',
    });
}

export type ViewFormValues = z.input<ReturnType<typeof createViewFormSchema>>;
