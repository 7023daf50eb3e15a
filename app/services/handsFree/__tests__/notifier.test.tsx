import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeModule } from '../nativeModule';
import { createPhoneNotifier } from '../notifier';

jest.mock('../nativeModule');
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

test("schedules a silent notification under the baby's id, with the baby's link", async () => {
  await createPhoneNotifier().schedule(5000, 'Body', 'baby-1');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'baby-1',
    content: { body: 'Body', sound: false, data: { url: 'napling://home/baby-1' } },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('schedules nothing without the permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  await createPhoneNotifier().schedule(5000, 'Body', 'baby-1');
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('creates a channel without sound or vibration, on Android only', async () => {
  await createPhoneNotifier().schedule(5000, 'Body', 'baby-1');
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [['reminders', { sound: null, enableVibrate: false }]] }),
  );
});

test('asks for alerts, and for no sound or badge', async () => {
  await createPhoneNotifier().requestPermission();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({ ios: { allowAlert: true } });
});

test('reports inexact delivery on Android without the exact-alarm permission', async () => {
  nativeModule.canScheduleExactAlarms.mockReturnValue(false);
  expect(await createPhoneNotifier().getAccess()).toEqual({
    permission: 'granted',
    isExact: Platform.select({ ios: true, android: false }),
  });
});

test('cancels the scheduled notifications and keeps the delivered ones', async () => {
  await createPhoneNotifier().cancelAll();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).not.toHaveBeenCalled();
});

test('shows a silent banner while the app is open', async () => {
  createPhoneNotifier();
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: false,
  });
});
