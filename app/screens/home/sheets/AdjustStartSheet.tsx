import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeButton } from '@/app/components/DateTimeButton';
import { Button } from '@/app/components/ui/Button';
import { Field } from '@/app/components/ui/Field';
import { PillButton } from '@/app/components/ui/PillButton';
import { Sheet } from '@/app/components/ui/Sheet';
import type { SleepSession } from '@/app/domain/records';
import {
  addMinutes,
  DAY_MS,
  getMinuteOfDay,
  getNextTimeOfDay,
  type Instant,
} from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { formatTime } from '@/app/text/formatTime';

import { useSessionEdit } from '../useSessionEdit';

const STEPS_MIN = [5, 15, 30];

interface AdjustStartSheetProps {
  session: SleepSession;
  onClose(): void;
}

/** Each change is saved at once, and the session stays open. */
export function AdjustStartSheet({ session, onClose }: AdjustStartSheetProps): ReactElement {
  const actions = useActions();
  const clockFormat = useClockFormat();
  const { errorMessage, saveEdit } = useSessionEdit();

  const moveStart = (start: Instant): Promise<void> =>
    saveEdit(() => actions.updateSession(session, { start }));
  // 23:50 picked for a session that started at 00:10 means the day before.
  const moveStartToNearest = (picked: Instant): Promise<void> =>
    moveStart(getNextTimeOfDay(session.start - DAY_MS / 2, getMinuteOfDay(picked)));

  return (
    <Sheet title="Fell asleep earlier?" onClose={onClose}>
      <Field label="Asleep since" error={errorMessage}>
        <DateTimeButton
          label="Start time"
          mode="time"
          value={session.start}
          text={formatTime(session.start, clockFormat)}
          onChange={moveStartToNearest}
        />
      </Field>
      <View className="flex-row flex-wrap gap-2">
        {STEPS_MIN.map((stepMin) => (
          <PillButton
            key={stepMin}
            label={`−${stepMin} min`}
            spokenLabel={`${stepMin} minutes earlier`}
            onPress={() => moveStart(addMinutes(session.start, -stepMin))}
            className="grow"
          />
        ))}
      </View>
      <Button label="That’s right" onPress={onClose} className="mt-1.5" />
    </Sheet>
  );
}
