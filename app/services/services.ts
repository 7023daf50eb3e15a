import type { AppLifecycle } from './appLifecycle';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { FilePicker } from './filePicker';
import type { FileSharing } from './fileSharing';
import type { HandsFreeServices } from './handsFree/handsFreeServices';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './keyValueStore';
import type { Locale } from './locale';
import type { NetworkServices } from './network/networkServices';
import type { ScreenReader } from './screenReader';
import type { TextSharing } from './textSharing';
import type { TimeZone } from './timeZone';

/** Every device capability that the app uses. Each entry point hands in its own implementations. */
export interface Services extends HandsFreeServices, NetworkServices {
  appLifecycle: AppLifecycle;
  clock: Clock;
  datePicker: DatePicker;
  filePicker: FilePicker;
  fileSharing: FileSharing;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  locale: Locale;
  screenReader: ScreenReader;
  textSharing: TextSharing;
  timeZone: TimeZone;
}
