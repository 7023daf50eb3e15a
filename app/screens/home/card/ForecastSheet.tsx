import type { ReactElement } from 'react';
import { View } from 'react-native';

import { InfoRow } from '@/app/components/ListRow';
import { SLEEP_KIND_ICONS } from '@/app/components/SleepKindControl';
import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { ForecastEntry } from '@/app/domain/suggestions/dayForecast';
import { useClockFormat } from '@/app/hooks/useFormats';
import { describeForecastEntry, FORECAST_NOTE } from '@/app/text/describeForecast';
import type { GuidanceText } from '@/app/text/describeGuidance';

import { FigureTile } from './FigureTile';

interface ForecastSheetProps {
  /** The window or the running nap that the forecast follows. */
  current: GuidanceText;
  forecast: readonly ForecastEntry[];
  onClose(): void;
}

export function ForecastSheet({ current, forecast, onClose }: ForecastSheetProps): ReactElement {
  const clockFormat = useClockFormat();
  return (
    <Sheet title="Rest of today" onClose={onClose}>
      <FigureTile label={current.label} value={current.value} />
      <View>
        {forecast.map((entry) => {
          const { label, time, duration } = describeForecastEntry(entry, clockFormat);
          return (
            <InfoRow
              key={entry.start}
              icon={SLEEP_KIND_ICONS[entry.kind]}
              label={`${label} ${time}`}
              value={duration ?? undefined}
            />
          );
        })}
      </View>
      <Text variant="caption" tone="muted">
        {FORECAST_NOTE}
      </Text>
      <Button variant="secondary" label="Close" onPress={onClose} />
    </Sheet>
  );
}
