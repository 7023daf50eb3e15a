import type { LiveActivities } from '@/app/services/handsFree/liveActivities';
import type { LiveActivityContent } from '@/app/services/handsFree/nativeTypes';

export class FakeLiveActivities implements LiveActivities {
  running: readonly LiveActivityContent[] = [];

  async setRunning(contents: readonly LiveActivityContent[]): Promise<void> {
    this.running = contents;
  }
}
