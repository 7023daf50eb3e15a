import type { ReactElement } from 'react';

import { LinkRow } from '@/app/components/ListRow';
import { useAppNavigation } from '@/app/screens/routes';

export function JoinRow(): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <LinkRow
      icon="enter"
      label="Join or sign in"
      description="If you have an invite code"
      onPress={() => navigate('JoinOrSignIn')}
    />
  );
}
