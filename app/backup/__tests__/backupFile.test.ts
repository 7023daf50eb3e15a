import fc from 'fast-check';

import { parseTime } from '@/test/builders';
import { openTestStore } from '@/test/testStore';

import { getBackupFileName, parseBackup, readBackupFile, serializeBackup } from '../backupFile';
// Frozen: users keep files in this format, so the file never changes. A new version gets its own.
import backupV1 from './fixtures/backup-v1.json';

const BACKUP_TEXT = JSON.stringify(backupV1);
const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

/** The fixture with the value at a dotted `path` replaced. */
function replaceValue(path, value) {
  const json = JSON.parse(BACKUP_TEXT);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], json)[keys.at(-1)] = value;
  return JSON.stringify(json);
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

test('reads backup format 1', () => {
  expect(parseBackup(BACKUP_TEXT).value).toMatchObject({
    settings: { leadMin: 15 },
    babies: [{ name: 'Zoë', gestationalWeeks: 32 }],
    sessions: [
      { start: parseTime('2026-12-01 19:30'), kind: 'night', mood: 'fussy' },
      { deleted: true },
      { end: parseTime('11:00') },
      { end: null },
    ],
    feeds: [{ amountMl: 133 }],
  });
});

test('writes the format that it reads', () => {
  expect(JSON.parse(serializeBackup(parseBackup(BACKUP_TEXT).value))).toEqual(backupV1);
});

test('a nap logged while the clock was reset to 1970 does not make a backup unreadable', async () => {
  const store = await openTestStore();
  await store.tapStart('1970-01-01 00:10');
  await store.tapEnd('1970-01-01 01:10');
  const { value: nap } = await store.tapStart('13:00');
  const text = serializeBackup(await store.actions.createBackup());
  expect(parseBackup(text)).toMatchObject({ value: { sessions: [nap] } });
});

test('names the file by its date', () => {
  expect(getBackupFileName(backupV1)).toBe('napling-backup-2027-01-09.json');
});

test.each(['', 'date,kind,start,end', '[]', 'null', '{"format":"other","version":1}'])(
  'reports that %j is not a backup',
  (text) => {
    expect(parseBackup(text)).toEqual({ ok: false, error: 'notBackup' });
  },
);

test('reports a newer version whatever its contents', () => {
  expect(parseBackup('{"format":"napling-backup","version":2}').error).toBe('newerVersion');
});

test.each([
  ['sessions', undefined],
  ['settings.leadMin', 31],
  ['babies.0.name', ''],
  ['babies.0.birthDate', '2026-13-01'],
  ['sessions.0.id', '../settings'],
  ['sessions.0.id', backupV1.sessions[1].id],
  ['sessions.0.babyId', '00000000-0000-4000-8000-000000000099'],
  ['sessions.0.kind', 'siesta'],
  ['sessions.0.end', backupV1.sessions[0].start],
  ['sessions.0.updatedAt', 1e300],
  ['feeds.0.amountMl', -1],
  ['feeds.0.utcOffsetMin', 100_000],
])('reports damage when %s is %j', (path, value) => {
  expect(parseBackup(replaceValue(path, value)).error).toBe('damaged');
});

test('accepts a child who is over 36 months old', () => {
  expect(parseBackup(replaceValue('babies.0.birthDate', '2020-01-01')).ok).toBe(true);
});

test('accepts two babies whose records share ids', () => {
  const babyId = '00000000-0000-4000-8000-000000000002';
  const babies = [backupV1.babies[0], { ...backupV1.babies[0], id: babyId }];
  const feeds = [backupV1.feeds[0], { ...backupV1.feeds[0], babyId }];
  expect(parseBackup(JSON.stringify({ ...backupV1, babies, feeds })).ok).toBe(true);
});

test('refuses a file of over 50 MB without reading it', async () => {
  const readText = jest.fn();
  const result = await readBackupFile({ name: 'video.json', sizeBytes: 50_000_001, readText });
  expect(result.error).toBe('tooLarge');
  expect(readText).not.toHaveBeenCalled();
});

test('reports damage wherever a file is cut after its format name', () => {
  const lengths = fc.integer({
    min: '{"format":"napling-backup"'.length,
    max: BACKUP_TEXT.length - 1,
  });
  fc.assert(
    fc.property(lengths, (length) => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length)).error).toBe('damaged');
    }),
    PROPERTY_OPTIONS,
  );
});

test('refuses arbitrary text and JSON', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), (text) => {
      expect(parseBackup(text).error).toBe('notBackup');
    }),
    PROPERTY_OPTIONS,
  );
});

test('a file with one arbitrary value is refused, or restores to a store that reopens', async () => {
  const paths = fc.constantFrom(...listPaths(backupV1));
  const instants = fc.integer({ min: 0, max: Date.UTC(2200, 0, 1) });
  const values = fc.oneof(fc.jsonValue({ maxDepth: 1 }), instants, fc.nat(50), fc.double());
  await fc.assert(
    fc.asyncProperty(paths, values, async (path, value) => {
      const result = parseBackup(replaceValue(path, value));
      if (!result.ok) return;
      const store = await openTestStore({ babies: [] });
      await store.actions.restoreBackup(result.value);
      const restarted = await store.restartApp();
      expect(restarted.getState()).toEqual({ ...store.getState(), quarantinedCount: 0 });
    }),
    PROPERTY_OPTIONS,
  );
});
