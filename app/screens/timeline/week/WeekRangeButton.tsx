import { type ReactElement, useState } from 'react';

import { DateTimePrompt } from '@/app/components/DateTimePrompt';
import { Pressable } from '@/app/components/ui/Pressable';
import { Text } from '@/app/components/ui/Text';
import type { Instant } from '@/app/domain/time';
import type { TimelineWeek } from '@/app/domain/timeline/timelineWeek';
import { formatDayRange } from '@/app/text/formatTime';

import { formatWeekYear } from '../describeTimeline';

interface WeekRangeButtonProps {
  week: TimelineWeek;
  now: Instant;
  onPickDay(day: Instant): void;
}

/** The week's dates. A tap opens the date picker, to jump to any week. */
export function WeekRangeButton({ week, now, onPickDay }: WeekRangeButtonProps): ReactElement {
  const [isPickerOpen, setPickerOpen] = useState(false);
  const range = formatDayRange(week.firstDay, week.lastDay);
  const year = formatWeekYear(week, now);
  return (
    <>
      <Pressable
        aria-label={`${year === null ? range : `${range} ${year}`}. Go to a date`}
        onPress={() => setPickerOpen(true)}
        className="-mx-3.5 min-h-12 min-w-[114px] items-center justify-center"
      >
        <Text variant="strong">{range}</Text>
        {year !== null && (
          <Text variant="caption" tone="muted" className="-mt-0.5 text-[12px] leading-[15px]">
            {year}
          </Text>
        )}
      </Pressable>
      {isPickerOpen && (
        <DateTimePrompt
          title="Go to a date"
          mode="date"
          value={week.lastDay}
          onConfirm={onPickDay}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
