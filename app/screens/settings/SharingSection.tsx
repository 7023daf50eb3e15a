import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsBabyOnServer } from '@/app/hooks/useIsBabyOnServer';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useSyncStatus } from '@/app/hooks/useSync';
import { SYNC_STATUS_ICONS } from '@/app/screens/account/parts/syncStatusIcons';
import { useMembers } from '@/app/screens/account/parts/useAccountQueries';
import { useAppNavigation } from '@/app/screens/routes';
import { describeSyncStatus } from '@/app/sync/describeSyncStatus';
import { getLiveShare } from '@/app/sync/syncSelectors';

export function SharingSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const { baby } = useSelectedLog();
  const status = useSyncStatus(baby.id);
  const { title } = describeSyncStatus(status, baby.name, useNow());
  const isPartner = useAppState((state) => getLiveShare(state, baby.id)?.role === 'partner');
  const memberCount = useMembers(baby.id).data?.length ?? 1;
  const ownerText = useIsBabyOnServer(baby.id) && memberCount > 1 ? 'Shared' : 'Invite';

  return (
    <ListSection title="Sharing">
      <LinkRow
        icon={SYNC_STATUS_ICONS[status.type]}
        label="Storage"
        value={title}
        onPress={() => navigate('Storage')}
      />
      <LinkRow
        icon="people"
        label="Partner"
        value={isPartner ? 'Shared with you' : ownerText}
        onPress={() => navigate('Partner')}
      />
    </ListSection>
  );
}
