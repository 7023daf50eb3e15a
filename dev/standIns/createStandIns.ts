import type { Instant } from '@/app/domain/time';
import type { DatePicker } from '@/app/services/datePicker';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeClock } from './FakeClock';
import { fakeDatePicker } from './fakeDatePicker';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHaptics } from './FakeHaptics';
import { FakeLocale } from './FakeLocale';
import { FakeScreenReader } from './FakeScreenReader';
import { FakeTextSharing } from './FakeTextSharing';
import { FakeTimeZone } from './FakeTimeZone';
import { createHandsFreeStandIns, type HandsFreeStandIns } from './handsFree/handsFreeStandIns';
import { InMemoryKeyValueStore } from './InMemoryKeyValueStore';
import { createNetworkStandIns, type NetworkStandIns } from './network/networkStandIns';

/** `Services` that touch no device, typed so that tests can drive and inspect them. */
export interface StandIns extends HandsFreeStandIns, NetworkStandIns {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  datePicker: DatePicker;
  filePicker: FakeFilePicker;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  keyValueStore: InMemoryKeyValueStore;
  locale: FakeLocale;
  screenReader: FakeScreenReader;
  textSharing: FakeTextSharing;
  timeZone: FakeTimeZone;
}

export function createStandIns(now: Instant): StandIns {
  return {
    ...createHandsFreeStandIns(),
    ...createNetworkStandIns(),
    appLifecycle: new FakeAppLifecycle(),
    clock: new FakeClock(now),
    datePicker: fakeDatePicker,
    filePicker: new FakeFilePicker(),
    fileSharing: new FakeFileSharing(),
    haptics: new FakeHaptics(),
    keyValueStore: new InMemoryKeyValueStore(),
    locale: new FakeLocale(),
    screenReader: new FakeScreenReader(),
    textSharing: new FakeTextSharing(),
    timeZone: new FakeTimeZone(),
  };
}
