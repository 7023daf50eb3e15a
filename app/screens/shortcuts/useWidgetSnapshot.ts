import { useServices } from '@/app/context/RuntimeContext';
import { MINUTE_MS, SECOND_MS } from '@/app/domain/time';
import { useAppState } from '@/app/hooks/useAppState';
import { useClockFormat } from '@/app/hooks/useFormats';
import { useNow } from '@/app/hooks/useNow';
import { useSelectedLog } from '@/app/hooks/useSelectedLog';
import type { WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';
import { formatTimer } from '@/app/text/formatQuantity';
import { createWidgetSnapshot } from '@/app/widgets/createWidgetSnapshot';

/** The current snapshot. During a sleep its hint is the timer that the iOS widgets run. */
export function useWidgetSnapshot(): WidgetSnapshot {
  const { platform } = useServices();
  const now = useNow(useSelectedLog().openSession ? SECOND_MS : MINUTE_MS);
  const state = useAppState((current) => current);
  const snapshot = createWidgetSnapshot(state, { now, clockFormat: useClockFormat() });

  const [entry] = snapshot.entries;
  if (platform !== 'ios' || entry.sleepStart === null) return snapshot;
  const hint = `${formatTimer(now - entry.sleepStart)} so far`;
  return { ...snapshot, entries: [{ ...entry, hint }] };
}
