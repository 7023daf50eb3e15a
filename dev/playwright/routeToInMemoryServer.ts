import { InMemoryServer } from '@/test/server/InMemoryServer';
import { OWNER_EMAIL } from '@/test/server/signIn';
import type { Page } from '@playwright/test';

import { FakeClock } from '@/dev/standIns/FakeClock';

const CORS_HEADERS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };

/** Answers an open preview's requests and sockets from a new in-memory server. */
export async function routeToInMemoryServer(page: Page): Promise<InMemoryServer> {
  const apiUrl = await page.evaluate(() => window.napling.runtime.services.network.apiUrl);
  const now = await page.evaluate(() => window.napling.clock.getNow());
  const server = new InMemoryServer(new FakeClock(now));

  await page.route(`${apiUrl}/**`, (route, request) => {
    const bytes = request.postDataBuffer();
    const isJson = request.headers()['content-type'] === 'application/json';
    const response = server.handleRequest({
      method: request.method(),
      path: new URL(request.url()).pathname,
      headers: request.headers(),
      body: bytes && !isJson ? new Uint8Array(bytes).buffer : bytes?.toString(),
    });
    return route.fulfill({ ...response, headers: { ...response.headers, ...CORS_HEADERS } });
  });
  await page.routeWebSocket(/\/live$/, (client) => {
    const socket = server.acceptSocket({
      onMessage: (text) => client.send(text),
      onClose: (code) => client.close({ code }),
    });
    client.onMessage((message) => socket.send(message.toString()));
    client.onClose(() => socket.close());
  });
  return server;
}

/** Signs an open preview in to a new in-memory server, and uploads its babies. */
export async function signInPreview(page: Page): Promise<InMemoryServer> {
  const server = await routeToInMemoryServer(page);
  const email = OWNER_EMAIL;
  await page.evaluate((request) => window.napling.runtime.sync.api.requestCode(request), { email });
  await page.evaluate(
    async (request) => {
      const { account, sharing, syncNow } = window.napling.runtime.sync;
      await account.signIn(request.email, request.code);
      await sharing.connectAccount();
      await syncNow();
    },
    { email, code: server.getSignInCode(email) },
  );
  return server;
}
