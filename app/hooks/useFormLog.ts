import { useState } from 'react';

import type { BabyLog } from '@/app/domain/records';
import { getLog } from '@/app/store/selectors';

import { useAppState } from './useAppState';
import { useSelectedLog } from './useSelectedLog';

/** The log of the baby that a form opened for, even after a notification selects another baby. */
export function useFormLog(): BabyLog {
  const [initialLog] = useState(useSelectedLog());
  return useAppState((state) => getLog(state, initialLog.baby.id)) ?? initialLog;
}
