import type { BabyLog } from '@/app/domain/records';
import type { Share } from '@/app/domain/sharing';
import { type AppStore, createAppStore, type StoreActions } from '@/app/store/createAppStore';
import { getLog } from '@/app/store/selectors';
import type { IncomingChanges } from '@/app/sync/SyncStore';
import { type Seed, seedKeyValueStore } from '@/dev/seedKeyValueStore';
import { FakeClock } from '@/dev/standIns/FakeClock';
import { InMemoryKeyValueStore } from '@/dev/standIns/InMemoryKeyValueStore';

import { BABY_ID, buildBaby, parseTime } from './builders';

/** The real store on stand-ins, for tests that render nothing. Times are as in `parseTime`. */
export interface TestStore extends AppStore {
  clock: FakeClock;
  keyValueStore: InMemoryKeyValueStore;
  getLog(babyId?: string): BabyLog | null;
  tapStart(time: string, babyId?: string): ReturnType<StoreActions['startNap']>;
  tapEnd(time: string, babyId?: string): ReturnType<StoreActions['endSession']>;
  /** Sends the outbox and applies a response that accepts it and carries `incoming`. */
  exchangeChanges(incoming?: Partial<IncomingChanges>): Promise<void>;
  /** A new, fully loaded store on the same storage, as after the app was killed. */
  restartApp(): Promise<TestStore>;
}

/** A store that has not loaded yet. */
function createTestStore(keyValueStore: InMemoryKeyValueStore, clock: FakeClock): TestStore {
  const store = createAppStore({ clock, keyValueStore });
  const createTap = (time: string, babyId = BABY_ID): { babyId: string; at: number } => {
    clock.setNow(parseTime(time));
    return { babyId, at: clock.getNow() };
  };
  return {
    ...store,
    clock,
    keyValueStore,
    getLog: (babyId = BABY_ID) => getLog(store.getState(), babyId),
    tapStart: (time, babyId) => store.actions.startNap('tap', createTap(time, babyId)),
    tapEnd: (time, babyId) => store.actions.endSession(createTap(time, babyId)),
    async exchangeChanges(incoming) {
      const sent = await store.sync.getOutgoingChanges(BABY_ID, 1000);
      await store.sync.applyIncomingChanges(sent, buildIncomingChanges(incoming));
    },
    async restartApp() {
      const restarted = createTestStore(keyValueStore, clock);
      await restarted.actions.waitForFullLoad();
      return restarted;
    },
  };
}

/** A store that holds `seed` and has not loaded yet. It has one baby unless `seed` names others. */
export async function seedTestStore(seed: Seed = {}, time = '18:00'): Promise<TestStore> {
  const keyValueStore = new InMemoryKeyValueStore();
  await seedKeyValueStore(keyValueStore, { babies: [buildBaby()], ...seed });
  return createTestStore(keyValueStore, new FakeClock(parseTime(time)));
}

/** As `seedTestStore`, and fully loaded. */
export async function openTestStore(seed?: Seed, time?: string): Promise<TestStore> {
  return (await seedTestStore(seed, time)).restartApp();
}

/** As `openTestStore`, with every record already synced up to `cursor-1`. */
export function openSyncedTestStore(seed?: Seed, time?: string): Promise<TestStore> {
  return openTestStore({ shares: [buildShare()], syncStatus: 'synced', ...seed }, time);
}

export function buildShare(overrides: Partial<Share> = {}): Share {
  return {
    babyId: BABY_ID,
    userId: 'user-1',
    role: 'owner',
    joinedAt: parseTime('2026-10-01 12:00'),
    cursor: 'cursor-1',
    lastSyncedAt: null,
    isGone: false,
    ...overrides,
  };
}

export function buildIncomingChanges(overrides: Partial<IncomingChanges> = {}): IncomingChanges {
  const records = { baby: null, sessions: [], feeds: [] };
  return { ...records, cursor: 'cursor-2', hasMore: false, rejectedIds: [], ...overrides };
}
