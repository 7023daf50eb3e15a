import { type ReactElement, useState } from 'react';

import type { SleepSession } from '@/app/domain/records';

import { PromptRow } from './PromptRow';
import { EndTimeSheet } from '../sheets/EndTimeSheet';

export function LongNapPrompt({ session }: { session: SleepSession }): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <PromptRow
        icon="time-outline"
        label="Still asleep? If not, set the end"
        onPress={() => setSheetOpen(true)}
      />
      {isSheetOpen && <EndTimeSheet session={session} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
