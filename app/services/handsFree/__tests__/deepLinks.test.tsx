import { addEventListener, getInitialURL } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications';
import { setImmediate } from 'node:timers/promises';

import { phoneDeepLinks } from '../deepLinks';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
}));

const TAP = { notification: { request: { content: { data: { url: 'napling://home/baby-1' } } } } };

async function collectUrls() {
  const urls = [];
  phoneDeepLinks.subscribe((url) => urls.push(url));
  await setImmediate();
  return urls;
}

beforeEach(() => {
  getInitialURL.mockResolvedValue(null);
  getLastNotificationResponse.mockReturnValue(null);
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
});

test('reports the link that launched the app', async () => {
  getInitialURL.mockResolvedValue('napling://join/ABCD2345');
  expect(await collectUrls()).toEqual(['napling://join/ABCD2345']);
});

test('reports a link that opens the running app', async () => {
  const urls = await collectUrls();
  addEventListener.mock.lastCall[1]({ url: 'napling://home' });
  expect(urls).toEqual(['napling://home']);
});

test('reports the notification that launched the app, to the first subscriber only', async () => {
  getLastNotificationResponse.mockReturnValue(TAP);
  expect([await collectUrls(), await collectUrls()]).toEqual([['napling://home/baby-1'], []]);
});

test('reports a notification that is tapped while the app runs', async () => {
  const urls = await collectUrls();
  addNotificationResponseReceivedListener.mock.lastCall[0](TAP);
  expect(urls).toEqual(['napling://home/baby-1']);
});
