import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { isOpenBeyondLimit } from '@/app/domain/openSession';
import type { BabyLog, SleepKind } from '@/app/domain/records';
import type { GuidanceState } from '@/app/domain/suggestions/guidanceState';
import type { Instant } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { getOpenSessionOverlap } from '@/app/store/selectors';

import { GuidanceCard } from './card/GuidanceCard';
import { EndTimeQuestion } from './prompts/EndTimeQuestion';
import { OverlapQuestion } from './prompts/OverlapQuestion';
import { usePrompt } from './prompts/usePrompt';

/** The window heights, at normal text size, from which the day strip fits above the button. */
const DAY_STRIP_MIN_WINDOW_HEIGHT = { alone: 760, withPrompt: 840 };

interface HomeCardProps {
  log: BabyLog;
  guidance: GuidanceState;
  kind: SleepKind;
  now: Instant;
}

/** The guidance, or a question about the open session that has to be answered first. */
export function HomeCard(props: HomeCardProps): ReactElement {
  const { log, guidance, now } = props;
  const { height, fontScale } = useWindowDimensions();
  const overlap = useAppState((state) => getOpenSessionOverlap(state, log.baby.id));
  const prompt = usePrompt(log, guidance, now);

  if (log.openSession && isOpenBeyondLimit(log.openSession, now)) {
    return <EndTimeQuestion session={log.openSession} now={now} />;
  }
  // A voice command that waited in the queue while later sessions were logged.
  if (
    overlap?.openSession.source === 'voice' &&
    overlap.otherSession.start > overlap.openSession.start
  ) {
    return (
      <EndTimeQuestion
        session={overlap.openSession}
        now={now}
        latestEnd={overlap.otherSession.start}
      />
    );
  }
  if (overlap) return <OverlapQuestion overlap={overlap} now={now} />;

  const minWindowHeight = DAY_STRIP_MIN_WINDOW_HEIGHT[prompt ? 'withPrompt' : 'alone'] * fontScale;
  return <GuidanceCard {...props} hasDayStrip={height >= minWindowHeight} footer={prompt} />;
}
