import { randomUUID } from 'node:crypto';

import { buildBaby, buildFeed, parseTime } from '@/test/builders';

import { describeContract } from './contractContext';

describeContract(({ createUser, createFamily }) => {
  test('a partner pulls every field as it was pushed', async () => {
    const { owner, partner, babyId, cursor, buildNap } = await createFamily();
    const sessions = [
      buildNap({
        ease: 'effort',
        mood: 'calm',
        suggestedWindowStart: parseTime('12:50'),
        suggestedWindowEnd: parseTime('13:20'),
        utcOffsetMin: -300,
      }),
      buildNap({ end: null, kind: 'night', source: 'voice', updatedAt: parseTime('13:00:00.123') }),
    ];
    const feeds = [buildFeed('11:00', { babyId, amountMl: 150, durationMin: 12 })];
    await owner.syncBaby(babyId, { cursor, sessions, feeds });
    expect(await partner.syncBaby(babyId)).toMatchObject({
      baby: buildBaby({ id: babyId }),
      sessions,
      feeds,
      hasMore: false,
    });
  });

  test('a pull from the latest cursor is empty', async () => {
    const { owner, babyId, buildNap } = await createFamily();
    const { cursor } = await owner.syncBaby(babyId, { sessions: [buildNap()] });
    expect(await owner.syncBaby(babyId, { cursor })).toMatchObject({
      baby: null,
      sessions: [],
      feeds: [],
    });
  });

  test.each([
    ['a newer push replaces the stored record', '14:01', 'fussy'],
    ['a tie keeps and returns the stored record', '14:00', 'calm'],
    ['an older push gets the stored record back', '13:59', 'calm'],
  ])('%s', async (_, updatedAt, expectedMood) => {
    const { owner, partner, babyId, buildNap } = await createFamily();
    const stored = buildNap({ mood: 'calm' });
    const { cursor } = await owner.syncBaby(babyId, { sessions: [stored] });
    const pushed = { ...stored, mood: 'fussy' as const, updatedAt: parseTime(updatedAt) };
    const { sessions } = await partner.syncBaby(babyId, { cursor, sessions: [pushed] });
    expect(sessions).toMatchObject([{ mood: expectedMood }]);
  });

  test('a repeated request gets the same response', async () => {
    const { owner, babyId, cursor, buildNap } = await createFamily();
    const changes = { cursor, sessions: [buildNap()] };
    const firstResponse = await owner.syncBaby(babyId, changes);
    expect(await owner.syncBaby(babyId, changes)).toEqual(firstResponse);
  });

  test.each([
    ['ends at its start', { end: parseTime('13:00') }],
    ['lasts over 16 hours', { end: parseTime('2027-01-10 05:00:01') }],
    ['belongs to another baby', { babyId: randomUUID() }],
  ])('rejects a session that %s and stores the rest', async (_, overrides) => {
    const { owner, babyId, buildNap } = await createFamily();
    const [invalid, valid] = [buildNap(overrides), buildNap()];
    expect(await owner.syncBaby(babyId, { sessions: [invalid, valid] })).toMatchObject({
      rejectedIds: [invalid.id],
      sessions: [valid],
    });
  });

  test('rejects a baby’s tombstone', async () => {
    const { owner, babyId } = await createFamily();
    const baby = buildBaby({ id: babyId, deleted: true, updatedAt: parseTime('12:00') });
    expect(await owner.syncBaby(babyId, { baby })).toMatchObject({ rejectedIds: [babyId] });
  });

  test('refuses a request with 1,001 records', async () => {
    const { owner, babyId, buildNap } = await createFamily();
    const sessions = Array.from({ length: 1001 }, () => buildNap());
    await expect(owner.syncBaby(babyId, { sessions })).rejects.toMatchObject({
      code: 'payloadTooLarge',
    });
  });

  test('pages a pull at 2,000 records', async () => {
    const { owner, partner, babyId, buildNap } = await createFamily();
    for (const length of [1000, 1000]) {
      await owner.syncBaby(babyId, { sessions: Array.from({ length }, () => buildNap()) });
    }
    const first = await partner.syncBaby(babyId);
    const second = await partner.syncBaby(babyId, { cursor: first.cursor });
    expect([first.sessions.length, first.hasMore]).toEqual([1999, true]);
    expect([second.sessions.length, second.hasMore]).toEqual([1, false]);
  });

  test('refuses a cursor that it did not issue', async () => {
    const { owner, babyId } = await createFamily();
    await expect(owner.syncBaby(babyId, { cursor: '?' })).rejects.toMatchObject({
      code: 'invalidCursor',
    });
  });

  test('refuses a user without a share, whether or not the baby exists', async () => {
    const { babyId } = await createFamily();
    const user = await createUser();
    await expect(user.syncBaby(babyId)).rejects.toMatchObject({ code: 'notMember' });
    await expect(user.syncBaby(randomUUID())).rejects.toMatchObject({ code: 'notMember' });
  });

  test('refuses an eleventh owned baby', async () => {
    const user = await createUser();
    const createBaby = (id = randomUUID()) => user.syncBaby(id, { baby: buildBaby({ id }) });
    for (let count = 0; count < 10; count += 1) await createBaby();
    await expect(createBaby()).rejects.toMatchObject({ code: 'babyLimitReached' });
  });
});
