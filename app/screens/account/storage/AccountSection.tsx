import type { ReactElement } from 'react';

import { InfoRow } from '@/app/components/ListRow';
import { ListSection } from '@/app/components/ListSection';
import type { Baby } from '@/app/domain/records';
import { useAppState } from '@/app/hooks/useAppState';
import { useIsSignedIn, useSync } from '@/app/hooks/useSync';
import { getLiveShare } from '@/app/sync/syncSelectors';

import { RequestRow } from '../parts/RequestRow';

export function AccountSection({ baby }: { baby: Baby }): ReactElement | null {
  const { account, sharing } = useSync();
  const isSignedIn = useIsSignedIn();
  const email = useAppState((state) => state.account?.email);
  const isOwner = useAppState((state) => getLiveShare(state, baby.id)?.role === 'owner');
  if (!isSignedIn) return null;

  return (
    <ListSection title="Account">
      <InfoRow icon="mail" label="Email" value={email} />
      <RequestRow
        icon="log-out"
        label="Sign out"
        sheet={{
          title: 'Sign out?',
          message: 'Everything stays on this phone, and syncs again when you sign back in.',
          confirmLabel: 'Sign out now',
          onConfirm: () => account.signOut(),
        }}
      />
      {isOwner && (
        <RequestRow
          icon="cloud-offline"
          label="Erase the server’s copy"
          tone="danger"
          sheet={{
            title: `Erase the server’s copy of ${baby.name}’s log?`,
            message:
              'Sharing ends for everyone, and report links stop working. Each phone, including this one, keeps its own copy.',
            confirmLabel: 'Erase from the server',
            isDestructive: true,
            successMessage: 'Server’s copy erased',
            onConfirm: () => sharing.eraseServerCopy(baby.id),
          }}
        />
      )}
      <RequestRow
        icon="person-remove"
        label="Delete account"
        tone="danger"
        sheet={{
          title: 'Delete your account?',
          message:
            'Your email, and any log that only you have, are erased from the server. A shared log stays with your partner. This phone keeps its copy.',
          confirmLabel: 'Delete my account',
          isDestructive: true,
          successMessage: 'Account deleted',
          onConfirm: () => account.deleteAccount(),
        }}
      />
    </ListSection>
  );
}
