import { act, configure, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { BabyLog } from '@/app/domain/records';
import { type Runtime, startRuntime } from '@/app/runtime/startRuntime';
import { getSelectedLog } from '@/app/store/selectors';
import { type Seed, seedKeyValueStore } from '@/dev/seedKeyValueStore';
import { createStandIns, type StandIns } from '@/dev/standIns/createStandIns';

import { buildBaby, parseTime } from './builders';
import { waitForTabTransition } from './userActions';

interface RenderOptions extends Seed {
  /** As `parseTime` reads it. Defaults to 12:00. */
  now?: string;
  services?: Partial<StandIns>;
}

export interface RenderedApp {
  services: StandIns;
  runtime: Runtime;
  /** The selected baby's log. */
  getLog(): BabyLog;
  /** Moves the clock while the app is in the background, then brings the app back. */
  setTime(time: string): Promise<void>;
  /** Kills the app and launches it again on the same device. */
  restartApp(): Promise<RenderedApp>;
}

configure({ asyncUtilTimeout: 15_000 });

const activeRuntimes = new Set<Runtime>();

function stopRuntime(runtime: Runtime): void {
  runtime.stop();
  activeRuntimes.delete(runtime);
}

afterEach(() => activeRuntimes.forEach(stopRuntime));

async function launchApp(services: StandIns): Promise<RenderedApp> {
  const runtime = startRuntime(services);
  activeRuntimes.add(runtime);
  render(<App runtime={runtime} />);
  await waitFor(() => expect(runtime.store.getState().loadStatus).toMatch(/fullyLoaded|failed/i));
  await screen.findAllByRole('heading');
  await waitForTabTransition();

  return {
    services,
    runtime,
    getLog() {
      const log = getSelectedLog(runtime.store.getState());
      if (!log) throw new Error('getLog requires a baby, but state.logs is empty');
      return log;
    },
    async setTime(time) {
      await act(async () => services.appLifecycle.setForeground(false));
      services.clock.setNow(parseTime(time));
      await act(async () => services.appLifecycle.setForeground(true));
    },
    restartApp() {
      screen.unmount();
      stopRuntime(runtime);
      return launchApp(services);
    },
  };
}

/** Renders the whole app on stand-ins and the real store. It has one baby unless `babies` is given. */
export async function renderApp({
  now = '12:00',
  services: overrides,
  ...seed
}: RenderOptions = {}): Promise<RenderedApp> {
  const services = { ...createStandIns(parseTime(now)), ...overrides };
  await seedKeyValueStore(services.keyValueStore, { babies: [buildBaby()], ...seed });
  return launchApp(services);
}
