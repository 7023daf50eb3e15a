import { type ReactElement, useState } from 'react';

import { SwitchRow } from '@/app/components/ListRow';
import { Notice } from '@/app/components/Notice';
import { RequestSheet } from '@/app/components/RequestSheet';
import { useRuntime } from '@/app/context/RuntimeContext';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn } from '@/app/hooks/useSync';

import { describeServerCopy } from './describeServerCopy';

const ACCOUNT_DELETION_TEXT =
  'Your email, and any log that only you have, are erased from the server too. A shared log stays with your partner.';

export function DeleteAllDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const runtime = useRuntime();
  const isSignedIn = useIsSignedIn();
  const serverCopyText = useAppState(describeServerCopy);
  const [isAccountSelected, setAccountSelected] = useState(false);
  const isAccountIncluded = isSignedIn && isAccountSelected;

  const deleteAllData = async (): Promise<void> => {
    // The account goes first: if the server cannot be reached, nothing is deleted.
    if (isAccountIncluded) await runtime.sync.account.deleteAccount();
    await runtime.deleteAllData();
  };

  return (
    <RequestSheet
      title="Delete all data?"
      message="Every profile, sleep, feed, note, reminder and exported file is removed from this phone. This can’t be undone."
      confirmLabel={isAccountIncluded ? 'Delete data and account' : 'Delete everything'}
      isDestructive
      onConfirm={deleteAllData}
      onClose={onClose}
    >
      {serverCopyText !== null && (
        <Notice
          icon="cloud-outline"
          message={isAccountIncluded ? ACCOUNT_DELETION_TEXT : serverCopyText}
        />
      )}
      {isSignedIn && (
        <SwitchRow
          label="Also delete my account"
          isOn={isAccountIncluded}
          onChange={setAccountSelected}
        />
      )}
    </RequestSheet>
  );
}
