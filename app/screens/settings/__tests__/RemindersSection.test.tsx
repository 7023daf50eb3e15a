import { screen } from '@testing-library/react-native';

import { FakeNotifier } from '@/dev/standIns/handsFree/FakeNotifier';
import { buildSleepSession, parseTime } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { openTab, pressButton, toggleSwitch } from '@/test/userActions';

const PERMISSION_NOTE = 'Notifications are off for Napling';

async function openSettings(notifierState, settings) {
  const notifier = Object.assign(new FakeNotifier(), notifierState);
  const sessions = [buildSleepSession('11:00', '12:00')];
  const app = await renderApp({ sessions, settings, services: { notifier } });
  await openTab('Settings');
  return { ...app, notifier };
}

const getSwitch = () => screen.getByRole('switch', { name: 'Remind me' });

test('asks for the permission only when the switch is turned on', async () => {
  const { notifier } = await openSettings({ permission: 'undetermined' });
  expect(notifier.permission).toBe('undetermined');
  await toggleSwitch('Remind me');
  expect(getSwitch()).toBeChecked();
});

test('schedules once the permission is granted on a phone that restored the setting', async () => {
  const { notifier } = await openSettings({ permission: 'undetermined' }, { notifyEnabled: true });
  await toggleSwitch('Remind me');
  expect(notifier.scheduled).toHaveLength(1);
});

test('stays off and links to the system settings when the permission is denied', async () => {
  const { notifier } = await openSettings({ permission: 'undetermined', promptAnswer: 'denied' });
  await toggleSwitch('Remind me');
  await pressButton('Open phone settings');
  expect(getSwitch()).not.toBeChecked();
  expect(notifier).toMatchObject({ scheduled: [], openedSettings: ['notifications'] });
});

test('turns off and shows a note when the permission is revoked', async () => {
  const { notifier, setTime } = await openSettings({}, { notifyEnabled: true });
  notifier.permission = 'denied';
  await setTime('12:05');
  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(PERMISSION_NOTE)).toBeOnTheScreen();
});

test('starts reminding once the permission is granted in the system settings', async () => {
  const { notifier, setTime } = await openSettings(
    { permission: 'denied' },
    { notifyEnabled: true },
  );
  notifier.permission = 'granted';
  await setTime('12:05');
  expect(screen.queryByText(PERMISSION_NOTE)).toBeNull();
  expect(notifier.scheduled).toHaveLength(1);
});

test.each([
  ['Longer lead time', 25, '12:45'],
  ['Shorter lead time', 5, '13:15'],
])('"%s" takes a lead of %i minutes to its limit', async (name, leadMin, expectedTime) => {
  const { notifier } = await openSettings({}, { notifyEnabled: true, leadMin });
  await pressButton(name);
  expect(screen.getByRole('button', { name })).toBeDisabled();
  expect(notifier.scheduled).toMatchObject([{ at: parseTime(expectedTime) }]);
});

test('offers exact times when Android may deliver late', async () => {
  const { notifier } = await openSettings({ isExact: false }, { notifyEnabled: true });
  await pressButton('Allow exact times');
  expect(notifier.openedSettings).toEqual(['exactAlarms']);
});
