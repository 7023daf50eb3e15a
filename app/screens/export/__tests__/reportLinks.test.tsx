import { act, screen, waitFor } from '@testing-library/react-native';

import { FakeClock } from '@/dev/standIns/FakeClock';
import { createNetworkStandIns } from '@/dev/standIns/network/networkStandIns';
import { BABY_ID, buildSleepSession, parseTime } from '@/test/builders';
import { renderApp, type RenderedApp } from '@/test/renderApp';
import { InMemoryServer } from '@/test/server/InMemoryServer';
import { signInAndSync } from '@/test/server/signIn';
import { chooseOption, openTab, pressButton } from '@/test/userActions';

let app: RenderedApp;

const listLinks = () => act(() => app.runtime.sync.api.listReports(BABY_ID));

const getReportRequests = () =>
  app.services.network.requests.filter(({ path }) => path.includes('/reports'));

async function createLink() {
  await pressButton('Create link');
  await screen.findByText('Your link is ready');
}

beforeEach(async () => {
  const server = new InMemoryServer(new FakeClock(parseTime('12:00')));
  app = await renderApp({
    sessions: [buildSleepSession('09:00', '10:00')],
    services: createNetworkStandIns(server),
  });
  await act(() => signInAndSync(app.runtime.sync, server));
  await openTab('Settings');
  await pressButton('Export a report');
  await chooseOption('CSV');
  await pressButton('Share as a link');
});

test('says who can open a link before anything is uploaded', () => {
  expect(screen.getByText('Anyone with the link can open it')).toBeOnTheScreen();
  expect(getReportRequests()).toEqual([]);
});

test('uploads the chosen report', async () => {
  await createLink();

  expect(Buffer.from(getReportRequests()[0]?.body as ArrayBuffer).toString()).toBe(
    'date,kind,start,end,duration_min,ease,mood\r\n2027-01-09,nap,2027-01-09T09:00:00+00:00,2027-01-09T10:00:00+00:00,60,,',
  );
});

test('sends the link with its expiry', async () => {
  await createLink();

  await pressButton('Send link');

  const [link] = await listLinks();
  expect(app.services.textSharing.sharedMessages).toEqual([
    `Mila’s sleep report (CSV), available until Sat 16 Jan, 12:00:\n${link?.url}`,
  ]);
});

test('explains an upload that fails offline', async () => {
  await act(async () => app.services.network.setOnline(false));

  await pressButton('Create link');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t connect/);
});

test('revokes a link whose upload was cancelled', async () => {
  let finishUpload: (() => void) | undefined;
  app.services.network.interceptor = async (forwardRequest, { path }) => {
    if (path.endsWith('/reports')) await new Promise<void>((resolve) => (finishUpload = resolve));
    return forwardRequest();
  };
  await pressButton('Create link');
  await waitFor(() => expect(finishUpload).toBeDefined());

  await pressButton('Cancel');
  finishUpload?.();

  await waitFor(() =>
    expect(getReportRequests().map(({ method }) => method)).toEqual(['POST', 'DELETE']),
  );
});

describe('revoking', () => {
  beforeEach(async () => {
    await createLink();
    await pressButton('Done');
    await pressButton('Shared links');
    await pressButton('Revoke CSV from Sat 9 Jan, 12:00');
  });

  test('removes the link from the list and the server', async () => {
    await pressButton('Revoke link');

    expect(await screen.findByText('No shared links')).toBeOnTheScreen();
    expect(await listLinks()).toEqual([]);
  });

  test('succeeds when the link is already gone', async () => {
    for (const { id } of await listLinks()) {
      await act(() => app.runtime.sync.api.revokeReport(BABY_ID, id));
    }

    await pressButton('Revoke link');

    expect(await screen.findByText('No shared links')).toBeOnTheScreen();
  });

  test('reports a failure offline', async () => {
    await act(async () => app.services.network.setOnline(false));

    await pressButton('Revoke link');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t connect/);
  });
});
