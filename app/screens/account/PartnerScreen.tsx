import type { ReactElement } from 'react';

import { BabyControl } from '@/app/components/BabyControl';
import { InfoRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsBabyOnServer } from '@/app/hooks/useIsBabyOnServer';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useIsSignedIn } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';

import { JoinRow } from './partner/JoinRow';
import { SharedLogView } from './partner/SharedLogView';
import { SharingIntroduction } from './partner/SharingIntroduction';
import { SyncStatusCard } from './parts/SyncStatusCard';

export function PartnerScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { baby } = useSelectedLog();
  const isOnServer = useIsBabyOnServer(baby.id);
  const isSignedIn = useIsSignedIn();
  const isDeviceOnly = useAppState((state) => state.settings.storageMode === 'local');
  if (isOnServer) return <SharedLogView key={baby.id} baby={baby} />;

  return (
    <StackScreen
      title="Partner"
      footer={
        isDeviceOnly && (
          <Button
            label="Turn on sync to invite"
            onPress={() => navigate(isSignedIn ? 'Storage' : 'SignIn')}
          />
        )
      }
    >
      {!isDeviceOnly && <BabyControl />}
      <SharingIntroduction />
      {!isDeviceOnly && <SyncStatusCard baby={baby} />}
      <ListSection>
        <JoinRow />
      </ListSection>
      {isDeviceOnly && (
        <ListSection title="With sync on">
          <InfoRow
            icon="flash"
            label="The same picture"
            description="You both see every sleep and the next nap"
          />
          <InfoRow
            icon="airplane"
            label="Works offline"
            description="Entries catch up when you’re back online"
          />
          <InfoRow
            icon="cloud"
            label="Uses Napling’s server"
            description="It stores your email, and your baby’s profile, sleeps and feeds"
          />
        </ListSection>
      )}
    </StackScreen>
  );
}
