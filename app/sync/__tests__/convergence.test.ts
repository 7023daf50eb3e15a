import * as fc from 'fast-check';

import type { VersionedRecord } from '@/app/domain/records';
import { BABY_ID } from '@/test/builders';
import { connectInMemory, createApiUser } from '@/test/server/ApiUser';
import { OWNER_EMAIL } from '@/test/server/signIn';

import { OPERATION_NAMES, readAllRecords, Simulation } from './Simulation';

jest.useFakeTimers();

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  operationName: fc.constantFrom(...OPERATION_NAMES),
  value: fc.nat(999),
  /** How long messages travel before the next step. */
  delayMs: fc.constantFrom(0, 30, 100, 5000),
});

const indexById = (records: readonly VersionedRecord[]) =>
  new Map(records.map((record) => [record.id, record]));

test('three devices converge on the latest version of every record', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (steps) => {
      const simulation = await Simulation.start();
      for (const step of steps) await simulation.runStep(step);
      await simulation.recoverAndStop();

      const user = await createApiUser(connectInMemory(simulation.server), OWNER_EMAIL);
      const { baby, sessions, feeds } = await user.syncBaby(BABY_ID);
      const serverRecords = indexById([baby, ...sessions, ...feeds]);
      expect(serverRecords.size).toBe(simulation.latestVersions.size);
      for (const [id, candidates] of simulation.latestVersions) {
        expect(candidates).toContainEqual(serverRecords.get(id));
      }
      for (const device of simulation.devices) {
        expect(indexById(await readAllRecords(device))).toEqual(serverRecords);
        expect(device.getStatus().type).toBe('synced');
      }
    },
  );
  await fc.assert(property, { seed: 20270109, numRuns: 60 });
});
