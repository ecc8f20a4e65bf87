import { z } from 'zod';
import { BackupFileError } from './BackupFileError';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message can quote the household's data.
    throw new BackupFileError('malformed', 'parseJson: text is not JSON');
  }
}

function parseDocument<Output>(
  schema: z.ZodType<Output>,
  document: unknown,
): Output {
  const result = schema.safeParse(document);
  if (!result.success) {
    throw new BackupFileError('malformed', z.prettifyError(result.error));
  }
  return result.data;
}

/** Checks the version first, because a newer document can have other fields. */
export function parseVersionedJson<Output>(
  text: string,
  version: { readonly field: string; readonly latest: number },
  schema: z.ZodType<Output>,
): Output {
  const document = parseJson(text);
  const fields = parseDocument(z.record(z.string(), z.unknown()), document);
  const receivedVersion = parseDocument(z.int().min(1), fields[version.field]);
  if (receivedVersion > version.latest) {
    throw new BackupFileError(
      'newerVersion',
      `parseVersionedJson: expected ${version.field} <= ${version.latest}, received ${receivedVersion}`,
    );
  }
  return parseDocument(schema, document);
}
