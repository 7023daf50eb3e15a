import type { Runtime } from './startRuntime';

/** The system may suspend the app as soon as this resolves. */
export async function refreshInBackground({ sync, handsFree }: Runtime): Promise<void> {
  await sync.syncNow();
  await handsFree.refresh();
}
