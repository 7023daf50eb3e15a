import type { StoreApi } from 'zustand/vanilla';

import type { BabyLog } from '@/app/domain/records';
import { DAY_MS, type Instant } from '@/app/domain/time';
import type { Clock } from '@/app/services/clock';
import type { KeyValueStore } from '@/app/services/keyValueStore';
import { Database } from '@/app/storage/Database';

import type { ActionContext } from './ActionContext';
import { deriveLog, deriveState } from './deriveState';
import type { AppState, LoadStatus } from './state';

/** Suggestions read the 14 days before the last wake, and the sessions that reach into them. */
const RECENT_HISTORY_MS = 16 * DAY_MS;

export interface StoreServices {
  clock: Clock;
  keyValueStore: KeyValueStore;
}

/** The one path to the database: runs tasks one at a time, and publishes the state after each. */
export class ActionRunner {
  private database: Database | null = null;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly lastTapTimes = new Map<string, Instant>();

  constructor(
    private readonly store: StoreApi<AppState>,
    private readonly services: StoreServices,
  ) {}

  runAction(action: (context: ActionContext) => unknown): Promise<unknown> {
    return this.enqueueTask(async () => {
      const database = await this.openDatabase();
      try {
        return await action(this.createContext(database));
      } finally {
        this.publishState(database);
      }
    });
  }

  async runActionAfterFullLoad(action: (context: ActionContext) => unknown): Promise<unknown> {
    if (this.getLoadStatus() !== 'fullyLoaded') await this.waitForFullLoad();
    return this.runAction(action);
  }

  /**
   * Resolves once the recent history is loaded, and loads the rest afterwards. It never rejects: a
   * failure shows in `loadStatus`, and another call retries.
   */
  async load(): Promise<void> {
    if (this.getLoadStatus() === 'failed') this.store.setState({ loadStatus: 'loading' });
    try {
      await this.loadRecentHistory();
      this.waitForFullLoad().catch(() => this.markLoadFailed('historyFailed'));
    } catch {
      this.markLoadFailed('failed');
    }
  }

  /** Starts loading if nothing else has. Rejects when a read fails. */
  async waitForFullLoad(): Promise<void> {
    await this.loadRecentHistory();
    // Each month is its own task, so that a tap need not wait for the whole history.
    while (this.getLoadStatus() !== 'fullyLoaded') {
      await this.enqueueTask(async () => {
        const database = await this.openDatabase();
        if (!(await database.loadNextPartition())) this.publishState(database, 'fullyLoaded');
      });
    }
  }

  /** Works without reading any value, so it also clears a store that cannot be loaded. */
  deleteAllData(): Promise<void> {
    return this.enqueueTask(async () => {
      const { keyValueStore } = this.services;
      await keyValueStore.removeItems(await keyValueStore.getAllKeys());
      this.database = null;
      this.publishState(await this.openDatabase(), 'fullyLoaded');
    });
  }

  private getLoadStatus(): LoadStatus {
    return this.store.getState().loadStatus;
  }

  /** Another caller may have repeated the failed read and finished the load. */
  private markLoadFailed(loadStatus: LoadStatus): void {
    if (this.getLoadStatus() !== 'fullyLoaded') this.store.setState({ loadStatus });
  }

  private loadRecentHistory(): Promise<void> {
    return this.enqueueTask(async () => {
      const database = await this.openDatabase();
      if (this.getLoadStatus() === 'loading') this.publishState(database, 'recentLoaded');
    });
  }

  private enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.queue.then(task);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async openDatabase(): Promise<Database> {
    const { clock, keyValueStore } = this.services;
    this.database ??= await Database.open(keyValueStore, clock.getNow() - RECENT_HISTORY_MS);
    return this.database;
  }

  private publishState(database: Database, loadStatus = this.getLoadStatus()): void {
    this.store.setState((previous) => deriveState(database, loadStatus, previous), true);
  }

  private createContext(database: Database): ActionContext {
    const readLog = (babyId: string): BabyLog => {
      const log = deriveLog(database.getBaby(babyId), this.store.getState());
      if (!log) throw new Error(`no profile is stored for babyId ${babyId}`);
      return log;
    };
    const now = this.services.clock.getNow();
    return { database, now, readLog, lastTapTimes: this.lastTapTimes };
  }
}
