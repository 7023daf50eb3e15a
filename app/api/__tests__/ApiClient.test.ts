import { createTransport } from '@/app/services/network/transport';
import { FakeNetwork } from '@/dev/standIns/network/FakeNetwork';
import type { FakeResponse } from '@/dev/standIns/network/fakeServer';
import { BABY_ID } from '@/test/builders';
import { createApiClient } from '@/test/server/ApiUser';
import { buildErrorResponse } from '@/test/server/inMemory/RouteError';
import { InMemoryServer } from '@/test/server/InMemoryServer';

import { describeRequestError } from '../describeRequestError';

function respondWith(response: FakeResponse) {
  const transport = new FakeNetwork(new InMemoryServer());
  transport.interceptor = () => response;
  return { api: createApiClient({ transport }, 'token-1'), requests: transport.requests };
}

function pullFeed(overrides: object) {
  const time = '2027-01-09T11:00:00.000Z';
  const feed = {
    id: 'feed-1',
    babyId: BABY_ID,
    time,
    type: 'bottle',
    amountMl: null,
    durationMin: null,
    utcOffsetMin: 0,
    updatedAt: time,
    deleted: false,
  };
  const page = { cursor: 'cursor-1', baby: null, sessions: [], feeds: [] };
  const body = JSON.stringify({
    ...page,
    hasMore: false,
    rejected: [],
    feeds: [{ ...feed, ...overrides }],
  });
  return respondWith({ status: 200, body }).api.exchangeChanges({ ...page, babyId: BABY_ID });
}

test('sends the token as a bearer header', async () => {
  const { api, requests } = respondWith({ status: 204 });
  await api.deleteAccount();
  expect(requests[0]?.headers.authorization).toBe('Bearer token-1');
});

test('sends no token when requesting a code', async () => {
  const { api, requests } = respondWith({ status: 204 });
  await api.requestCode({ email: 'alex@example.com' });
  expect(requests[0]?.headers).not.toHaveProperty('authorization');
});

test('a captive portal’s 200 does not count as a deleted account', async () => {
  const { api } = respondWith({ status: 200, body: '<html></html>' });
  await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'invalidResponse' });
});

test.each([{ time: 'yesterday' }, { type: 'soup' }, { deleted: undefined }])(
  'refuses a response whose record has %o',
  async (overrides) => {
    await expect(pullFeed(overrides)).rejects.toMatchObject({ code: 'invalidResponse' });
  },
);

test('drops a field that a later server adds', async () => {
  const { feeds } = await pullFeed({ temperature: 37 });
  expect(feeds[0]).not.toHaveProperty('temperature');
});

test.each([
  [
    buildErrorResponse('rateLimited', 1510),
    'That’s a lot of tries in a short time. Try again in 26 minutes.',
  ],
  [
    { status: 418, body: '{"code":"addedLater","message":"for developers"}' },
    'The server is having trouble. Try again in a little while.',
  ],
])('words the failure %j for the user', async (response, expectedText) => {
  expect(await respondWith(response).api.listBabies().catch(describeRequestError)).toBe(
    expectedText,
  );
});

test('a build without a server URL says so', async () => {
  const api = createApiClient({ transport: createTransport(null) });
  expect(await api.listBabies().catch(describeRequestError)).toBe(
    'This version of Napling has no sync server.',
  );
});
