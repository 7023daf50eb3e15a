import type { ReactElement } from 'react';

import { ProgressState } from './ProgressState';

export function HistoryLoading(): ReactElement {
  return <ProgressState title="Opening earlier days" message="This takes a moment." />;
}
