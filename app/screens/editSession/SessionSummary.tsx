import type { ReactElement } from 'react';

import { RecordSummary } from '@/app/components/RecordSummary';
import { SleepKindControl } from '@/app/components/SleepKindControl';
import type { SleepKind } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import type { SessionFields } from '@/app/domain/validation/validateSession';
import { formatSessionDuration } from '@/app/text/formatQuantity';
import { MISSING_VALUE } from '@/app/text/formatSummary';

interface SessionSummaryProps {
  babyName: string;
  fields: SessionFields;
  now: Instant;
  onKindChange(kind: SleepKind): void;
}

/** The duration that the form's times give, and the kind of sleep. */
export function SessionSummary({
  babyName,
  fields: { kind, start, end },
  now,
  onKindChange,
}: SessionSummaryProps): ReactElement {
  const hasDuration = end === null || end > start;
  return (
    <RecordSummary
      kind={kind}
      label={end === null ? `${babyName} has slept` : `${babyName} slept`}
      figure={hasDuration ? formatSessionDuration({ start, end }, now) : MISSING_VALUE}
    >
      <SleepKindControl value={kind} onChange={onKindChange} />
    </RecordSummary>
  );
}
