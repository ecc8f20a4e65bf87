import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { BackupStoreError } from '../services/BackupStore';
import {
  createResponseError,
  isRetryable,
  type DriveResponse,
} from './driveResponses';
import type { GoogleAuthorizer } from './GoogleAuthorizer';

/** The slowest connection that a transfer's timeout allows for: 20 kB/s. */
const MIN_BYTES_PER_MILLISECOND = 20;

export interface DriveClientOptions {
  /** The origin of the Drive API. */
  readonly baseUrl: string;
  readonly authorizer: GoogleAuthorizer;
  /** The timeout of a request that transfers no file content. */
  readonly timeoutMs: number;
  /** The delay before each retry of a rate limit or a server error. */
  readonly retryDelaysMs: readonly number[];
}

export interface DriveRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data'
> {
  readonly url: string;
  readonly headers?: Record<string, string>;
  /** The size of the file content in either direction. Extends the timeout. */
  readonly transferByteCount?: number;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/** Sends Drive requests with authorization, a timeout and bounded retries. */
export class DriveClient {
  private readonly options: DriveClientOptions;
  private readonly http: AxiosInstance;

  constructor(options: DriveClientOptions) {
    this.options = options;
    this.http = axios.create({
      baseURL: options.baseUrl,
      // Keeps responses out of the platform's HTTP cache.
      headers: { 'Cache-Control': 'no-store' },
      proxy: false,
      responseType: 'text',
      validateStatus: null,
    });
  }

  /**
   * Rejects with BackupStoreError for a status of 400 or above.
   * `retryRequest` is sent in place of `request` after a retryable response.
   */
  async send(
    request: DriveRequest,
    retryRequest: DriveRequest = request,
  ): Promise<DriveResponse> {
    let response = await this.sendAuthorized(request);
    for (const delayMs of this.options.retryDelaysMs) {
      if (!isRetryable(response)) {
        break;
      }
      await sleep(delayMs);
      response = await this.sendAuthorized(retryRequest);
    }
    if (response.status >= 400) {
      throw createResponseError(response);
    }
    return response;
  }

  /** Refreshes an expired access token once. */
  private async sendAuthorized(request: DriveRequest): Promise<DriveResponse> {
    const { authorizer } = this.options;
    const accessToken = await authorizer.getAccessToken();
    const response = await this.sendOnce(request, accessToken);
    if (response.status !== 401) {
      return response;
    }
    await authorizer.invalidateAccessToken(accessToken);
    return this.sendOnce(request, await authorizer.getAccessToken());
  }

  private async sendOnce(
    { transferByteCount = 0, headers, ...config }: DriveRequest,
    accessToken: string,
  ): Promise<DriveResponse> {
    const transferMs = Math.ceil(transferByteCount / MIN_BYTES_PER_MILLISECOND);
    try {
      return await this.http.request<string>({
        ...config,
        headers: { ...headers, Authorization: `Bearer ${accessToken}` },
        timeout: this.options.timeoutMs + transferMs,
      });
    } catch (error) {
      // The axios error holds the access token, so only its text is kept.
      throw new BackupStoreError(
        'unavailable',
        `Drive did not respond: ${String(error)}`,
      );
    }
  }
}
