import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { getSpan, getTouchTarget } from '@/app/domain/timeline/spans';
import type { TimelineDay } from '@/app/domain/timeline/timelineDay';
import { shiftSession } from '@/app/domain/travel';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useAppNavigation } from '@/app/screens/routes';
import { formatSessionTimes } from '@/app/text/formatRecords';
import { SLEEP_KIND_LABELS } from '@/app/text/labels';

import { BAR_HEIGHT } from './barGeometry';

/** A touch target for each block, laid over a bar that is drawn at the bottom of the parent. */
export function BlockButtons({ day }: { day: TimelineDay }): ReactElement {
  const navigation = useAppNavigation();
  const clockFormat = useClockFormat();
  const spans = day.blocks.map((block) => ({ ...getSpan(block, day.period), ...block }));

  return (
    <>
      {spans.map((span) => {
        const session = shiftSession(span.session);
        const { left, right } = getTouchTarget(span, spans);
        return (
          <Pressable
            key={session.id}
            role="button"
            aria-label={`${SLEEP_KIND_LABELS[session.kind]}, ${formatSessionTimes(session, clockFormat)}`}
            onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}
            className="absolute bottom-0 rounded-lg active:bg-divider"
            style={{
              height: BAR_HEIGHT,
              left: `${left * 100}%`,
              width: `${(right - left) * 100}%`,
            }}
          />
        );
      })}
    </>
  );
}
