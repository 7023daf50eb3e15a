import { useState } from 'react';

import type { BabyLog } from '@/app/domain/records';
import { getSelectedLog } from '@/app/store/selectors';

import { useAppState } from './useAppState';

/**
 * The selected baby's log, for screens that exist only while there is a baby. After the last baby
 * is removed, a screen that is still closing keeps the log that it opened with.
 */
export function useSelectedLog(): BabyLog {
  const selectedLog = useAppState(getSelectedLog);
  const [initialLog] = useState(selectedLog);
  const log = selectedLog ?? initialLog;
  if (!log) throw new Error('useSelectedLog requires a baby, but state.logs is empty');
  return log;
}
