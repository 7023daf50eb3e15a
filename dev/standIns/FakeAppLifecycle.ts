import type { AppLifecycle } from '@/app/services/appLifecycle';
import { createStore } from 'zustand/vanilla';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly foregroundState = createStore<boolean>(() => true);

  readonly isForeground = this.foregroundState.getState;
  readonly subscribe = this.foregroundState.subscribe;

  setForeground(isForeground: boolean): void {
    this.foregroundState.setState(isForeground);
  }
}
