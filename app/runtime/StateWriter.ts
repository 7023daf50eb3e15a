import { shallow } from 'zustand/vanilla/shallow';

import type { AppState } from '@/app/store/state';

/** Copies the state to something outside the app, and skips the write while its inputs are equal. */
export class StateWriter {
  private writtenInputs: unknown[] | null = null;

  constructor(
    private readonly selectInputs: (state: AppState) => unknown[],
    private readonly write: (state: AppState) => Promise<unknown>,
  ) {}

  /** Makes the next call write, for a change that no input shows, such as the time. */
  invalidate(): void {
    this.writtenInputs = null;
  }

  /** After a failure, the next call writes again. */
  async writeIfChanged(state: AppState): Promise<void> {
    const inputs = this.selectInputs(state);
    if (shallow(inputs, this.writtenInputs)) return;
    this.writtenInputs = inputs;
    try {
      await this.write(state);
    } catch (error) {
      this.invalidate();
      throw error;
    }
  }
}
