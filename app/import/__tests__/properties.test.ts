import * as fc from 'fast-check';

import { validateFeed } from '@/app/domain/validation/validateFeed';
import { validateSessionTimes } from '@/app/domain/validation/validateSession';
import { buildBabyLog, buildFeed, buildSleepSession } from '@/test/builders';

import { ImportError } from '../ImportError';
import { EXPORTS, HUCKLEBERRY_HEADER } from './exportFixtures';
import { formatUtc, NOW, previewLines, runImport } from './previewLines';

const SETTINGS = { seed: 20270109, numRuns: 300, timeout: 10_000 };

const fragments = fc.oneof(
  fc.constantFrom('"', ',', ';', '\n', '\r', '0', '9', ':', '/', '-', ' pm', 'e99', '\u0000'),
  fc.constantFrom('1', ' ', '"', '1:', ',').map((text) => text.repeat(5000)),
  fc.string({ unit: 'binary', maxLength: 4 }),
);

/** A valid export with a few parts overwritten. */
const damagedExports = fc
  .tuple(
    fc.constantFrom(...EXPORTS.map(([, , lines]) => lines.join('\n'))),
    fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(3), fragments), { maxLength: 4 }),
  )
  .map(([original, edits]) =>
    edits.reduce((text, [position, length, fragment]) => {
      const index = position % text.length;
      return text.slice(0, index) + fragment + text.slice(index + length);
    }, original),
  );

/** Sleeps and feeds around `NOW` that overlap, repeat, run backwards and last too long. */
const crowdedRows = fc.array(
  fc
    .tuple(fc.constantFrom('Sleep', 'Feed'), fc.integer({ min: -200, max: 5 }), fc.nat(36))
    .map(([type, startSlot, slotCount]) => {
      const formatSlot = (slot: number) => formatUtc(NOW + slot * 30 * 60_000);
      return `${type},${formatSlot(startSlot)},${formatSlot(startSlot + slotCount - 1)},,,Bottle,,`;
    }),
  { minLength: 1, maxLength: 40, size: 'max' },
);

test('any text gives a question, valid records or an ImportError', async () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), { arbitrary: damagedExports, weight: 5 });

  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const result = await runImport([text]).catch((error) => {
        expect(error).toBeInstanceOf(ImportError);
      });
      if (result?.type !== 'preview') return;
      const context = { now: NOW };
      expect(result.sessions.filter((session) => validateSessionTimes(session, context))).toEqual(
        [],
      );
      expect(result.feeds.filter((feed) => validateFeed(feed, context))).toEqual([]);
    }),
    SETTINGS,
  );
});

test('every row is imported, merged or skipped', async () => {
  await fc.assert(
    fc.asyncProperty(crowdedRows, async (rows) => {
      const { sessions, feeds, mergedRowCount, skippedRows } = await previewLines([
        HUCKLEBERRY_HEADER,
        ...rows,
      ]);
      expect(sessions.length + feeds.length + mergedRowCount + skippedRows.length).toBe(
        rows.length,
      );
    }),
    SETTINGS,
  );
});

test('imported sessions ascend without overlaps', async () => {
  await fc.assert(
    fc.asyncProperty(crowdedRows, async (rows) => {
      const { sessions } = await previewLines([HUCKLEBERRY_HEADER, ...rows]);
      const instants = sessions.flatMap(({ start, end }) => [start, end]);
      expect(instants).toEqual([...instants].sort((first, second) => first - second));
    }),
    SETTINGS,
  );
});

test('a second import of the same file adds nothing', async () => {
  await fc.assert(
    fc.asyncProperty(crowdedRows, async (rows) => {
      const lines = [HUCKLEBERRY_HEADER, ...rows];
      const { sessions, feeds } = await previewLines(lines);
      const log = buildBabyLog({
        sessions: sessions.map((session) => buildSleepSession('00:00', '00:01', session)),
        feeds: feeds.map((feed) => buildFeed('00:00', feed)),
      });
      expect(await previewLines(lines, { log })).toMatchObject({ sessions: [], feeds: [] });
    }),
    SETTINGS,
  );
});
