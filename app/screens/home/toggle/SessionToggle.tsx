import { type ReactElement, useState } from 'react';

import type { BabyLog, ClosedSession, SleepKind } from '@/app/domain/records';

import { SessionToggleButton } from './SessionToggleButton';
import { useSessionToggle } from './useSessionToggle';
import { EndTimeSheet } from '../sheets/EndTimeSheet';
import { RateSheet } from '../sheets/RateSheet';

interface SessionToggleProps {
  log: BabyLog;
  kind: SleepKind;
  isDim: boolean;
}

/** The Start/End button and the sheets that End leads to. */
export function SessionToggle({
  log: { baby, openSession },
  kind,
  isDim,
}: SessionToggleProps): ReactElement {
  const [endedSession, setEndedSession] = useState<ClosedSession | null>(null);
  const [isEndTimeRequired, setEndTimeRequired] = useState(false);
  const { startSession, endSession } = useSessionToggle(baby, {
    onEnded: setEndedSession,
    onEndTimeRequired: () => setEndTimeRequired(true),
  });

  return (
    <>
      <SessionToggleButton
        babyName={baby.name}
        kind={kind}
        sessionStart={openSession?.start ?? null}
        isCrescent={isDim || openSession !== null}
        onPress={() => (openSession ? endSession() : startSession(kind))}
      />
      {endedSession && (
        <RateSheet
          babyName={baby.name}
          session={endedSession}
          onClose={() => setEndedSession(null)}
        />
      )}
      {isEndTimeRequired && openSession && (
        <EndTimeSheet session={openSession} onClose={() => setEndTimeRequired(false)} />
      )}
    </>
  );
}
