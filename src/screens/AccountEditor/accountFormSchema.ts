import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '../../domain/forms/fieldSchemas';
import { ACCOUNT_TYPES } from '../../domain/household/entities';
import { MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '../../domain/limits';

export const accountFormSchema = z.object({
  name: createRequiredTextSchema(
    MAX_TEXT_LENGTH,
    'Enter a name for this account.',
  ),
  type: z.enum(ACCOUNT_TYPES),
  institution: createOptionalTextSchema(MAX_TEXT_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
