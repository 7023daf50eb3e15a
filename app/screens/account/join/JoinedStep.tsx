import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { EmptyState } from '@/app/components/EmptyState';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useAppNavigation } from '@/app/screens/routes';
import { getLog } from '@/app/store/selectors';
import { getLiveShare } from '@/app/sync/syncSelectors';

import { DownloadState } from '../parts/DownloadState';
import { MoveEntriesSection } from '../parts/MoveEntriesSection';

/** In onboarding only the download shows, because the baby's arrival opens Home. */
export function JoinedStep({ babyId }: { babyId: string }): ReactElement {
  const { popTo } = useAppNavigation();
  const joinedLog = useAppState((state) => getLog(state, babyId));
  const ownLogs = useAppState(
    useShallow((state) =>
      state.logs.filter(
        ({ baby }) => baby.id !== babyId && getLiveShare(state, baby.id)?.role !== 'partner',
      ),
    ),
  );

  if (!joinedLog) {
    return (
      <StackScreen title="Joined">
        <DownloadState babyId={babyId} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title="Joined"
      footer={<Button label="Done" onPress={() => popTo('Tabs', { screen: 'Home' })} />}
    >
      <EmptyState
        isMoonAwake
        title={`You now share ${joinedLog.baby.name}’s log`}
        message="Every sleep shows on both phones."
      />
      <MoveEntriesSection sources={ownLogs} targets={[joinedLog]} />
    </StackScreen>
  );
}
