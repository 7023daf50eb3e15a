import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon, type IconName } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import type { SleepKind } from '@/app/domain/records';
import type { Insights } from '@/app/domain/summaries/insights';

import { describeTotals, type TotalText } from './describeTotals';

interface TotalTileProps extends TotalText {
  label: string;
  icon: IconName;
  kind: SleepKind;
}

/** Half of its row, or the whole width when large text needs it. */
function TotalTile({ label, icon, kind, value, caption }: TotalTileProps): ReactElement {
  return (
    <View className="min-w-[50%] grow px-[5px]">
      <Card
        accessible
        aria-label={`${label}, ${value}, ${caption}`}
        className="grow gap-0.5 py-3 pl-4 pr-2"
      >
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} size={15} color={kind} />
          <Text variant="caption" tone="muted" className="shrink">
            {label}
          </Text>
        </View>
        <Text variant="figure">{value}</Text>
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      </Card>
    </View>
  );
}

export function TotalsGrid({ insights }: { insights: Insights }): ReactElement {
  const text = describeTotals(insights);
  return (
    <View className="gap-2.5">
      <View className="-mt-1 flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        <Text role="heading" variant="label" tone="muted" className="shrink">
          {text.title}
        </Text>
        <Text variant="caption" tone="muted">
          {text.dates}
        </Text>
      </View>
      <View className="-mx-[5px] flex-row flex-wrap gap-y-2.5">
        <TotalTile label="Day sleep" icon="partly-sunny" kind="nap" {...text.daySleep} />
        <TotalTile label="Night sleep" icon="moon" kind="night" {...text.nightSleep} />
      </View>
      <View className="-mx-[5px] flex-row flex-wrap gap-y-2.5">
        <TotalTile label="Naps" icon="cloud" kind="nap" {...text.napCount} />
        <TotalTile label="Longest stretch" icon="star" kind="night" {...text.longestStretch} />
      </View>
      {text.footnote !== null && (
        <Text variant="caption" tone="muted" className="px-1">
          {text.footnote}
        </Text>
      )}
    </View>
  );
}
