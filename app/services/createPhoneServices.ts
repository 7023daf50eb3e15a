import { Platform } from 'react-native';

import { phoneAppLifecycle } from './appLifecycle';
import { systemClock } from './clock';
import { getPhoneDatePicker } from './datePicker';
import { phoneFilePicker } from './filePicker';
import { phoneFileSharing } from './fileSharing';
import { createPhoneHandsFreeServices } from './handsFree/handsFreeServices';
import { phoneHaptics } from './haptics';
import { phoneKeyValueStore } from './keyValueStore';
import { phoneLocale } from './locale';
import { createPhoneNetworkServices } from './network/networkServices';
import { phoneScreenReader } from './screenReader';
import type { Services } from './services';
import { phoneTextSharing } from './textSharing';
import { createPhoneTimeZone } from './timeZone';

export function createPhoneServices(): Services {
  return {
    ...createPhoneHandsFreeServices(),
    ...createPhoneNetworkServices(),
    appLifecycle: phoneAppLifecycle,
    clock: systemClock,
    datePicker: getPhoneDatePicker(Platform.OS),
    filePicker: phoneFilePicker,
    fileSharing: phoneFileSharing,
    haptics: phoneHaptics,
    keyValueStore: phoneKeyValueStore,
    locale: phoneLocale,
    screenReader: phoneScreenReader,
    textSharing: phoneTextSharing,
    timeZone: createPhoneTimeZone(),
  };
}
