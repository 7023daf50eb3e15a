import type { AmountUnit } from '@/app/domain/amounts';
import type { Instant } from '@/app/domain/time';
import type { ClockFormat } from '@/app/text/formatTime';

export interface ReportOptions {
  now: Instant;
  clockFormat: ClockFormat;
  amountUnit: AmountUnit;
}
