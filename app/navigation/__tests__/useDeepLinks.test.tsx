import { act, screen } from '@testing-library/react-native';

import { FakeDeepLinks } from '@/dev/standIns/handsFree/FakeDeepLinks';
import { BABY_ID, buildSleepSession } from '@/test/builders';
import { TWIN_ID, TWINS } from '@/test/handsFree/builders';
import { renderApp } from '@/test/renderApp';
import { enterText, openTab, pressButton } from '@/test/userActions';

const TWIN_URL = `napling://home/${TWIN_ID}`;
const TWIN_HEADLINE = 'Asleep since 11:30';
const JOIN_URL = 'napling://join/ABCD2345';

function renderTwins(launchUrl) {
  return renderApp({
    babies: TWINS,
    sessions: [buildSleepSession('11:30', null, { babyId: TWIN_ID })],
    settings: { selectedBabyId: BABY_ID },
    services: { deepLinks: new FakeDeepLinks(launchUrl) },
  });
}

const openUrl = (app, url) => act(async () => app.services.deepLinks.openUrl(url));

async function openTwinLinkOverUnsavedFeed() {
  const app = await renderTwins();
  await pressButton('Feed');
  await enterText('Minutes', '12');
  await openUrl(app, TWIN_URL);
  return app;
}

test("a twin's link closes the open screen and shows that twin's Home", async () => {
  const app = await renderTwins();
  await openTab('Settings');
  await pressButton('Voice and widgets');
  await openUrl(app, TWIN_URL);
  expect(await screen.findByRole('heading', { name: TWIN_HEADLINE })).toBeOnTheScreen();
});

test("a twin's link selects that twin on a cold start", async () => {
  await renderTwins(TWIN_URL);
  expect(await screen.findByRole('heading', { name: TWIN_HEADLINE })).toBeOnTheScreen();
});

test('the twin that a link selected survives a restart', async () => {
  const app = await renderTwins();
  await openUrl(app, TWIN_URL);
  expect((await app.restartApp()).getLog().baby.name).toBe('Theo');
});

test('the link of a removed baby keeps the selection', async () => {
  const app = await renderTwins();
  await openUrl(app, TWIN_URL);
  await openUrl(app, 'napling://home/removed');
  expect(app.getLog().baby.name).toBe('Theo');
});

test('a form that stays open keeps its baby', async () => {
  const app = await openTwinLinkOverUnsavedFeed();
  await pressButton('Keep editing');
  expect(app.getLog().baby.name).toBe('Mila');
});

test('the link is followed once the form is discarded', async () => {
  await openTwinLinkOverUnsavedFeed();
  await pressButton('Discard');
  expect(await screen.findByRole('heading', { name: TWIN_HEADLINE })).toBeOnTheScreen();
});

test("the widget's link stays on Welcome before there is a baby", async () => {
  await renderApp({ babies: [], services: { deepLinks: new FakeDeepLinks('napling://home') } });
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('an invitation shows its code on a cold start before onboarding', async () => {
  await renderApp({ babies: [], services: { deepLinks: new FakeDeepLinks(JOIN_URL) } });
  expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
});

test('an invitation shows its code in the running app', async () => {
  await openUrl(await renderTwins(), JOIN_URL);
  expect(await screen.findByDisplayValue('ABCD2345')).toBeOnTheScreen();
});
