import { ApiClient } from '@/app/api/ApiClient';
import { HttpClient } from '@/app/api/HttpClient';
import type { Transport } from '@/app/services/network/transport';
import type { IncomingChanges, OutgoingChanges } from '@/app/sync/SyncStore';
import { FakeNetwork } from '@/dev/standIns/network/FakeNetwork';

import type { InMemoryServer } from './InMemoryServer';

export interface ServerConnection {
  transport: Transport;
  getSignInCode(email: string): string;
}

/** A signed-in user without a phone. */
export interface ApiUser {
  api: ApiClient;
  email: string;
  userId: string;
  token: string;
  /** `POST /sync` with a null cursor and no records, unless `changes` has them. */
  syncBaby(babyId: string, changes?: Partial<OutgoingChanges>): Promise<IncomingChanges>;
}

export function connectInMemory(server: InMemoryServer): ServerConnection {
  return {
    transport: new FakeNetwork(server),
    getSignInCode: (email) => server.getSignInCode(email),
  };
}

export function createApiClient(
  { transport }: { transport: Transport },
  token = 'no-token',
): ApiClient {
  return new ApiClient(
    new HttpClient(transport, {
      requireToken: async () => token,
      invalidateToken: async () => undefined,
    }),
  );
}

export async function createApiUser(connection: ServerConnection, email: string): Promise<ApiUser> {
  const anonymousApi = createApiClient(connection);
  await anonymousApi.requestCode({ email });
  const session = await anonymousApi.verifyCode({ email, code: connection.getSignInCode(email) });
  const api = createApiClient(connection, session.token);
  return {
    ...session,
    api,
    email,
    syncBaby: (babyId, changes) =>
      api.exchangeChanges({
        babyId,
        cursor: null,
        baby: null,
        sessions: [],
        feeds: [],
        ...changes,
      }),
  };
}
