import type { ReactElement } from 'react';

import { EmptyState } from '@/app/components/EmptyState';
import { Button } from '@/app/components/ui/Button';
import { useAppNavigation } from '@/app/screens/routes';

export function EmptyTimeline({ babyName }: { babyName: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title="A week at a glance"
      message={`${babyName}’s sleeps and feeds will show here, one bar for each day.`}
    >
      <Button label="Add a past sleep" onPress={() => navigation.navigate('EditSession', {})} />
      <Button
        variant="link"
        label="Import from another app"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
