import type { Instant } from '@/app/domain/time';
import type { WidgetEntry, WidgetSnapshot } from '@/app/services/handsFree/nativeTypes';
import type { Widget } from '@/app/services/handsFree/widget';

export class FakeWidget implements Widget {
  snapshot: WidgetSnapshot | null = null;
  isPinSupported = true;

  async writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
  }

  async requestPin(): Promise<boolean> {
    return this.isPinSupported;
  }

  /** What the widget shows at `instant` if the app does not run until then. */
  getEntryAt(instant: Instant): WidgetEntry | undefined {
    return this.snapshot?.entries.findLast(({ start }) => start <= instant);
  }
}
