import type { ReactElement } from 'react';

import { DateTimeButton } from '@/app/components/DateTimeButton';
import { DateTimeField } from '@/app/components/DateTimeField';
import { Field } from '@/app/components/ui/Field';
import {
  getShownNow,
  getShownTimes,
  type SessionDraft,
  setEnd,
  setStart,
} from '@/app/domain/drafts/sessionDraft';
import type { Interval } from '@/app/domain/intervals';
import type { Instant } from '@/app/domain/time';
import type { SessionErrors } from '@/app/domain/validation/validateSession';
import { useClockFormat } from '@/app/hooks/useFormats';
import { formatTimeRange } from '@/app/text/formatTime';
import { describeSessionErrors } from '@/app/text/validationMessages';

interface SessionTimeFieldsProps {
  draft: SessionDraft;
  suggestedWindow: Interval | null;
  errors: SessionErrors | null;
  now: Instant;
  onChange(draft: SessionDraft): void;
}

export function SessionTimeFields({
  draft,
  suggestedWindow,
  errors,
  now,
  onChange,
}: SessionTimeFieldsProps): ReactElement {
  const { start, end } = getShownTimes(draft);
  const clockFormat = useClockFormat();
  const messages = describeSessionErrors(errors, clockFormat);
  const isStartInOverlap = (errors?.overlap?.start ?? Infinity) <= draft.fields.start;
  const overlapField = isStartInOverlap || end === null ? 'start' : 'end';
  const fieldErrors = messages.overlap ? { [overlapField]: messages.overlap } : messages;

  return (
    <>
      <DateTimeField
        label="Start"
        hint={
          suggestedWindow
            ? `The suggested window was ${formatTimeRange(suggestedWindow, clockFormat)}.`
            : undefined
        }
        value={start}
        now={now}
        error={fieldErrors.start}
        onChange={(picked) => onChange(setStart(draft, picked, now))}
      />
      {end === null ? (
        <Field label="End" hint="Choose a time if this sleep is over.">
          <DateTimeButton
            label="End time"
            mode="time"
            value={getShownNow(draft, now)}
            text="Still asleep"
            onChange={(value) => onChange(setEnd(draft, { part: 'time', value }, now))}
          />
        </Field>
      ) : (
        <DateTimeField
          label="End"
          value={end}
          now={now}
          error={fieldErrors.end}
          onChange={(picked) => onChange(setEnd(draft, picked, now))}
        />
      )}
    </>
  );
}
