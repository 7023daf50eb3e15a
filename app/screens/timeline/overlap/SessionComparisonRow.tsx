import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import { getDurationMin, type Interval } from '@/app/domain/intervals';
import type { ClosedSession } from '@/app/domain/records';
import { getSpan } from '@/app/domain/timeline/spans';
import { shiftSession } from '@/app/domain/travel';
import { useClockFormat } from '@/app/hooks/useFormats';
import { formatDuration } from '@/app/text/formatQuantity';
import { formatTimeRange } from '@/app/text/formatTime';
import { SLEEP_KIND_LABELS } from '@/app/text/labels';

const ROW_CLASS_NAME = 'gap-2 rounded-button px-4 py-3';

interface SessionComparisonRowProps {
  session: ClosedSession;
  /** The time that the full width stands for. */
  scale: Interval;
  /** Undefined for a session that is only a preview. */
  onEdit?(): void;
}

/** A session's times above a bar that shows where it lies in `scale`. */
export function SessionComparisonRow({
  session,
  scale,
  onEdit,
}: SessionComparisonRowProps): ReactElement {
  const times = formatTimeRange(shiftSession(session), useClockFormat());
  const title = `${SLEEP_KIND_LABELS[session.kind]}, ${times}`;
  const { left, right } = getSpan(session, scale);
  const content = (
    <>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDuration(getDurationMin(session))}
        </Text>
        {onEdit && <Icon name="pencil" size={15} color="accentText" />}
      </View>
      <View
        className={`h-2.5 min-w-1 rounded-full ${session.kind === 'nap' ? 'bg-nap' : 'bg-night'}`}
        style={{ marginLeft: `${left * 100}%`, width: `${(right - left) * 100}%` }}
      />
    </>
  );
  return onEdit ? (
    <Pressable
      aria-label={`Edit ${title}`}
      onPress={onEdit}
      className={`${ROW_CLASS_NAME} bg-inset`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={`${ROW_CLASS_NAME} border border-dashed border-accentText`}>
      {content}
    </View>
  );
}
