import type { ReportLink } from '@/app/api/schemas';
import type { Instant } from '@/app/domain/time';
import { formatWeekdayDate } from '@/app/text/formatSummary';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';

import { FORMAT_LABELS } from '../reportLabels';

interface LinkText {
  title: string;
  expiry: string;
  /** What the share sheet sends. */
  message: string;
}

export function describeLink(
  link: ReportLink,
  babyName: string,
  clockFormat: ClockFormat,
): LinkText {
  const formatDateTime = (instant: Instant): string =>
    `${formatWeekdayDate(instant)}, ${formatTime(instant, clockFormat)}`;
  const format = FORMAT_LABELS[link.format];
  const expiryTime = formatDateTime(link.expiresAt);
  return {
    title: `${format} from ${formatDateTime(link.createdAt)}`,
    expiry: `Works until ${expiryTime}`,
    message: `${babyName}’s sleep report (${format}), available until ${expiryTime}:\n${link.url}`,
  };
}
