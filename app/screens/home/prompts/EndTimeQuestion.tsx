import type { ReactElement } from 'react';

import { PillButton } from '@/app/components/ui/PillButton';
import { getProposedEnd } from '@/app/domain/openSession';
import type { SleepSession } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { useActions } from '@/app/hooks/useAppState';
import { useDeleteSession } from '@/app/hooks/useDeleteSession';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useSave } from '@/app/hooks/useSave';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { formatTime } from '@/app/text/formatTime';

import { describeSessionStart } from '../describeSessionStart';
import { useSessionEdit } from '../useSessionEdit';
import { ChooseEndButton } from './ChooseEndButton';
import { QuestionCard } from './QuestionCard';

interface EndTimeQuestionProps {
  session: SleepSession;
  now: Instant;
  /** The start of the next session, if one was logged after this one. */
  latestEnd?: Instant;
}

/** Asks for the end of an open session that cannot still be running. */
export function EndTimeQuestion({
  session,
  now,
  latestEnd = now,
}: EndTimeQuestionProps): ReactElement {
  const clockFormat = useClockFormat();
  const actions = useActions();
  const save = useSave();
  const deleteSession = useDeleteSession();
  const { errorMessage, saveEdit } = useSessionEdit();
  const usualEnd = getProposedEnd(useSelectedLog().sessions, session);
  const end = usualEnd !== null && usualEnd <= latestEnd ? usualEnd : null;

  return (
    <QuestionCard
      question={`When did this ${session.kind} end?`}
      message={describeSessionStart(session, now, clockFormat)}
      errorMessage={errorMessage}
    >
      {end !== null && (
        <PillButton
          variant="primary"
          label={`Around ${formatTime(end, clockFormat)}, the usual length`}
          onPress={() => saveEdit(() => actions.updateSession(session, { end }))}
          className="w-full"
        />
      )}
      <ChooseEndButton label="Choose a time" session={session} />
      <PillButton
        label="Delete it"
        onPress={() => save(() => deleteSession(session))}
        className="grow"
      />
    </QuestionCard>
  );
}
