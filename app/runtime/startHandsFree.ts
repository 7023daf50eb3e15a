import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationAccess } from '@/app/services/handsFree/notifier';
import type { Services } from '@/app/services/services';
import type { AppStore } from '@/app/store/createAppStore';
import { VoiceCommandProcessor } from '@/app/voice/VoiceCommandProcessor';

import { createHandsFreeWriters } from './handsFreeWriters';

export interface HandsFreeRuntime {
  /** Read again whenever the app returns to the foreground. */
  notificationAccess: Omit<StoreApi<NotificationAccess>, 'setState'>;
  requestNotificationPermission(): Promise<void>;
  /** Resolves once the notifications, the widget and the Live Activities show the current state. */
  refresh(): Promise<void>;
  /** Call it after the store is emptied. */
  clearDeviceData(): Promise<void>;
  stop(): void;
}

/** A failed step must not hold back the others. The next update repeats it. */
function logFailure(error: unknown): void {
  console.warn('A hands-free update failed', error);
}

/** Applies voice commands, and keeps notifications, widgets and Live Activities on the store's state. */
export function startHandsFree(store: AppStore, services: Services): HandsFreeRuntime {
  const { appLifecycle, notifier, voice } = services;
  const voiceCommands = new VoiceCommandProcessor(store, voice);
  const writers = createHandsFreeWriters(services);
  const notificationAccess = createStore<NotificationAccess>(() => ({
    permission: 'undetermined',
    isExact: true,
  }));

  async function runUpdate(): Promise<void> {
    // An unloaded store has no babies, which would read as "not set up".
    if (['loading', 'failed'].includes(store.getState().loadStatus)) return;
    await voiceCommands.applyQueuedCommands().catch(logFailure);
    const state = store.getState();
    await Promise.all(
      Object.values(writers).map((writer) => writer.writeIfChanged(state).catch(logFailure)),
    );
    // The replies go last, because iOS suspends the app again once Siri has one.
    await voiceCommands.sendReplies().catch(logFailure);
  }

  let lastUpdate = Promise.resolve();
  let isUpdateQueued = false;

  /** Updates run one at a time. Requests that arrive during one share the next. */
  function requestUpdate(): Promise<void> {
    if (isUpdateQueued) return lastUpdate;
    isUpdateQueued = true;
    lastUpdate = lastUpdate.then(() => {
      isUpdateQueued = false;
      return runUpdate();
    });
    return lastUpdate;
  }

  async function readNotificationAccess(): Promise<void> {
    notificationAccess.setState(await notifier.getAccess());
  }

  async function refresh(): Promise<void> {
    if (store.getState().loadStatus === 'loading') await store.actions.load();
    // Unchanged notifications are left alone: `cancelAll` would drop one that Android delivers late.
    writers.widget.invalidate();
    await requestUpdate();
  }

  /** The permission, the time zone and the clock format can all change while the app is away. */
  function handleLifecycleChange(): void {
    if (!appLifecycle.isForeground()) return;
    readNotificationAccess().catch(logFailure);
    Object.values(writers).forEach((writer) => writer.invalidate());
    void requestUpdate();
  }

  const unsubscribers = [
    store.subscribe(requestUpdate),
    voice.subscribe(requestUpdate),
    appLifecycle.subscribe(handleLifecycleChange),
  ];
  readNotificationAccess().catch(logFailure);

  return {
    notificationAccess,
    async requestNotificationPermission() {
      await notifier.requestPermission();
      await readNotificationAccess();
    },
    refresh,
    async clearDeviceData() {
      // Without a baby, an update cancels the notifications, ends the Live Activities, resets the
      // widget and answers each queued command.
      await refresh();
      await notifier.dismissAll();
    },
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
