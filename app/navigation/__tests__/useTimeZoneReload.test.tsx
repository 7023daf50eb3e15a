import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

async function resumeInAnotherTimeZone(app) {
  app.services.timeZone.isChanged = true;
  await app.setTime('18:00');
}

test('resuming in the same time zone does not reload the app', async () => {
  const app = await renderApp();

  await app.setTime('18:00');

  expect(app.services.timeZone.reloadCount).toBe(0);
});

test('resuming in another time zone reloads the app', async () => {
  const app = await renderApp();

  await resumeInAnotherTimeZone(app);

  expect(app.services.timeZone.reloadCount).toBe(1);
});

test('the reload waits until an open form closes', async () => {
  const app = await renderApp();
  await pressButton('Feed');
  await resumeInAnotherTimeZone(app);
  expect(app.services.timeZone.reloadCount).toBe(0);

  await pressButton('Back');

  expect(app.services.timeZone.reloadCount).toBe(1);
});
