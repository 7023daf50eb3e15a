import { setImmediate } from 'node:timers/promises';

import type { SleepSession } from '@/app/domain/records';
import { startSync, type SyncRuntime } from '@/app/runtime/startSync';
import { type BabySyncStatus, getBabySyncStatus } from '@/app/sync/babySyncStatus';
import { getPendingCount } from '@/app/sync/syncSelectors';
import type { Seed } from '@/dev/seedKeyValueStore';
import { FakeAppLifecycle } from '@/dev/standIns/FakeAppLifecycle';
import { FakeNetwork } from '@/dev/standIns/network/FakeNetwork';
import { InMemoryTokenStore } from '@/dev/standIns/network/InMemoryTokenStore';

import { BABY_ID } from './builders';
import { InMemoryServer } from './server/InMemoryServer';
import { PARTNER_EMAIL, signIn, signInAndSync } from './server/signIn';
import { seedTestStore, type TestStore } from './testStore';

const activeDevices: TestDevice[] = [];

afterEach(() => activeDevices.splice(0).forEach((device) => device.sync.stop()));

/** A phone without screens: the real store and sync runtime, on stand-ins. */
export class TestDevice {
  readonly appLifecycle = new FakeAppLifecycle();
  readonly tokenStore = new InMemoryTokenStore();
  readonly network: FakeNetwork;
  sync: SyncRuntime;

  constructor(
    server: InMemoryServer,
    public store: TestStore,
  ) {
    this.network = new FakeNetwork(server);
    this.sync = this.startSync();
    activeDevices.push(this);
  }

  /** Kills the app, even between two writes, and launches it on what had been stored. */
  async restartApp(): Promise<void> {
    this.sync.stop();
    const storedValues = [...this.store.keyValueStore.values];
    const time = new Date(this.store.clock.getNow()).toISOString();
    this.store = await seedTestStore({ babies: [] }, time);
    for (const [key, value] of storedValues) this.store.keyValueStore.values.set(key, value);
    this.sync = this.startSync();
    await this.store.actions.waitForFullLoad();
  }

  async logNap(start: string, end: string): Promise<SleepSession> {
    await this.store.tapStart(start);
    const result = await this.store.tapEnd(end);
    if (!result.ok) throw new Error(`the nap from ${start} to ${end} failed: ${result.error.code}`);
    return result.value;
  }

  getSessions(babyId = BABY_ID): readonly SleepSession[] {
    return this.store.getLog(babyId)?.sessions ?? [];
  }

  getPendingCount(): number {
    return getPendingCount(this.store.getState(), BABY_ID);
  }

  getStatus(babyId = BABY_ID): BabySyncStatus {
    return getBabySyncStatus(this.store.getState(), this.sync.activity.getState(), babyId);
  }

  private startSync(): SyncRuntime {
    const { store, appLifecycle, network, tokenStore } = this;
    return startSync(store, { clock: store.clock, appLifecycle, network, tokenStore });
  }
}

/** A device in device-only mode. It has one baby unless `seed` names others. */
export async function startDevice(server: InMemoryServer, seed?: Seed): Promise<TestDevice> {
  const device = new TestDevice(server, await seedTestStore(seed, '08:00'));
  await device.store.actions.waitForFullLoad();
  return device;
}

/** A device whose user accepted an invite from `ownerSync`. It had no baby unless `seed` has one. */
export async function startPartnerDevice(
  server: InMemoryServer,
  ownerSync: SyncRuntime,
  seed?: Seed,
): Promise<TestDevice> {
  const partner = await startDevice(server, { babies: [], ...seed });
  const { code } = await ownerSync.api.createInvite(BABY_ID);
  await signIn(partner.sync, server, PARTNER_EMAIL);
  await partner.sync.sharing.joinBaby(code);
  await waitUntilIdle();
  return partner;
}

/** Two devices that share the owner's baby and have nothing left to exchange. */
export async function startSharedDevices(
  ownerSeed?: Seed,
): Promise<{ server: InMemoryServer; owner: TestDevice; partner: TestDevice }> {
  const server = new InMemoryServer();
  const owner = await startDevice(server, ownerSeed);
  await signInAndSync(owner.sync, server);
  return { server, owner, partner: await startPartnerDevice(server, owner.sync) };
}

/** Resolves when only timers remain: the stand-ins do all their work in microtasks. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}
