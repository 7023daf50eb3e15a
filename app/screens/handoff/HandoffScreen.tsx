import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BabyControl } from '@/app/components/BabyControl';
import { ListSection } from '@/app/components/ListSection';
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
import { formatShortName } from '@/app/text/formatShortName';
import { HIGH_CONTRAST_PALETTES } from '@/app/theme/highContrastPalettes';
import { DIM_PALETTE } from '@/app/theme/palettes';

import { CurrentStateCard } from './CurrentStateCard';
import { describeHandoff } from './describeHandoff';
import { EventRow } from './EventRow';
import { formatHandoffMessage } from './formatHandoffMessage';
import { NoteCard } from './NoteCard';
import { SleepRow } from './SleepRow';
import { TitledRow } from './TitledRow';

export function HandoffScreen(): ReactElement {
  const log = useSelectedLog();
  const note = useAppState((state) => state.settings.handoffNotes[log.baby.id]?.trim() ?? '');
  const now = useNow();
  const clockFormat = useClockFormat();
  const amountUnit = useAmountUnit();
  const { colorScheme, palette } = useTheme();
  const shareText = useShareText();

  const handoff = describeHandoff(log, { now, clockFormat, amountUnit });

  return (
    <PaletteScope colorScheme={colorScheme} palette={HIGH_CONTRAST_PALETTES[colorScheme]}>
      <StackScreen
        title={`${formatShortName(handoff.name)}’s day`}
        footer={
          <Button
            variant={palette === DIM_PALETTE ? 'secondary' : 'primary'}
            icon="chatbubble-outline"
            label="Send as a message"
            onPress={() => shareText(formatHandoffMessage(handoff, note))}
          />
        }
      >
        <View className="gap-3">
          <BabyControl />
          <CurrentStateCard handoff={handoff} />
          <ListSection>
            <EventRow title="Last wake" event={handoff.lastWake} />
            <EventRow title="Last feed" event={handoff.lastFeed} />
            <TitledRow title="Today’s naps">
              {handoff.naps.length === 0 && <Text>None logged today</Text>}
              {handoff.naps.map((row) => (
                <SleepRow key={row.key} row={row} />
              ))}
            </TitledRow>
          </ListSection>
          {note !== '' && <NoteCard note={note} />}
          {handoff.forecast.length > 0 && (
            <ListSection footnote={FORECAST_NOTE}>
              <TitledRow title="Rest of today">
                {handoff.forecast.map((row) => (
                  <SleepRow key={row.key} row={row} isEstimate />
                ))}
              </TitledRow>
            </ListSection>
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
