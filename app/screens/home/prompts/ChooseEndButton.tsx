import { type ReactElement, useState } from 'react';

import { PillButton } from '@/app/components/ui/PillButton';
import type { SleepSession } from '@/app/domain/records';

import { EndTimeSheet } from '../sheets/EndTimeSheet';

export function ChooseEndButton({
  label,
  session,
}: {
  label: string;
  session: SleepSession;
}): ReactElement {
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <PillButton label={label} onPress={() => setSheetOpen(true)} className="grow" />
      {isSheetOpen && <EndTimeSheet session={session} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
