import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Field } from '@/app/components/ui/Field';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { getDurationMin } from '@/app/domain/intervals';
import { MAX_SESSION_DURATION_MIN } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { getMergedSession, type SessionOverlap } from '@/app/domain/timeline/overlaps';
import { shiftSession } from '@/app/domain/travel';
import { useAppNavigation } from '@/app/screens/routes';
import { formatRelativeDate } from '@/app/text/formatTime';

import { SessionComparisonRow } from './SessionComparisonRow';
import { useMergeOverlap } from './useMergeOverlap';

const TOO_LONG_MESSAGE = `Together these last over ${MAX_SESSION_DURATION_MIN / 60} hours. Tap one to change or delete it.`;

interface OverlapSheetProps {
  overlap: SessionOverlap;
  now: Instant;
  onSkip(): void;
  onClose(): void;
}

export function OverlapSheet({ overlap, now, onSkip, onClose }: OverlapSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const mergeOverlap = useMergeOverlap(onClose);
  const merged = getMergedSession(overlap);
  const isTooLong = getDurationMin(merged) > MAX_SESSION_DURATION_MIN;

  return (
    <Sheet title="The same sleep?" onClose={onClose}>
      <Text variant="detail" tone="muted">
        This can happen when two phones log at once. The shared time counts once either way.
      </Text>
      <Field label={formatRelativeDate(shiftSession(merged).start, now)}>
        {[overlap.earlier, overlap.later].map((session) => (
          <SessionComparisonRow
            key={session.id}
            session={session}
            scale={merged}
            onEdit={() => {
              onClose();
              navigation.navigate('EditSession', { sessionId: session.id });
            }}
          />
        ))}
      </Field>
      <Field label="As one sleep" error={isTooLong ? TOO_LONG_MESSAGE : undefined}>
        <SessionComparisonRow session={merged} scale={merged} />
      </Field>
      <View className="flex-row gap-2.5 pt-1">
        <Button variant="secondary" label="Not now" onPress={onSkip} />
        <Button
          label="Merge"
          isDisabled={isTooLong}
          onPress={() => mergeOverlap(overlap)}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}
