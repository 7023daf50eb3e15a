import { BABY_ID, parseTime } from '@/test/builders';
import { seedTestStore } from '@/test/testStore';

// Frozen: phones hold data in this format, so the file never changes. A new version gets its own.
import storageV1 from './fixtures/storage-v1.json';

describe('storage format 1', () => {
  let state;

  beforeAll(async () => {
    const store = await seedTestStore({ babies: [] });
    for (const [key, text] of Object.entries(storageV1)) store.keyValueStore.values.set(key, text);
    state = (await store.restartApp()).getState();
  });

  test('opens without quarantining a value', () => {
    expect(state.quarantinedCount).toBe(0);
  });

  test('yields the babies and the settings', () => {
    expect(state).toMatchObject({
      logs: [
        { baby: { name: 'Zoë', birthDate: '2026-09-09', gestationalWeeks: 32 } },
        { baby: { name: 'Theo' } },
      ],
      settings: { leadMin: 15, amountUnit: 'oz', handoffNotes: { [BABY_ID]: 'Blue blanket' } },
    });
  });

  test('yields every field of a session', () => {
    expect(state.logs[0].sessions[0]).toEqual({
      id: '00000000-0000-4000-8000-000000000010',
      babyId: BABY_ID,
      kind: 'night',
      start: parseTime('2026-12-01 19:30'),
      end: parseTime('2026-12-02 06:10'),
      ease: 'effort',
      mood: 'fussy',
      source: 'voice',
      suggestedWindowStart: parseTime('2026-12-01 19:05'),
      suggestedWindowEnd: parseTime('2026-12-01 19:45'),
      utcOffsetMin: 60,
      updatedAt: parseTime('2026-12-02 06:11'),
      deleted: false,
    });
  });

  test('yields every field of a feed', () => {
    expect(state.logs[0].feeds[0]).toEqual({
      id: '00000000-0000-4000-8000-000000000020',
      babyId: BABY_ID,
      time: parseTime('2026-12-02 06:15'),
      type: 'bottle',
      amountMl: 133,
      durationMin: 12,
      utcOffsetMin: 60,
      updatedAt: parseTime('2026-12-02 06:30'),
      deleted: false,
    });
  });

  test('yields the remaining enum values, which the second baby holds', () => {
    expect(state.logs[1]).toMatchObject({
      baby: { recommendationModel: 'standard' },
      sessions: [{ ease: 'hard', mood: 'calm', source: 'manual' }],
      feeds: ['breastLeft', 'breastRight', 'breastBoth', 'other'].map((type) => ({ type })),
    });
  });

  test('yields the open session', () => {
    expect(state.logs[0].openSession.start).toBe(parseTime('10:55'));
  });

  test('yields the state of sync', () => {
    expect(state).toMatchObject({
      account: { email: 'ana@example.com' },
      shares: { [BABY_ID]: { role: 'owner', cursor: 'cursor-2' } },
      pendingCounts: { [BABY_ID]: 1 },
      endConflicts: [{ localVersion: { end: parseTime('10:00') } }],
      openSessionOverlaps: [],
    });
  });
});
