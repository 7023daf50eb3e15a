import { Platform } from 'react-native';
import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { AndroidWidget } from './AndroidWidget';
import { nativeModule } from './nativeModule';
import type { WidgetSnapshot } from './nativeTypes';

export interface Widget {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Shows the launcher's prompt to add the widget. Resolves to false where there is none. */
  requestPin(): Promise<boolean>;
}

/** As declared in app.json. */
const ANDROID_WIDGET_NAME = 'SleepWidget';

/** An Android widget is a picture without a timeline, so an alarm redraws it at the next entry. */
async function drawAndroidWidgets(snapshot: WidgetSnapshot): Promise<void> {
  nativeModule.grantWidgetImagesToLaunchers();
  await requestWidgetUpdate({
    widgetName: ANDROID_WIDGET_NAME,
    renderWidget: ({ width }) => ({
      light: <AndroidWidget snapshot={snapshot} width={width} colorScheme="light" />,
      dark: <AndroidWidget snapshot={snapshot} width={width} colorScheme="dark" />,
    }),
  });
  const [, nextEntry] = snapshot.entries;
  if (nextEntry) nativeModule.scheduleWidgetUpdate(nextEntry.start);
}

export const phoneWidget: Widget = {
  writeSnapshot: (snapshot) =>
    Platform.OS === 'android'
      ? drawAndroidWidgets(snapshot)
      : nativeModule.writeWidgetSnapshot(JSON.stringify(snapshot)),
  requestPin: () => requestPinWidget({ widgetName: ANDROID_WIDGET_NAME }),
};
