import { z } from 'zod';
import {
  BackupStoreError,
  type BackupStoreFailure,
} from '../services/BackupStore';

export interface DriveResponse {
  readonly status: number;
  readonly headers: Readonly<Record<string, unknown>>;
  readonly data: string;
}

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const FAILURE_BY_FORBIDDEN_REASON = new Map<string, BackupStoreFailure>([
  ['insufficientPermissions', 'revoked'],
  ['storageQuotaExceeded', 'storageFull'],
  ['domainPolicy', 'blockedByAdministrator'],
  ['appNotAuthorizedToFile', 'notFound'],
]);

/** Returns undefined when the body is not JSON, such as a proxy's error page. */
function parseJsonBody(response: DriveResponse): unknown {
  try {
    return JSON.parse(response.data);
  } catch {
    return undefined;
  }
}

function getErrorReason(response: DriveResponse): string {
  const body = errorBodySchema.safeParse(parseJsonBody(response));
  return body.data?.error.errors[0]?.reason ?? 'unknown';
}

function getFailure(status: number, reason: string): BackupStoreFailure {
  switch (status) {
    case 401:
      return 'revoked';
    case 403:
      return FAILURE_BY_FORBIDDEN_REASON.get(reason) ?? 'unavailable';
    case 404:
      return 'notFound';
    default:
      return 'unavailable';
  }
}

/** Returns true for a rate limit or a server error. */
export function isRetryable(response: DriveResponse): boolean {
  if (response.status === 403) {
    return RATE_LIMIT_REASONS.includes(getErrorReason(response));
  }
  return response.status === 429 || response.status >= 500;
}

export function createResponseError(response: DriveResponse): BackupStoreError {
  const reason = getErrorReason(response);
  return new BackupStoreError(
    getFailure(response.status, reason),
    `Drive responded with status ${response.status}, reason "${reason}"`,
  );
}

export function parseResponseBody<Body>(
  response: DriveResponse,
  schema: z.ZodType<Body>,
): Body {
  const body = schema.safeParse(parseJsonBody(response));
  if (!body.success) {
    throw new BackupStoreError(
      'unavailable',
      `Drive responded with an unexpected body: ${body.error.message}`,
    );
  }
  return body.data;
}
