import type { components } from './schema.generated';

export type ApiErrorCode =
  | components['schemas']['ErrorCode']
  /** No response arrived: the phone is offline, or the request timed out. */
  | 'unreachable'
  /** The response is not the API's, such as a captive portal's page or a proxy's error. */
  | 'invalidResponse'
  | 'missingApiUrl';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    /** From the `Retry-After` header. Zero without one. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** Null when `error` did not come from a request. */
export function getApiErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? error.retryAfterMs : 0;
}
