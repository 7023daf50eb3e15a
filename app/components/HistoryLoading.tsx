import type { ReactElement } from 'react';

import { useActions, useAppState } from '@/app/hooks/useAppState';

import { EmptyState } from './EmptyState';
import { ProgressState } from './ProgressState';
import { Button } from './ui/Button';

export function HistoryLoading(): ReactElement {
  const actions = useActions();
  const hasFailed = useAppState((state) => state.loadStatus === 'historyFailed');
  if (hasFailed) {
    return (
      <EmptyState
        title="Earlier days didn’t open"
        message="Nothing has been deleted, and you can keep logging. If this keeps happening, restart your phone."
      >
        <Button label="Try again" onPress={actions.load} />
      </EmptyState>
    );
  }
  return <ProgressState title="Opening earlier days" message="This takes a moment." />;
}
