import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListSection } from '@/app/components/ListSection';
import { Notice } from '@/app/components/Notice';
import type { IconName } from '@/app/components/ui/Icon';
import { IconCircle } from '@/app/components/ui/IconCircle';
import { Text } from '@/app/components/ui/Text';
import type { Observation } from '@/app/domain/summaries/observations';
import { useClockFormat } from '@/app/hooks/useFormats';

import { describeObservation } from './describeObservation';

const ICONS: Record<Observation['type'], IconName> = {
  napLength: 'time',
  bedtime: 'moon',
  morningWake: 'sunny',
  nightWakings: 'cloudy-night',
  weeklyChange: 'calendar',
  feeds: 'water',
};

export function ObservationList({ observations }: { observations: Observation[] }): ReactElement {
  const clockFormat = useClockFormat();
  if (observations.length === 0) {
    return (
      <Notice
        icon="sparkles"
        title="Patterns take a few days"
        message="Nap length, usual bedtime and night wakings appear here once the past week has about three days logged."
      />
    );
  }
  return (
    <ListSection>
      <Text role="heading" variant="heading" className="pb-3 pt-4">
        Patterns
      </Text>
      {observations.map((observation) => (
        <View key={observation.type} className="min-h-14 flex-row items-center gap-3 py-2.5">
          <IconCircle name={ICONS[observation.type]} />
          <Text variant="detail" className="flex-1 font-body-bold">
            {describeObservation(observation, clockFormat)}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="muted" className="pb-4 pt-3">
        In Insights, a day is its naps and the whole night after them. Averages leave out today.
      </Text>
    </ListSection>
  );
}
