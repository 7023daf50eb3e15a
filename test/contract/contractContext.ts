import { randomUUID } from 'node:crypto';

import type { SleepSession } from '@/app/domain/records';
import { buildBaby, buildSleepSession } from '@/test/builders';
import { type ApiUser, createApiUser } from '@/test/server/ApiUser';

import { CONTRACT_SERVERS, type ContractServer } from './contractServers';

interface Family {
  owner: ApiUser;
  partner: ApiUser;
  babyId: string;
  /** After the baby's profile, which is its only record. */
  cursor: string;
  buildNap(overrides?: Partial<SleepSession>): SleepSession;
}

interface ContractContext {
  getServer(): ContractServer;
  createUser(): Promise<ApiUser>;
  createFamily(): Promise<Family>;
}

export const createEmail = (): string => `${randomUUID()}@example.com`;

function createContext(getServer: () => ContractServer): ContractContext {
  const createUser = (): Promise<ApiUser> => createApiUser(getServer(), createEmail());
  return {
    getServer,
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
  describe.each(CONTRACT_SERVERS)('$name', ({ startServer }) => {
    let server: ContractServer;
    beforeAll(async () => {
      server = await startServer();
    });
    afterAll(() => server.stop());
    defineTests(createContext(() => server));
  });
}
