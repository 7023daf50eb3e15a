import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { SleepSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import type { EndConflict } from '@/app/store/state';
import { formatTime } from '@/app/text/formatTime';

import { FigureTile } from '../card/FigureTile';
import { describeSessionStart } from '../describeSessionStart';
import { PromptRow } from './PromptRow';

/** Offers this phone's version of a session after a sync replaced its end. */
export function EndConflictPrompt({
  conflict,
  now,
}: {
  conflict: EndConflict;
  now: Instant;
}): ReactElement {
  const clockFormat = useClockFormat();
  const actions = useActions();
  const save = useSave();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const { localVersion, currentVersion } = conflict;
  const describeEnd = ({ end }: SleepSession): string =>
    end === null ? 'Still going' : formatTime(end, clockFormat);

  return (
    <>
      <PromptRow
        icon="swap-horizontal"
        label="Another phone changed a sleep"
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="One sleep, two endings" onClose={() => setSheetOpen(false)}>
          <Text tone="muted">
            {describeSessionStart(localVersion, now, clockFormat)} The log now has the other phone’s
            version.
          </Text>
          <View className="flex-row flex-wrap gap-2.5">
            <FigureTile label="This phone" value={describeEnd(localVersion)} />
            <FigureTile label="Other phone" value={describeEnd(currentVersion)} />
          </View>
          <View className="gap-2.5">
            <Button
              label={`Go back to ${describeEnd(localVersion)}`}
              onPress={() => save(() => actions.revertEndConflict(conflict))}
            />
            <Button
              variant="secondary"
              label="Keep the other phone’s"
              onPress={() => save(() => actions.dismissEndConflict(conflict))}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
