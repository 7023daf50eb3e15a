import type { BabyLog } from '@/app/domain/records';
import { createHomeUrl } from '@/app/services/handsFree/links';
import type { LiveActivityContent } from '@/app/services/handsFree/nativeTypes';

import { createAsleepEntry, type WidgetOptions } from './widgetEntries';

/** One Live Activity for each baby that is asleep. */
export function createLiveActivities(
  logs: readonly BabyLog[],
  options: WidgetOptions,
): LiveActivityContent[] {
  return logs.flatMap(({ baby, openSession }) => {
    if (!openSession) return [];
    const entry = createAsleepEntry(openSession, options);
    return { babyId: baby.id, title: baby.name, url: createHomeUrl(baby.id), entry };
  });
}
