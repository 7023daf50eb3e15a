import type { ApiTypes } from '@/app/api/schemas';
import type { FakeResponse } from '@/dev/standIns/network/fakeServer';

type ErrorCode = ApiTypes['ErrorCode'];

const STATUSES: Record<ErrorCode, number> = {
  invalidRequest: 400,
  invalidEmail: 400,
  invalidCursor: 400,
  unauthorized: 401,
  invalidSignInCode: 401,
  notMember: 403,
  ownerRequired: 403,
  notFound: 404,
  invalidJoinCode: 404,
  cursorConflict: 409,
  cursorExpired: 410,
  payloadTooLarge: 413,
  unsupportedMediaType: 415,
  babyLimitReached: 422,
  memberLimitReached: 422,
  reportLimitReached: 422,
  ownerCannotLeave: 422,
  rateLimited: 429,
  internalError: 500,
  unavailable: 503,
};

export function buildErrorResponse(code: ErrorCode, retryAfterSeconds?: number): FakeResponse {
  return {
    status: STATUSES[code],
    headers: retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) },
    body: JSON.stringify({ code, message: code }),
  };
}

/** Ends a route with the API's error response for `code`. */
export class RouteError extends Error {
  readonly response: FakeResponse;

  constructor(code: ErrorCode, retryAfterSeconds?: number) {
    super(code);
    this.response = buildErrorResponse(code, retryAfterSeconds);
  }
}
