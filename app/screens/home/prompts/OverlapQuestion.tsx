import type { ReactElement } from 'react';

import { PillButton } from '@/app/components/ui/PillButton';
import { isClosedSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import type { OpenSessionOverlap } from '@/app/store/state';
import { formatTime, formatTimeRange } from '@/app/text/formatTime';

import { describeSessionStart } from '../describeSessionStart';
import { useSessionEdit } from '../useSessionEdit';
import { ChooseEndButton } from './ChooseEndButton';
import { QuestionCard } from './QuestionCard';

/** Asks about an open session that shares time with one from another phone or a voice command. */
export function OverlapQuestion({
  overlap,
  now,
}: {
  overlap: OpenSessionOverlap;
  now: Instant;
}): ReactElement {
  const clockFormat = useClockFormat();
  const actions = useActions();
  const save = useSave();
  const { errorMessage, saveEdit } = useSessionEdit();
  const { openSession, otherSession } = overlap;
  const otherTimes = isClosedSession(otherSession)
    ? `at ${formatTimeRange(otherSession, clockFormat)}`
    : `from ${formatTime(otherSession.start, clockFormat)}`;

  return (
    <QuestionCard
      question="Is this sleep still going?"
      message={`${describeSessionStart(openSession, now, clockFormat)} Another sleep is logged ${otherTimes}.`}
      errorMessage={errorMessage}
    >
      <PillButton
        label="They’re the same sleep"
        onPress={() => saveEdit(() => actions.mergeSessions(openSession, otherSession))}
        className="w-full"
      />
      <ChooseEndButton label="It has ended" session={openSession} />
      <PillButton
        label="Still going"
        onPress={() => save(() => actions.acceptOpenSessionOverlap(overlap))}
        className="grow"
      />
    </QuestionCard>
  );
}
