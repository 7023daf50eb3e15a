import type { ScreenReader } from '@/app/services/screenReader';
import type { HostInstance } from 'react-native';

export class FakeScreenReader implements ScreenReader {
  readonly announcements: string[] = [];
  focusedView: HostInstance | null = null;

  constructor(private readonly isRunning = false) {}

  async isEnabled(): Promise<boolean> {
    return this.isRunning;
  }

  announce(message: string): void {
    this.announcements.push(message);
  }

  focusView(view: HostInstance): void {
    this.focusedView = view;
  }
}
