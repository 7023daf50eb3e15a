import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import { useAppState } from '@/app/hooks/useAppState';
import { useSave } from '@/app/hooks/useSave';
import { useSync } from '@/app/hooks/useSync';
import { useAppNavigation } from '@/app/screens/routes';

/** Neither the phone nor the account has a baby. */
export function EmptyAccountState(): ReactElement {
  const navigation = useAppNavigation();
  const { account } = useSync();
  const save = useSave();
  const email = useAppState((state) => state.account?.email ?? 'this account');
  return (
    <EmptyState title="No log here yet" message={`Nothing has been synced with ${email}.`}>
      <Button label="Set up a baby" onPress={() => navigation.replace('BabySetup')} />
      <Button
        variant="secondary"
        label="Enter an invite code"
        onPress={() => navigation.popTo('JoinOrSignIn')}
      />
      <Button
        variant="link"
        label="Use another email"
        onPress={() => save(() => account.signOut())}
      />
    </EmptyState>
  );
}
