import { planNotifications } from '@/app/notifications/planNotifications';
import type { Services } from '@/app/services/services';
import { getSelectedLog } from '@/app/store/selectors';
import { getSyncedBabyIds, isSyncOn } from '@/app/sync/syncSelectors';
import { createLiveActivities } from '@/app/widgets/createLiveActivities';
import { createWidgetSnapshot } from '@/app/widgets/createWidgetSnapshot';
import type { WidgetOptions } from '@/app/widgets/widgetEntries';

import { StateWriter } from './StateWriter';

export function createHandsFreeWriters({
  clock,
  locale,
  liveActivities,
  notifier,
  widget,
}: Services): Record<'notifications' | 'widget' | 'liveActivities', StateWriter> {
  const getOptions = (): WidgetOptions => ({
    now: clock.getNow(),
    clockFormat: locale.getClockFormat(),
  });

  return {
    notifications: new StateWriter(
      (state) => [state.logs, state.settings, ...getSyncedBabyIds(state)],
      async (state) => {
        await notifier.cancelAll();
        const planned = planNotifications(state, getOptions());
        await Promise.all(
          planned.map(({ at, body, babyId }) => notifier.schedule(at, body, babyId)),
        );
      },
    ),
    widget: new StateWriter(
      (state) => [getSelectedLog(state), state.shares, isSyncOn(state)],
      (state) => widget.writeSnapshot(createWidgetSnapshot(state, getOptions())),
    ),
    liveActivities: new StateWriter(
      (state) => [state.logs],
      (state) => liveActivities.setRunning(createLiveActivities(state.logs, getOptions())),
    ),
  };
}
