import { useState } from 'react';

import type { BabyLog, SleepKind } from '@/app/domain/records';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import { useActions } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';

/**
 * The position of the nap/night toggle and its setter. While the baby sleeps, it edits the open
 * session. Otherwise the user's choice holds until a session changes or the guidance moves on.
 */
export function useSleepKind(
  { baby, sessions, openSession }: BabyLog,
  guidance: GuidanceState,
): [SleepKind, (kind: SleepKind) => void] {
  const actions = useActions();
  const save = useSave();
  const [choice, setChoice] = useState<{ kind: SleepKind; stateKey: string } | null>(null);

  if (openSession) {
    return [openSession.kind, (kind) => save(() => actions.updateSession(openSession, { kind }))];
  }
  const stateKey = [baby.id, sessions.at(-1)?.id, guidance.type, guidance.defaultKind].join();
  return [
    choice?.stateKey === stateKey ? choice.kind : guidance.defaultKind,
    (kind) => setChoice({ kind, stateKey }),
  ];
}
