import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BabyControl } from '@/app/components/BabyControl';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { Text } from '@/app/components/ui/Text';
import { PaletteScope, useTheme } from '@/app/context/ThemeContext';
import { useAppState } from '@/app/hooks/useAppState';
import { useAmountUnit, useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useShareText } from '@/app/hooks/useShareText';
import { FORECAST_NOTE } from '@/app/text/describeForecast';
import { HIGH_CONTRAST_PALETTES } from '@/app/theme/highContrastPalettes';

import { CurrentStateCard } from './CurrentStateCard';
import { describeHandoff } from './describeHandoff';
import { EventCard } from './EventCard';
import { formatHandoffMessage } from './formatHandoffMessage';
import { SleepRow } from './SleepRow';
import { TitledCard } from './TitledCard';

export function HandoffScreen(): ReactElement {
  const log = useSelectedLog();
  const note = useAppState((state) => state.settings.handoffNotes[log.baby.id]?.trim() ?? '');
  const now = useNow();
  const clockFormat = useClockFormat();
  const amountUnit = useAmountUnit();
  const { colorScheme } = useTheme();
  const shareText = useShareText();

  const handoff = describeHandoff(log, { now, clockFormat, amountUnit });

  return (
    <PaletteScope colorScheme={colorScheme} palette={HIGH_CONTRAST_PALETTES[colorScheme]}>
      <StackScreen
        title="Handoff"
        footer={
          <Button
            icon="chatbubble-outline"
            label="Send as a message"
            onPress={() => shareText(formatHandoffMessage(handoff, note))}
          />
        }
      >
        <View className="gap-3">
          <BabyControl />
          <CurrentStateCard handoff={handoff} />
          <View className="flex-row gap-3">
            <EventCard icon="sunny" title="Last wake" event={handoff.lastWake} />
            <EventCard icon="water" title="Last feed" event={handoff.lastFeed} />
          </View>
          {note !== '' && (
            <TitledCard icon="reader" title="Note">
              <Text>{note}</Text>
            </TitledCard>
          )}
          <TitledCard icon="partly-sunny" title="Today’s naps">
            {handoff.naps.length === 0 && <Text>None logged today</Text>}
            {handoff.naps.map((row) => (
              <SleepRow key={row.key} row={row} />
            ))}
          </TitledCard>
          {handoff.forecast.length > 0 && (
            <TitledCard icon="time" title="Rest of today">
              {handoff.forecast.map((row) => (
                <SleepRow key={row.key} row={row} isEstimate />
              ))}
              <Text variant="caption" tone="muted">
                {FORECAST_NOTE}
              </Text>
            </TitledCard>
          )}
          {note === '' && (
            <Text variant="caption" tone="muted" className="px-4 text-center">
              You can add a handoff note in Settings.
            </Text>
          )}
        </View>
      </StackScreen>
    </PaletteScope>
  );
}
