import { z } from 'zod';
import { normalizePassphrase } from './backupKey';

export const MIN_PASSPHRASE_LENGTH = 10;

export const newPassphraseSchema = z
  .object({
    passphrase: z
      .string()
      .refine(
        text => [...normalizePassphrase(text)].length >= MIN_PASSPHRASE_LENGTH,
        `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
      ),
    confirmation: z.string(),
  })
  .refine(
    ({ passphrase, confirmation }) =>
      normalizePassphrase(passphrase) === normalizePassphrase(confirmation),
    { path: ['confirmation'], error: 'The two passphrases are different.' },
  );
