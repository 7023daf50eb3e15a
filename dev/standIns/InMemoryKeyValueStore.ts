import type { KeyValueStore } from '@/app/services/keyValueStore';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** Calls of `setItem` and `removeItems`, including those that failed. */
  writeCount = 0;
  private isFailingReads = false;
  private failingWrites = { start: 0, end: 0 };

  /** Rejects every read until `recover` is called. */
  failReads(): void {
    this.isFailingReads = true;
  }

  /** Lets `afterCount` more writes succeed, then rejects the next `failureCount`. */
  failWrites({ afterCount = 0, failureCount = Infinity } = {}): void {
    const start = this.writeCount + afterCount;
    this.failingWrites = { start, end: start + failureCount };
  }

  recover(): void {
    this.isFailingReads = false;
    this.failWrites({ failureCount: 0 });
  }

  async getAllKeys(): Promise<string[]> {
    this.beginRead();
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.beginRead();
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginWrite();
    this.values.set(key, value);
  }

  async removeItems(keys: readonly string[]): Promise<void> {
    this.beginWrite();
    for (const key of keys) this.values.delete(key);
  }

  private beginRead(): void {
    if (this.isFailingReads) throw new Error('Simulated read failure');
  }

  private beginWrite(): void {
    const writeIndex = this.writeCount++;
    if (writeIndex >= this.failingWrites.start && writeIndex < this.failingWrites.end) {
      throw new Error('Simulated write failure');
    }
  }
}
