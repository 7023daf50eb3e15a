import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { registerBackgroundTasks } from '../backgroundTasks';

jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler: jest.fn() }));

test('asks for a run every 15 minutes', async () => {
  await registerBackgroundTasks({});
  expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 15 });
});

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error())],
])('reports the result %s to the system', async (resultName, onPeriodicTask) => {
  await registerBackgroundTasks({ onPeriodicTask });
  const [, runTask] = defineTask.mock.lastCall;
  expect(await runTask()).toBe(BackgroundTaskResult[resultName]);
});

test('runs the widget handler when Android asks for an update', async () => {
  const onWidgetUpdate = jest.fn();
  await registerBackgroundTasks({ onWidgetUpdate });
  await registerWidgetTaskHandler.mock.lastCall[0]({ widgetAction: 'WIDGET_UPDATE' });
  expect(onWidgetUpdate).toHaveBeenCalledTimes(1);
});
