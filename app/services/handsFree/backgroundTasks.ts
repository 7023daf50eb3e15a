import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

const PERIODIC_TASK_NAME = 'refresh';
const PERIODIC_TASK_INTERVAL_MIN = 15;

interface BackgroundTaskHandlers {
  /** Runs every 15 minutes at most, when the system allows it. */
  onPeriodicTask(): Promise<void>;
  /** Runs when Android adds, resizes or refreshes a widget. */
  onWidgetUpdate(): Promise<void>;
}

/** Call it while the bundle loads: the system starts these tasks without mounting any component. */
export function registerBackgroundTasks(handlers: BackgroundTaskHandlers): Promise<void> {
  registerWidgetTaskHandler(() => handlers.onWidgetUpdate());
  defineTask(PERIODIC_TASK_NAME, () =>
    handlers.onPeriodicTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(PERIODIC_TASK_NAME, { minimumInterval: PERIODIC_TASK_INTERVAL_MIN });
}
