import type { SyncRuntime } from '@/app/runtime/startSync';

import type { InMemoryServer } from './InMemoryServer';

export const OWNER_EMAIL = 'alex@example.com';
export const PARTNER_EMAIL = 'sam@example.com';

export async function signIn(
  sync: SyncRuntime,
  server: InMemoryServer,
  email: string,
): Promise<void> {
  await sync.api.requestCode({ email });
  await sync.account.signIn(email, server.getSignInCode(email));
}

/** Does what the sign-in screens do, and waits for the first sync. */
export async function signInAndSync(
  sync: SyncRuntime,
  server: InMemoryServer,
  email = OWNER_EMAIL,
): Promise<void> {
  await signIn(sync, server, email);
  await sync.sharing.connectAccount();
  await sync.syncNow();
}
