import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { SLEEP_KIND_ICONS } from '@/app/components/SleepKindControl';
import { useRuntime } from '@/app/context/RuntimeContext';
import type { Instant } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';
import { useAppNavigation } from '@/app/screens/routes';
import { formatRelativeDate, formatTime } from '@/app/text/formatTime';
import { SLEEP_KIND_LABELS } from '@/app/text/labels';

const MAX_ROWS_PER_TYPE = 10;

/** The selected baby's records that the server refused. Each opens its editor. */
export function RejectedRecordsSection({ babyId }: { babyId: string }): ReactElement | null {
  const { navigate } = useAppNavigation();
  const { store } = useRuntime();
  const now = useNow();
  const clockFormat = useClockFormat();
  const rejectedCount = useAppState((state) => state.rejectedCounts[babyId] ?? 0);
  const { data: records } = useQuery({
    queryKey: ['rejectedRecords', babyId, rejectedCount],
    queryFn: () => store.sync.getRejectedRecords(babyId),
    enabled: rejectedCount > 0,
  });
  if (!records) return null;

  const formatDateTime = (instant: Instant): string =>
    `${formatRelativeDate(instant, now)}, ${formatTime(instant, clockFormat)}`;

  return (
    <ListSection
      title="Only on this phone"
      footnote="The server didn’t accept these. Editing one sends it again."
    >
      {records.baby && (
        <LinkRow
          icon="happy"
          label={`${records.baby.name}’s profile`}
          onPress={() => navigate('BabyProfile')}
        />
      )}
      {records.sessions.slice(0, MAX_ROWS_PER_TYPE).map(({ id, kind, start }) => (
        <LinkRow
          key={id}
          icon={SLEEP_KIND_ICONS[kind]}
          label={SLEEP_KIND_LABELS[kind]}
          value={formatDateTime(start)}
          onPress={() => navigate('EditSession', { sessionId: id })}
        />
      ))}
      {records.feeds.slice(0, MAX_ROWS_PER_TYPE).map(({ id, time }) => (
        <LinkRow
          key={id}
          icon="water"
          label="Feed"
          value={formatDateTime(time)}
          onPress={() => navigate('FeedLog', { feedId: id })}
        />
      ))}
    </ListSection>
  );
}
