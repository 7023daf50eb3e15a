import { impactAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Share } from 'react-native';

import { phoneAppLifecycle } from '../appLifecycle';
import { phoneHaptics } from '../haptics';
import { phoneLocale } from '../locale';
import { phoneScreenReader } from '../screenReader';
import { phoneTextSharing } from '../textSharing';
import { createPhoneTimeZone } from '../timeZone';

jest.mock('expo-haptics');
jest.mock('expo-localization');

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s counts as foreground: %s', (state, expected) => {
  AppState.currentState = state;

  expect(phoneAppLifecycle.isForeground()).toBe(expected);
});

test('the haptic is a light impact', async () => {
  await phoneHaptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test.each([
  [true, '24h'],
  [false, '12h'],
  [null, '24h'],
])('uses24hourClock %s gives the %s clock', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(phoneLocale.getClockFormat()).toBe(expected);
});

test.each([
  ['us', 'oz'],
  ['uk', 'ml'],
  ['metric', 'ml'],
])('the %s measurement system gives %s', (measurementSystem, expected) => {
  getLocales.mockReturnValue([{ measurementSystem }]);

  expect(phoneLocale.getRegionAmountUnit()).toBe(expected);
});

test('text goes to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await phoneTextSharing.shareText('Mila woke at 10:55');

  expect(share).toHaveBeenCalledWith({ message: 'Mila woke at 10:55' });
});

test('an announcement waits for the speech that is under way', () => {
  phoneScreenReader.announce('Nap started at 13:05');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Nap started at 13:05',
    { queue: true },
  );
});

test.each([
  ['Europe/London', false],
  ['America/New_York', true],
])('after a launch in Europe/London, %s counts as a changed time zone: %s', (name, expected) => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  const timeZone = createPhoneTimeZone();

  getCalendars.mockReturnValue([{ timeZone: name }]);

  expect(timeZone.hasChanged()).toBe(expected);
});
