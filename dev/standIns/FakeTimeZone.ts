import type { TimeZone } from '@/app/services/timeZone';

export class FakeTimeZone implements TimeZone {
  isChanged = false;
  reloadCount = 0;

  hasChanged(): boolean {
    return this.isChanged;
  }

  async reloadApp(): Promise<void> {
    this.isChanged = false;
    this.reloadCount += 1;
  }
}
