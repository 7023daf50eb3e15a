import { Platform } from 'react-native';

import { nativeModule } from './nativeModule';
import type { LiveActivityContent } from './nativeTypes';

export interface LiveActivities {
  /** Starts or updates an activity for each of `contents`, and ends every other one. */
  setRunning(contents: readonly LiveActivityContent[]): Promise<void>;
}

export const phoneLiveActivities: LiveActivities = {
  async setRunning(contents) {
    if (Platform.OS === 'ios') await nativeModule.setLiveActivities(JSON.stringify(contents));
  },
};
