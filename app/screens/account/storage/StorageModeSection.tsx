import { type ReactElement, useState } from 'react';

import { RequestSheet } from '@/app/components/RequestSheet';
import { Field } from '@/app/components/ui/Field';
import type { StorageMode } from '@/app/domain/settings';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn, useSync } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';

import { describeUpload } from '../parts/describeUpload';
import { StorageModeOptions } from '../parts/StorageModeOptions';

export function StorageModeSection(): ReactElement {
  const { navigate } = useAppNavigation();
  const actions = useActions();
  const { sharing } = useSync();
  const isSignedIn = useIsSignedIn();
  const storageMode = useAppState((state) => state.settings.storageMode);
  const uploadText = useAppState(describeUpload);
  const [requestedMode, setRequestedMode] = useState<StorageMode | null>(null);
  const closeSheet = (): void => setRequestedMode(null);

  const requestMode = (mode: StorageMode): void => {
    if (mode === storageMode) return;
    if (mode === 'sync' && !isSignedIn) navigate('SignIn');
    else setRequestedMode(mode);
  };

  return (
    <>
      <Field label="Where your log is kept">
        <StorageModeOptions value={storageMode} onChange={requestMode} />
      </Field>
      {requestedMode === 'local' && (
        <RequestSheet
          title="Stop syncing?"
          message="Everything stays on this phone. The server’s copy, and a partner’s, stay as they are now."
          confirmLabel="Stop syncing"
          onConfirm={() => actions.updateSettings({ storageMode: 'local' })}
          onClose={closeSheet}
        />
      )}
      {requestedMode === 'sync' && (
        <RequestSheet
          title="Turn on sync?"
          message={uploadText ?? 'Logs that are in your account catch up in both directions.'}
          confirmLabel="Turn on sync"
          onConfirm={() => sharing.turnOnSync()}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
