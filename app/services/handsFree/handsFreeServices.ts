import { Platform } from 'react-native';

import { type DeepLinks, phoneDeepLinks } from './deepLinks';
import { type LiveActivities, phoneLiveActivities } from './liveActivities';
import { createPhoneNotifier, type Notifier } from './notifier';
import { phoneVoice, type Voice } from './voice';
import { phoneWidget, type Widget } from './widget';

export interface HandsFreeServices {
  /** Decides which assistant and which kinds of widget the app describes. */
  platform: 'ios' | 'android';
  deepLinks: DeepLinks;
  liveActivities: LiveActivities;
  notifier: Notifier;
  voice: Voice;
  widget: Widget;
}

export function createPhoneHandsFreeServices(): HandsFreeServices {
  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    deepLinks: phoneDeepLinks,
    liveActivities: phoneLiveActivities,
    notifier: createPhoneNotifier(),
    voice: phoneVoice,
    widget: phoneWidget,
  };
}
