import type { ReactElement } from 'react';

import { BabyControl } from '@/app/components/BabyControl';
import { HistoryLoading } from '@/app/components/HistoryLoading';
import { TabScreen } from '@/app/components/TabScreen';
import { PillButton } from '@/app/components/ui/PillButton';
import { useAppState } from '@/app/hooks/useAppState';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useAppNavigation } from '@/app/screens/routes';

import { EmptyInsights } from './EmptyInsights';
import { InsightsContent } from './InsightsContent';

export function InsightsScreen(): ReactElement {
  const log = useSelectedLog();
  const isFullyLoaded = useAppState((state) => state.loadStatus === 'fullyLoaded');
  const { navigate } = useAppNavigation();

  if (!isFullyLoaded || log.sessions.length === 0) {
    return (
      <TabScreen title="Insights">
        <BabyControl />
        {isFullyLoaded ? <EmptyInsights babyName={log.baby.name} /> : <HistoryLoading />}
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Insights"
      headerAction={
        <PillButton icon="share-outline" label="Export" onPress={() => navigate('Export')} />
      }
    >
      <BabyControl />
      <InsightsContent log={log} />
    </TabScreen>
  );
}
