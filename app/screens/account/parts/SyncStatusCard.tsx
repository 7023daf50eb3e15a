import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Text } from '@/app/components/ui/Text';
import type { Baby } from '@/app/domain/records';
import { useNow } from '@/app/hooks/useNow';
import { useSyncStatus } from '@/app/hooks/useSync';
import { describeSyncStatus } from '@/app/sync/describeSyncStatus';

import { SyncStatusActions } from './SyncStatusActions';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export function SyncStatusCard({ baby }: { baby: Baby }): ReactElement {
  const status = useSyncStatus(baby.id);
  const { title, message } = describeSyncStatus(status, baby.name, useNow());
  return (
    <Card className="gap-4 p-4">
      <View accessible className="flex-row gap-3">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-inset">
          <Icon
            name={SYNC_STATUS_ICONS[status.type]}
            size={24}
            color={status.type === 'synced' ? 'status' : 'accentText'}
          />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{title}</Text>
          <Text variant="detail" tone="muted">
            {message}
          </Text>
        </View>
      </View>
      {status.type === 'uploading' && (
        <ProgressBar label="Upload" fraction={status.sentCount / status.totalCount} />
      )}
      <SyncStatusActions babyId={baby.id} status={status} />
    </Card>
  );
}
