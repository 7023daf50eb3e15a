import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Notice } from '@/app/components/Notice';
import { TravelNotice } from '@/app/components/TravelNotice';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { BabyLog } from '@/app/domain/records';
import type { Instant } from '@/app/domain/time';
import { getDayEntries } from '@/app/domain/timeline/dayEntries';
import { hasRecords, type TimelineDay } from '@/app/domain/timeline/timelineDay';
import { getCurrentWindow } from '@/app/domain/timeline/timelineWeek';

import { DayEntryRow } from './DayEntryRow';
import { DaySummary } from './DaySummary';
import { describeDayLength } from '../describeTimeline';
import { OverlapReview } from '../overlap/OverlapReview';

interface DayContentProps {
  log: BabyLog;
  day: TimelineDay;
  now: Instant;
}

export function DayContent({ log, day, now }: DayContentProps): ReactElement {
  if (!hasRecords(day)) {
    return (
      <EmptyState
        title="Nothing logged"
        message="You can add a sleep or a feed to this day at any time."
      />
    );
  }

  const dayLength = describeDayLength(day);
  return (
    <>
      <DaySummary day={day} currentWindow={getCurrentWindow(log, now)} now={now} />
      <OverlapReview days={[day]} now={now} />
      <Card className="px-4 py-2">
        {getDayEntries(log, day, now).map((entry, index) => (
          <DayEntryRow key={index} entry={entry} now={now} />
        ))}
      </Card>
      {dayLength !== null && (
        <Notice icon="time-outline" message={`The clock change makes this a ${dayLength}.`} />
      )}
      {day.blocks.some(({ shiftMs }) => shiftMs !== 0) && <TravelNotice />}
      <Text variant="caption" tone="muted" className="px-1">
        The total counts sleep from midnight to midnight.
      </Text>
    </>
  );
}
