import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SkyBackground } from '@/app/components/artwork/SkyBackground';
import { useTheme } from '@/app/context/ThemeContext';
import { getGuidanceState } from '@/app/domain/suggestions/guidanceState';
import { MINUTE_MS } from '@/app/domain/time';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { DIM_PALETTE } from '@/app/theme/palettes';

import { HomeHeader } from './header/HomeHeader';
import { HomeCard } from './HomeCard';
import { HomeControls } from './HomeControls';
import { SessionToggle } from './toggle/SessionToggle';
import { useSleepKind } from './toggle/useSleepKind';

export function HomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const isDim = useTheme().palette === DIM_PALETTE;
  const log = useSelectedLog();
  const now = useNow(MINUTE_MS, log.openSession?.start);
  const guidance = getGuidanceState(log, now);
  const [kind, setKind] = useSleepKind(log, guidance);

  return (
    <View className="flex-1">
      <SkyBackground />
      {/* The key closes one baby's sheets when a notification or a widget selects another. */}
      <View key={log.baby.id} className="flex-1 overflow-hidden" style={{ paddingTop: insets.top }}>
        {/* On a short screen this part scrolls, so the button keeps its height. */}
        <ScrollView
          alwaysBounceVertical={false}
          className="grow-0"
          contentContainerClassName="gap-2 px-4 pt-1.5"
        >
          <HomeHeader log={log} now={now} />
          <HomeCard log={log} guidance={guidance} kind={kind} now={now} />
        </ScrollView>
        <HomeControls openSession={log.openSession} kind={kind} onKindChange={setKind} />
        <SessionToggle log={log} kind={kind} isDim={isDim} />
      </View>
    </View>
  );
}
