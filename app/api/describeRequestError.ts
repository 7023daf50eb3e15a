import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS } from '@/app/domain/time';

import { ApiError, type ApiErrorCode } from './ApiError';

const MESSAGES: Partial<Record<ApiErrorCode, string>> = {
  unreachable: 'Napling can’t connect right now. Check your connection and try again.',
  invalidResponse:
    'The server can’t be reached. On public Wi-Fi, the network may need a sign-in first.',
  missingApiUrl: 'This version of Napling has no sync server.',
  invalidEmail: 'Enter an email address like name@example.com.',
  invalidSignInCode: 'That code didn’t match, or it has expired. Check it or send a new one.',
  invalidJoinCode: 'That invite code didn’t work. It may have been used, replaced or expired.',
  unauthorized: 'You’ve been signed out. Sign in again from Storage in Settings.',
  notMember: 'This log is no longer shared with you.',
  ownerRequired: 'Only the person who owns this log can do that.',
  ownerCannotLeave: 'You now own this log, so you can’t leave it.',
  notFound: 'That has already been removed.',
  payloadTooLarge: 'That’s too large to upload.',
  babyLimitReached: 'An account can sync up to 10 babies of its own.',
  memberLimitReached: 'This log already has 8 people, which is the most it can have.',
  reportLimitReached: 'There are already 20 links for this baby. Revoke one to make another.',
};

/** The user's wording for a failed request, or for a failed write of its result. */
export function describeRequestError(error: unknown): string {
  if (!(error instanceof ApiError)) return 'That didn’t finish. Your phone may be low on space.';
  if (error.code === 'rateLimited') {
    const waitMs = Math.max(error.retryAfterMs, MINUTE_MS);
    const waitText = formatDistanceStrict(waitMs, 0, { roundingMethod: 'ceil' });
    return `That’s a lot of tries in a short time. Try again in ${waitText}.`;
  }
  return MESSAGES[error.code] ?? 'The server is having trouble. Try again in a little while.';
}
