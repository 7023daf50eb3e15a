import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import { useAppNavigation } from '@/app/screens/routes';

export function EmptyInsights({ babyName }: { babyName: string }): ReactElement {
  const { navigate } = useAppNavigation();
  return (
    <EmptyState
      title="It starts with one sleep"
      message={`Totals appear with ${babyName}’s first sleep, and patterns after about three days.`}
    >
      <Button label="Log a sleep" onPress={() => navigate('Tabs', { screen: 'Home' })} />
      <Button variant="link" label="Import from another app" onPress={() => navigate('Import')} />
    </EmptyState>
  );
}
