import { randomUUID } from 'node:crypto';
import { WebSocket } from 'ws';

import type { SleepSession } from '@/app/domain/records';
import { createTransport } from '@/app/services/network/transport';
import { buildBaby, buildSleepSession } from '@/test/builders';
import { type ApiUser, connectInMemory, createApiUser, type ServerConnection } from '@/test/server/ApiUser';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { type RealServer, startRealServer } from '@/test/server/startRealServer';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

interface Family {
  owner: ApiUser;
  partner: ApiUser;
  babyId: string;
  /** After the baby's profile, which is its only record. */
  cursor: string;
  buildNap(overrides?: Partial<SleepSession>): SleepSession;
}

interface ContractContext {
  getConnection(): ServerConnection;
  createUser(): Promise<ApiUser>;
  createFamily(): Promise<Family>;
}

export const createEmail = (): string => `${randomUUID()}@example.com`;

function createContext(getConnection: () => ServerConnection): ContractContext {
  const createUser = (): Promise<ApiUser> => createApiUser(getConnection(), createEmail());
  return {
    getConnection,
    createUser,
    async createFamily() {
      const [owner, partner] = await Promise.all([createUser(), createUser()]);
      const babyId = randomUUID();
      const { cursor } = await owner.syncBaby(babyId, { baby: buildBaby({ id: babyId }) });
      const { code } = await owner.api.createInvite(babyId);
      await partner.api.joinBaby({ code });
      return {
        owner,
        partner,
        babyId,
        cursor,
        buildNap: (overrides) => buildSleepSession('13:00', '14:00', { babyId, ...overrides }),
      };
    },
  };
}

/** Declares the same tests for the in-memory server and for the real one. */
export function describeContract(defineTests: (context: ContractContext) => void): void {
  describe('in-memory server', () => {
    const connection = connectInMemory(new InMemoryServer());
    defineTests(createContext(() => connection));
  });

  describe('real server', () => {
    let server: RealServer;
    beforeAll(async () => {
      server = await startRealServer();
    });
    afterAll(() => server.stop());
    defineTests(createContext(() => ({ transport: createTransport(server.url), getSignInCode: server.getSignInCode })));
  });
}
