import 'react-native-get-random-values';
import '@/app/theme/global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/app/App';
import { refreshInBackground } from '@/app/runtime/refreshInBackground';
import { startRuntime } from '@/app/runtime/startRuntime';
import { createPhoneServices } from '@/app/services/createPhoneServices';
import { registerBackgroundTasks } from '@/app/services/handsFree/backgroundTasks';

void preventAutoHideAsync();

const runtime = startRuntime(createPhoneServices());

void registerBackgroundTasks({
  onPeriodicTask: () => refreshInBackground(runtime),
  onWidgetUpdate: () => runtime.handsFree.refresh(),
});

registerRootComponent(() => createElement(App, { runtime }));
