import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { Instant } from '@/app/domain/time';

import { createHomeUrl } from './links';
import { nativeModule } from './nativeModule';

export interface NotificationAccess {
  permission: 'granted' | 'denied' | 'undetermined';
  /** False when Android may deliver a notification up to an hour late. */
  isExact: boolean;
}

/** Local notifications. Nothing here registers for push. */
export interface Notifier {
  /** A tap opens Home on the baby `babyId`. Does nothing without the permission. */
  schedule(at: Instant, body: string, babyId: string): Promise<void>;
  /** Cancels the notifications that are not delivered yet. */
  cancelAll(): Promise<void>;
  /** Removes the delivered notifications. */
  dismissAll(): Promise<void>;
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): void;
}

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    description: 'A quiet note before a nap or bedtime window opens',
    // A lower importance would hide the notification from the lock screen on many phones.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
}

async function scheduleNotification(at: Instant, body: string, babyId: string): Promise<void> {
  if ((await getPermissionsAsync()).status !== 'granted') return;
  await createAndroidChannel();
  await scheduleNotificationAsync({
    // The Siri intent cancels a baby's notification by this identifier.
    identifier: babyId,
    content: { body, sound: false, data: { url: createHomeUrl(babyId) } },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID },
  });
}

export function createPhoneNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: scheduleNotification,
    cancelAll: cancelAllScheduledNotificationsAsync,
    dismissAll: dismissAllNotificationsAsync,
    getAccess: async () => ({
      permission: (await getPermissionsAsync()).status,
      isExact: Platform.OS !== 'android' || nativeModule.canScheduleExactAlarms(),
    }),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createAndroidChannel();
      await requestPermissionsAsync({ ios: { allowAlert: true } });
    },
    openSystemSettings: openSettings,
    openExactAlarmSettings: () => nativeModule.openExactAlarmSettings(),
  };
}
