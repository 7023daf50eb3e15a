import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { useRuntime } from '@/app/context/RuntimeContext';
import { useSave } from '@/app/hooks/useSave';
import { useAppNavigation } from '@/app/screens/routes';
import type { BabySyncStatus } from '@/app/sync/babySyncStatus';

interface SyncStatusActionsProps {
  babyId: string;
  status: BabySyncStatus;
}

/** The buttons that resolve `status`, if any can. */
export function SyncStatusActions({ babyId, status }: SyncStatusActionsProps): ReactElement | null {
  const { navigate } = useAppNavigation();
  const { store, sync } = useRuntime();
  const save = useSave();
  const retry = useMutation({ mutationFn: () => sync.syncNow() });
  const uploadBaby = (): Promise<void> => save(() => sync.sharing.uploadBaby(babyId));

  switch (status.type) {
    case 'signInRequired':
      return <Button label="Sign in" onPress={() => navigate('SignIn')} />;
    case 'notUploaded':
      return (
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label="Upload to my account"
          onPress={uploadBaby}
        />
      );
    case 'otherAccount':
    case 'shareGone':
    case 'babyLimitReached':
      return (
        <View className="gap-2.5">
          <Button
            label="Keep on this phone only"
            onPress={() => save(() => store.sync.keepBabyLocal(babyId))}
          />
          {status.type !== 'babyLimitReached' && (
            <Button variant="secondary" label="Upload as a new log" onPress={uploadBaby} />
          )}
        </View>
      );
    case 'retrying':
      return (
        <Button
          variant="secondary"
          label="Try now"
          isBusy={retry.isPending}
          onPress={retry.mutate}
        />
      );
    default:
      return null;
  }
}
