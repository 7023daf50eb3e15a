import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import { StackScreen } from '@/app/components/StackScreen';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import { useAppNavigation } from '@/app/screens/routes';

import { AccountSection } from './storage/AccountSection';
import { StorageModeSection } from './storage/StorageModeSection';
import { SyncSections } from './storage/SyncSections';

export function StorageScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { baby } = useSelectedLog();
  const storageMode = useAppState((state) => state.settings.storageMode);
  return (
    <StackScreen title="Storage">
      {storageMode === 'sync' && <SyncSections selectedBaby={baby} />}
      <StorageModeSection />
      {storageMode === 'local' && (
        <ListSection title="Changing phones">
          <LinkRow
            icon="archive"
            label="Save a backup file"
            description="Moves your log without an account"
            onPress={() => navigate('Backup')}
          />
        </ListSection>
      )}
      <AccountSection baby={baby} />
      <Button
        variant="link"
        icon="lock-closed-outline"
        label="About your privacy"
        onPress={() => navigate('Privacy')}
      />
    </StackScreen>
  );
}
