import type { HandsFreeServices } from '@/app/services/handsFree/handsFreeServices';

import { FakeDeepLinks } from './FakeDeepLinks';
import { FakeLiveActivities } from './FakeLiveActivities';
import { FakeNotifier } from './FakeNotifier';
import { FakeVoice } from './FakeVoice';
import { FakeWidget } from './FakeWidget';

export interface HandsFreeStandIns extends HandsFreeServices {
  deepLinks: FakeDeepLinks;
  liveActivities: FakeLiveActivities;
  notifier: FakeNotifier;
  voice: FakeVoice;
  widget: FakeWidget;
}

export function createHandsFreeStandIns(): HandsFreeStandIns {
  return {
    platform: 'ios',
    deepLinks: new FakeDeepLinks(),
    liveActivities: new FakeLiveActivities(),
    notifier: new FakeNotifier(),
    voice: new FakeVoice(),
    widget: new FakeWidget(),
  };
}
