import { type ReactElement, useState } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { Card } from '@/app/components/ui/Card';
import type { Instant } from '@/app/domain/time';
import { findOverlaps } from '@/app/domain/timeline/overlaps';
import type { TimelineDay } from '@/app/domain/timeline/timelineDay';

import { OverlapSheet } from './OverlapSheet';

interface OverlapReviewProps {
  days: readonly TimelineDay[];
  now: Instant;
}

/** Offers the overlaps in `days` for merging, one at a time. Renders nothing when there are none. */
export function OverlapReview({ days, now }: OverlapReviewProps): ReactElement | null {
  // The later session identifies an overlap, so a sync cannot swap the one under review.
  const [reviewedId, setReviewedId] = useState<string>();
  const overlaps = findOverlaps(days);
  const reviewedIndex = overlaps.findIndex(({ later }) => later.id === reviewedId);
  const reviewedOverlap = overlaps[reviewedIndex];
  const reviewOverlap = (index: number): void => setReviewedId(overlaps[index]?.later.id);

  if (overlaps.length === 0) return null;
  return (
    <Card className="px-4">
      <LinkRow
        icon="layers"
        label={overlaps.length === 1 ? 'Two sleeps overlap' : `${overlaps.length} overlaps`}
        value="Review"
        onPress={() => reviewOverlap(0)}
      />
      {reviewedOverlap && (
        <OverlapSheet
          overlap={reviewedOverlap}
          now={now}
          onSkip={() => reviewOverlap(reviewedIndex + 1)}
          onClose={() => setReviewedId(undefined)}
        />
      )}
    </Card>
  );
}
