import { describeContract } from './contractContext';

describeContract(({ getServer, createFamily }) => {
  test('refuses a cursor from before a database restore', async () => {
    const { owner, babyId, cursor } = await createFamily();
    await getServer().changeEpoch(babyId);
    await expect(owner.syncBaby(babyId, { cursor })).rejects.toMatchObject({
      code: 'cursorConflict',
    });
  });

  test('refuses a cursor that missed a cleared tombstone, before applying its push', async () => {
    const { owner, partner, babyId, cursor, buildNap } = await createFamily();
    await owner.syncBaby(babyId, { sessions: [buildNap({ deleted: true })] });
    await getServer().purgeTombstones(babyId);

    const push = partner.syncBaby(babyId, { cursor, sessions: [buildNap()] });

    await expect(push).rejects.toMatchObject({ code: 'cursorExpired' });
    expect((await partner.syncBaby(babyId)).sessions).toEqual([]);
  });

  test('accepts a cursor that had seen the cleared tombstone', async () => {
    const { owner, babyId, buildNap } = await createFamily();
    const { cursor } = await owner.syncBaby(babyId, { sessions: [buildNap({ deleted: true })] });
    await getServer().purgeTombstones(babyId);
    expect((await owner.syncBaby(babyId, { cursor })).sessions).toEqual([]);
  });
});
