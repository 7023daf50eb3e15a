import { setTimeout } from 'node:timers/promises';
import { Client } from 'pg';
import { WebSocket } from 'ws';

import { createTransport } from '@/app/services/network/transport';
import { connectInMemory, type ServerConnection } from '@/test/server/ApiUser';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { startRealServer } from '@/test/server/startRealServer';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

const POLL_INTERVAL_MS = 100;

export interface ContractServer extends ServerConnection {
  /** What the operator does after restoring the database. */
  changeEpoch(babyId: string): Promise<unknown>;
  /** Lets the tombstones' 180 days pass. */
  purgeTombstones(babyId: string): Promise<void>;
  stop(): Promise<void>;
}

async function startInMemoryContractServer(): Promise<ContractServer> {
  const server = new InMemoryServer();
  return {
    ...connectInMemory(server),
    async changeEpoch(babyId) {
      const restoreSnapshot = server.getRecordLog(babyId).createSnapshot();
      restoreSnapshot();
    },
    purgeTombstones: async (babyId) => server.getRecordLog(babyId).purgeTombstones(),
    stop: async () => undefined,
  };
}

async function startRealContractServer(): Promise<ContractServer> {
  const server = await startRealServer({ environment: { CLEANUP_INTERVAL_SECONDS: '1' } });
  const database = new Client({ connectionString: server.databaseUrl });
  await database.connect();
  return {
    transport: createTransport(server.url),
    getSignInCode: server.getSignInCode,
    changeEpoch: () => database.query('UPDATE database_epoch SET epoch = gen_random_uuid()'),
    async purgeTombstones() {
      await database.query("UPDATE records SET deleted_at = deleted_at - interval '180 days'");
      while ((await database.query('SELECT FROM records WHERE deleted_at IS NOT NULL')).rowCount) {
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      await database.end();
      await server.stop();
    },
  };
}

export const CONTRACT_SERVERS = [
  { name: 'in-memory server', startServer: startInMemoryContractServer },
  { name: 'real server', startServer: startRealContractServer },
];
