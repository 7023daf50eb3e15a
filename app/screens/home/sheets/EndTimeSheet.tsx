import { type ReactElement, useState } from 'react';

import { DateTimeButton } from '@/app/components/DateTimeButton';
import { Button } from '@/app/components/ui/Button';
import { Field } from '@/app/components/ui/Field';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { getProposedEnd } from '@/app/domain/openSession';
import type { SleepSession } from '@/app/domain/records';
import { getMinuteOfDay, getMinutesBetween, getNextTimeOfDay } from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { formatDuration } from '@/app/text/formatQuantity';
import { formatTime } from '@/app/text/formatTime';

import { describeSessionStart } from '../describeSessionStart';
import { useSessionEdit } from '../useSessionEdit';

interface EndTimeSheetProps {
  session: SleepSession;
  onClose(): void;
}

/** Ends an open session at a time that the user chooses. */
export function EndTimeSheet({ session, onClose }: EndTimeSheetProps): ReactElement {
  const { sessions } = useSelectedLog();
  const now = useNow();
  const clockFormat = useClockFormat();
  const actions = useActions();
  const { errorMessage, saveEdit } = useSessionEdit(onClose);
  const [end, setEnd] = useState(() => getProposedEnd(sessions, session));

  return (
    <Sheet title="When did it end?" onClose={onClose}>
      <Text tone="muted">{describeSessionStart(session, now, clockFormat)}</Text>
      <Field
        label="Woke at"
        error={errorMessage}
        hint={
          end === null
            ? undefined
            : `${formatDuration(getMinutesBetween(session.start, end))} of sleep`
        }
      >
        <DateTimeButton
          label="End time"
          mode="time"
          value={end ?? session.start}
          text={end === null ? null : formatTime(end, clockFormat)}
          hasError={errorMessage !== undefined}
          onChange={(picked) => setEnd(getNextTimeOfDay(session.start, getMinuteOfDay(picked)))}
        />
      </Field>
      <Button
        label="Save"
        isDisabled={end === null}
        onPress={() => saveEdit(() => actions.updateSession(session, { end }))}
      />
    </Sheet>
  );
}
