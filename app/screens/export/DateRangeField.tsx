import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateTimeButton } from '@/app/components/DateTimeButton';
import { Field } from '@/app/components/ui/Field';
import { type Option, SegmentedControl } from '@/app/components/ui/SegmentedControl';
import type { DayRange } from '@/app/domain/summaries/dayRange';
import { moveRangeEdge, type RangeChoice } from '@/app/reports/reportRange';
import { formatMediumDate } from '@/app/text/formatSummary';

const PRESETS: Option<RangeChoice>[] = [
  { value: 7, label: '7 days' },
  { value: 14, label: '14 days' },
  { value: 28, label: '4 weeks' },
  { value: 'all', label: 'All' },
];

const EDGES = [
  { edge: 'firstDay', label: 'From' },
  { edge: 'lastDay', label: 'To' },
] as const;

interface DateRangeFieldProps {
  choice: RangeChoice;
  /** The dates that `choice` stands for. */
  range: DayRange;
  error?: string;
  onChange(choice: RangeChoice): void;
}

export function DateRangeField({
  choice,
  range,
  error,
  onChange,
}: DateRangeFieldProps): ReactElement {
  return (
    <Field label="Dates" error={error}>
      <SegmentedControl label="Dates" options={PRESETS} value={choice} onChange={onChange} />
      <View className="-mx-[5px] flex-row flex-wrap gap-y-2.5 pt-1">
        {EDGES.map(({ edge, label }) => (
          <View key={edge} className="min-w-[50%] grow px-[5px]">
            <Field label={label}>
              <DateTimeButton
                label={label}
                mode="date"
                value={range[edge]}
                text={formatMediumDate(range[edge])}
                hasError={error !== undefined}
                onChange={(instant) => onChange(moveRangeEdge(range, edge, instant))}
                className="gap-1 px-3"
              />
            </Field>
          </View>
        ))}
      </View>
    </Field>
  );
}
