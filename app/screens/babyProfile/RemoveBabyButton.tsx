import { type ReactElement, useState } from 'react';

import { ConfirmationSheet } from '@/app/components/ConfirmationSheet';
import { Button } from '@/app/components/ui/Button';
import type { Baby } from '@/app/domain/records';
import { useActions, useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import type { AppState } from '@/app/store/state';
import { getPendingCount, isBabySyncOn } from '@/app/sync/syncSelectors';
import { formatCount } from '@/app/text/formatQuantity';

function describeRemoval(state: AppState, babyId: string): string {
  if (!isBabySyncOn(state, babyId))
    return 'Every sleep and feed in this log is deleted from this phone. This can’t be undone.';
  const pendingCount = getPendingCount(state, babyId);
  const loss =
    pendingCount > 0 ? ` ${formatCount(pendingCount, 'change')} waiting to sync will be lost.` : '';
  return `This log is removed from this phone only. The synced copy stays, for you and any partner.${loss}`;
}

export function RemoveBabyButton({ baby }: { baby: Baby }): ReactElement {
  const actions = useActions();
  const save = useSave();
  const message = useAppState((state) => describeRemoval(state, baby.id));
  const [isConfirming, setConfirming] = useState(false);

  const removeBaby = (): void => {
    setConfirming(false);
    void save(() => actions.removeBaby(baby.id));
  };

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Remove from this phone"
        onPress={() => setConfirming(true)}
        className="mt-2"
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={`Remove ${baby.name}?`}
          message={message}
          confirmLabel="Remove"
          onConfirm={removeBaby}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
