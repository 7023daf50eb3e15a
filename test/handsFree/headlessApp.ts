import { setImmediate } from 'node:timers/promises';

import type { SleepSession } from '@/app/domain/records';
import { type Runtime, startRuntime } from '@/app/runtime/startRuntime';
import { getLog } from '@/app/store/selectors';
import { type Seed, seedKeyValueStore } from '@/dev/seedKeyValueStore';
import { createStandIns, type StandIns } from '@/dev/standIns/createStandIns';

import { BABY_ID, buildBaby, parseTime } from '../builders';

// The one stand-in that imports React Native, which does not load in plain Node.
jest.mock('@/dev/standIns/fakeDatePicker', () => ({}));

/** The whole runtime on stand-ins, without React. Times are as in `parseTime`. */
interface HeadlessApp extends StandIns {
  runtime: Runtime;
  getSessions(babyId?: string): readonly SleepSession[] | undefined;
  tapStart(time: string, babyId?: string): Promise<void>;
  tapEnd(time: string, babyId?: string): Promise<void>;
  returnToForeground(): Promise<void>;
}

const activeRuntimes: Runtime[] = [];

afterEach(() => activeRuntimes.splice(0).forEach((runtime) => runtime.stop()));

/** The stand-ins answer in microtasks, so one turn of the event loop finishes every update. */
export function waitForUpdates(): Promise<void> {
  return setImmediate();
}

/** A phone on which the app is not running. It has one baby unless `seed` names others. */
export async function createDevice(seed: Seed = {}, time = '12:00'): Promise<StandIns> {
  const device = createStandIns(parseTime(time));
  await seedKeyValueStore(device.keyValueStore, { babies: [buildBaby()], ...seed });
  return device;
}

export async function launchHeadlessApp(device: StandIns): Promise<HeadlessApp> {
  const runtime = startRuntime(device);
  activeRuntimes.push(runtime);
  await waitForUpdates();
  const { actions, getState } = runtime.store;
  return {
    ...device,
    runtime,
    getSessions: (babyId = BABY_ID) => getLog(getState(), babyId)?.sessions,
    async tapStart(time, babyId = BABY_ID) {
      device.clock.setNow(parseTime(time));
      await actions.startNap('tap', { babyId, at: parseTime(time) });
      await waitForUpdates();
    },
    async tapEnd(time, babyId = BABY_ID) {
      device.clock.setNow(parseTime(time));
      await actions.endSession({ babyId, at: parseTime(time) });
      await waitForUpdates();
    },
    returnToForeground() {
      device.appLifecycle.setForeground(false);
      device.appLifecycle.setForeground(true);
      return waitForUpdates();
    },
  };
}

export async function startHeadlessApp(seed?: Seed, time?: string): Promise<HeadlessApp> {
  return launchHeadlessApp(await createDevice(seed, time));
}
