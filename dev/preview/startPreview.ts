import { type Runtime, startRuntime } from '@/app/runtime/startRuntime';
import { phoneAppLifecycle } from '@/app/services/appLifecycle';
import { phoneKeyValueStore } from '@/app/services/keyValueStore';
import { parseISO } from 'date-fns/parseISO';

import { createScenario } from '@/dev/demo/scenarios';
import { type Seed, seedKeyValueStore } from '@/dev/seedKeyValueStore';
import { createStandIns, type StandIns } from '@/dev/standIns/createStandIns';

import { browserDatePicker } from './browserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSharing } from './browserFileSharing';
import { createBrowserNetworkServices } from './browserNetworkServices';
import { RunningClock } from './RunningClock';

declare global {
  interface Window {
    /** Drives the stand-ins from the browser's console or from Playwright. */
    napling: { runtime: Runtime; standIns: StandIns; clock: RunningClock };
    /** Set by Playwright before the page loads, in place of a scenario. */
    naplingSeed?: Seed;
  }
}

/** Starts the app on stand-ins. docs/development.md lists the URL's parameters. */
export async function startPreview(parameters: URLSearchParams): Promise<Runtime> {
  const scenarioName = parameters.get('scenario');
  const scenario = scenarioName === null ? null : createScenario(scenarioName);
  const seed = window.naplingSeed ?? scenario?.seed;

  const clock = new RunningClock();
  const nowText = parameters.get('now');
  if (scenario) clock.setNow(scenario.now);
  if (nowText) clock.setNow(parseISO(nowText).getTime());

  const standIns = createStandIns(clock.getNow());
  if (parameters.get('clock') === '12h') standIns.locale.clockFormat = '12h';
  if (seed) await seedKeyValueStore(standIns.keyValueStore, seed);

  const apiUrl =
    parameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8080';
  const runtime = startRuntime({
    ...standIns,
    ...createBrowserNetworkServices(apiUrl),
    appLifecycle: phoneAppLifecycle,
    clock,
    datePicker: browserDatePicker,
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    // Demo data stays in memory. Without it the log persists, in the browser's local storage.
    keyValueStore: seed ? standIns.keyValueStore : phoneKeyValueStore,
    textSharing: { shareText: async (message) => window.alert(message) },
  });
  window.napling = { runtime, standIns, clock };
  return runtime;
}
