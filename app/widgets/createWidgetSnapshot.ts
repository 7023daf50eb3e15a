import { format } from 'date-fns/format';

import { SLEEP_KINDS } from '@/app/domain/records';
import type { Share } from '@/app/domain/sharing';
import { createHomeUrl } from '@/app/services/handsFree/links';
import type { WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';
import { getSelectedLog } from '@/app/store/selectors';
import type { AppState } from '@/app/store/state';
import { isBabySyncOn } from '@/app/sync/syncSelectors';
import { type ClockFormat, formatTime } from '@/app/text/formatTime';
import { describeAlreadyAsleep, describeStartedSleep, NO_BABY_REPLY } from '@/app/voice/voiceText';

import {
  createAsleepEntry,
  createSetupEntry,
  createWidgetEntries,
  type WidgetOptions,
} from './widgetEntries';

function describeLastSync({ lastSyncedAt }: Share, clockFormat: ClockFormat): string {
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Synced ${formatTime(lastSyncedAt, clockFormat)}, ${format(lastSyncedAt, 'd MMM')}`;
}

/** Everything that the widgets and the Siri intent know about the selected baby. */
export function createWidgetSnapshot(state: AppState, options: WidgetOptions): WidgetSnapshot {
  const log = getSelectedLog(state);
  if (!log) {
    return {
      babyId: null,
      title: 'Napling',
      url: createHomeUrl(null),
      syncNote: null,
      entries: [createSetupEntry(options.now)],
      voiceOutcomes: [],
      voiceRefusal: NO_BABY_REPLY,
    };
  }

  const { id: babyId, name } = log.baby;
  const share = isBabySyncOn(state, babyId) ? state.shares[babyId] : undefined;
  const startableKinds = log.openSession ? [] : SLEEP_KINDS;
  return {
    babyId,
    title: name,
    url: createHomeUrl(babyId),
    syncNote: share ? describeLastSync(share, options.clockFormat) : null,
    entries: createWidgetEntries(log, options),
    voiceOutcomes: startableKinds.map((kind) => ({
      kind,
      reply: describeStartedSleep(name, kind),
      entry: createAsleepEntry({ kind, start: options.now }, options),
    })),
    voiceRefusal: describeAlreadyAsleep(name),
  };
}
