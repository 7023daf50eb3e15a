import type { VersionedRecord } from '@/app/domain/records';
import { addMinutes } from '@/app/domain/time';
import { createRandom } from '@/dev/demo/random';
import type { Interceptor } from '@/dev/standIns/network/FakeNetwork';
import { BABY_ID, buildFeed, buildSleepSession } from '@/test/builders';
import type { InMemoryServer } from '@/test/server/InMemoryServer';
import { signInAndSync } from '@/test/server/signIn';
import { startDevice, startSharedDevices, type TestDevice } from '@/test/TestDevice';

const LOSS_PROBABILITY = 0.15;
const MAX_LATENCY_MS = 80;

/** `value` is a random integer from 0 to 999. */
type Operation = (device: TestDevice, value: number) => unknown;

const pickItem = <T>(items: readonly T[] | undefined, value: number) =>
  items?.[value % items.length];

const OPERATIONS = {
  toggleSession({ store }) {
    const tap = { babyId: BABY_ID, at: store.clock.getNow() };
    return store.getLog()?.openSession
      ? store.actions.endSession(tap)
      : store.actions.startNap('tap', tap);
  },
  rateSession(device, value) {
    const session = pickItem(device.getSessions(), value);
    return (
      session &&
      device.store.actions.updateSession(session, { mood: value < 500 ? 'calm' : 'fussy' })
    );
  },
  deleteSession(device, value) {
    const session = pickItem(device.getSessions(), value);
    return session && device.store.actions.deleteSession(session);
  },
  addFeed: ({ store }, value) =>
    store.actions.addFeed(BABY_ID, {
      time: store.clock.getNow(),
      type: 'bottle',
      amountMl: value + 1,
      durationMin: null,
    }),
  editFeed({ store }, value) {
    const feed = pickItem(store.getLog()?.feeds, value);
    return feed && store.actions.updateFeed(feed, { amountMl: value + 1 });
  },
  deleteFeed({ store }, value) {
    const feed = pickItem(store.getLog()?.feeds, value);
    return feed && store.actions.deleteFeed(feed);
  },
  renameBaby: ({ store }, value) => store.actions.updateBaby(BABY_ID, { name: `Mila ${value}` }),
  skewClock: ({ store: { clock } }, value) =>
    clock.setNow(addMinutes(clock.getNow(), (value % 121) - 60)),
  setOnline: ({ network }, value) => network.setOnline(value % 2 === 0),
  setForeground: ({ appLifecycle }, value) => appLifecycle.setForeground(value % 2 === 0),
  switchMode: ({ store, sync }, value) =>
    value % 2 === 0
      ? sync.sharing.turnOnSync()
      : store.actions.updateSettings({ storageMode: 'local' }),
  restartApp: (device) => device.restartApp(),
} satisfies Record<string, Operation>;

export const OPERATION_NAMES = Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[];

interface Step {
  deviceIndex: number;
  operationName: keyof typeof OPERATIONS;
  value: number;
  delayMs: number;
}

/** Includes tombstones. */
export async function readAllRecords({ store }: TestDevice): Promise<VersionedRecord[]> {
  const { babies, sessions, feeds } = await store.actions.createBackup();
  return [...babies, ...sessions, ...feeds];
}

async function transmitMessage(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, Math.random() * MAX_LATENCY_MS));
  if (Math.random() < LOSS_PROBABILITY) throw new Error('the message was dropped');
}

/** Delays each request and each response, and drops some of both. */
const interceptUnreliably: Interceptor = async (forward) => {
  await transmitMessage();
  const response = forward();
  await transmitMessage();
  return response;
};

/** Three devices that share a baby over an unreliable network. Requires Jest's fake timers. */
export class Simulation {
  /** By record id, the versions with the highest `updatedAt` that any device has held. */
  readonly latestVersions = new Map<string, VersionedRecord[]>();

  private constructor(
    readonly server: InMemoryServer,
    readonly devices: TestDevice[],
  ) {}

  static async start(): Promise<Simulation> {
    // Latency, loss and backoff jitter must repeat from run to run.
    jest.spyOn(Math, 'random').mockImplementation(createRandom(1).getFraction);
    const { server, owner, partner } = await startSharedDevices({
      sessions: [buildSleepSession('01:00', '02:00'), buildSleepSession('03:00', '04:00')],
      feeds: [buildFeed('02:30')],
    });
    const secondPhone = await startDevice(server, { babies: [] });
    await signInAndSync(secondPhone.sync, server);
    const simulation = new Simulation(server, [owner, partner, secondPhone]);
    await simulation.recordVersions(owner);
    for (const { network } of simulation.devices) network.interceptor = interceptUnreliably;
    return simulation;
  }

  async runStep({ deviceIndex, operationName, value, delayMs }: Step): Promise<void> {
    for (const { store } of this.devices) store.clock.setNow(addMinutes(store.clock.getNow(), 3));
    const device = this.devices[deviceIndex];
    await OPERATIONS[operationName](device, value);
    await this.recordVersions(device);
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  /** Ends every fault, and leaves the devices to their own triggers and retries. */
  async recoverAndStop(): Promise<void> {
    for (const { network, appLifecycle, sync } of this.devices) {
      network.interceptor = null;
      network.setOnline(true);
      appLifecycle.setForeground(true);
      await sync.sharing.turnOnSync();
    }
    await jest.advanceTimersByTimeAsync(120_000);
    for (const { sync } of this.devices) sync.stop();
  }

  private async recordVersions(device: TestDevice): Promise<void> {
    for (const record of await readAllRecords(device)) {
      const versions = [...new Set([record, ...(this.latestVersions.get(record.id) ?? [])])];
      const latestUpdatedAt = Math.max(...versions.map(({ updatedAt }) => updatedAt));
      this.latestVersions.set(
        record.id,
        versions.filter(({ updatedAt }) => updatedAt === latestUpdatedAt),
      );
    }
  }
}
