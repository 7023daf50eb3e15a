import { buildBaby } from '@/test/builders';

import { describeContract } from './contractContext';

describeContract(({ createUser, createFamily }) => {
  test('lists members oldest first', async () => {
    const { owner, partner, babyId } = await createFamily();
    expect(await partner.api.listMembers(babyId)).toMatchObject([
      { userId: owner.userId, email: owner.email, role: 'owner' },
      { userId: partner.userId, email: partner.email, role: 'partner' },
    ]);
  });

  test('a join code ignores case and separators', async () => {
    const { owner, babyId } = await createFamily();
    const { code } = await owner.api.createInvite(babyId);
    const { api } = await createUser();
    const share = await api.joinBaby({ code: [...code.toLowerCase()].join('-') });
    expect(share).toMatchObject({ babyId, role: 'partner' });
  });

  test('a join code works once', async () => {
    const { owner, babyId } = await createFamily();
    const { code } = await owner.api.createInvite(babyId);
    await (await createUser()).api.joinBaby({ code });
    await expect((await createUser()).api.joinBaby({ code })).rejects.toMatchObject({
      code: 'invalidJoinCode',
    });
  });

  describe('the user who redeemed a join code', () => {
    async function joinFamily() {
      const { owner, babyId } = await createFamily();
      const { code } = await owner.api.createInvite(babyId);
      const user = await createUser();
      return { owner, user, code, share: await user.api.joinBaby({ code }) };
    }

    test('gets the same share by repeating it', async () => {
      const { user, code, share } = await joinFamily();
      expect(await user.api.joinBaby({ code })).toEqual(share);
    });

    test('cannot repeat it after being removed', async () => {
      const { owner, user, code, share } = await joinFamily();
      await owner.api.removeMember(share.babyId, user.userId);
      await expect(user.api.joinBaby({ code })).rejects.toMatchObject({ code: 'invalidJoinCode' });
    });
  });

  test('a new invite replaces the previous one', async () => {
    const { owner, babyId } = await createFamily();
    const { code } = await owner.api.createInvite(babyId);
    await owner.api.createInvite(babyId);
    await expect((await createUser()).api.joinBaby({ code })).rejects.toMatchObject({
      code: 'invalidJoinCode',
    });
  });

  test('an owner who redeems their own code stays the owner', async () => {
    const { owner, babyId } = await createFamily();
    const { code } = await owner.api.createInvite(babyId);
    expect(await owner.api.joinBaby({ code })).toMatchObject({ role: 'owner' });
  });

  test('a partner is refused on the owner’s routes', async () => {
    const { owner, partner, babyId } = await createFamily();
    const refusal = { code: 'ownerRequired' };
    await expect(partner.api.createInvite(babyId)).rejects.toMatchObject(refusal);
    await expect(partner.api.eraseBaby(babyId)).rejects.toMatchObject(refusal);
    await expect(partner.api.removeMember(babyId, owner.userId)).rejects.toMatchObject(refusal);
  });

  test('the owner cannot leave', async () => {
    const { owner, babyId } = await createFamily();
    await expect(owner.api.removeMember(babyId, owner.userId)).rejects.toMatchObject({
      code: 'ownerCannotLeave',
    });
  });

  test.each(['owner', 'partner'] as const)(
    'the %s can end the partner’s access',
    async (caller) => {
      const family = await createFamily();
      await family[caller].api.removeMember(family.babyId, family.partner.userId);
      await expect(family.partner.syncBaby(family.babyId)).rejects.toMatchObject({
        code: 'notMember',
      });
    },
  );

  test('the id of an erased baby stays reserved', async () => {
    const { owner, babyId } = await createFamily();
    await owner.api.eraseBaby(babyId);
    await expect(owner.syncBaby(babyId, { baby: buildBaby({ id: babyId }) })).rejects.toMatchObject(
      { code: 'notMember' },
    );
  });

  test.each([
    ['pdf', '%PDF-1.7 report', 15],
    ['csv', 'date,kind\n', 10],
  ] as const)('lists an uploaded %s report for every member', async (format, text, sizeBytes) => {
    const { owner, partner, babyId } = await createFamily();
    const { url } = await owner.api.uploadReport(babyId, format, Buffer.from(text));
    expect(await partner.api.listReports(babyId)).toMatchObject([{ format, sizeBytes, url }]);
  });

  test('a revoked report leaves the list', async () => {
    const { owner, babyId } = await createFamily();
    const { id } = await owner.api.uploadReport(babyId, 'csv', Buffer.from('date\n'));
    await owner.api.revokeReport(babyId, id);
    expect(await owner.api.listReports(babyId)).toEqual([]);
  });
});
