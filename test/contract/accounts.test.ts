import { createApiClient, createApiUser } from '@/test/server/ApiUser';

import { createEmail, describeContract } from './contractContext';

describeContract(({ getServer, createUser, createFamily }) => {
  test('an address is one account in any letter case', async () => {
    const first = await createUser();
    const second = await createApiUser(getServer(), ` ${first.email.toUpperCase()} `);
    expect(second.userId).toBe(first.userId);
  });

  test('refuses a malformed address', async () => {
    const request = createApiClient(getServer()).requestCode({ email: 'alex' });
    await expect(request).rejects.toMatchObject({ code: 'invalidEmail' });
  });

  test('a sign-in code works once', async () => {
    const api = createApiClient(getServer());
    const email = createEmail();
    await api.requestCode({ email });
    const code = getServer().getSignInCode(email);
    await api.verifyCode({ email, code });
    await expect(api.verifyCode({ email, code })).rejects.toMatchObject({
      code: 'invalidSignInCode',
    });
  });

  test('the sixth code request is rate limited with Retry-After', async () => {
    const api = createApiClient(getServer());
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await api.requestCode({ email });
    const error = await api.requestCode({ email }).catch((reason) => reason);
    expect(error.code).toBe('rateLimited');
    expect(error.retryAfterMs).toBeGreaterThan(0);
  });

  test('a token stops working after logout', async () => {
    const { api, token } = await createUser();
    await api.logOut(token);
    await expect(api.listBabies()).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('lists a shared baby with its profile and the role', async () => {
    const { partner, babyId } = await createFamily();
    expect(await partner.api.listBabies()).toMatchObject([
      { babyId, role: 'partner', baby: { name: 'Mila' } },
    ]);
  });

  test('deleting the owner’s account passes the baby to the partner', async () => {
    const { owner, partner, babyId } = await createFamily();
    await owner.api.deleteAccount();
    expect(await partner.api.listMembers(babyId)).toMatchObject([
      { email: partner.email, role: 'owner' },
    ]);
  });

  test('the address of a deleted account gets a new account', async () => {
    const first = await createUser();
    await first.api.deleteAccount();
    const second = await createApiUser(getServer(), first.email);
    expect(second.userId).not.toBe(first.userId);
  });
});
