import type { ReactElement } from 'react';

import { useActions } from '@/app/hooks/useAppState';

import { FailureScreen } from './FailureScreen';

export function StorageErrorScreen(): ReactElement {
  const actions = useActions();
  return (
    <FailureScreen
      title="Your log didn’t open"
      message="Nothing has been changed or deleted. If this keeps happening, update Napling or restart your phone."
      onRetry={actions.load}
    />
  );
}
