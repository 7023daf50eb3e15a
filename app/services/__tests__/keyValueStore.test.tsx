import { phoneKeyValueStore } from '../keyValueStore';

afterEach(async () => phoneKeyValueStore.removeItems(await phoneKeyValueStore.getAllKeys()));

test('reads back a written value', async () => {
  await phoneKeyValueStore.setItem('settings', '{}');
  expect(await phoneKeyValueStore.getItem('settings')).toBe('{}');
});

test('removes only the named keys', async () => {
  await phoneKeyValueStore.setItem('settings', '{}');
  await phoneKeyValueStore.setItem('account', '{}');
  await phoneKeyValueStore.removeItems(['account']);
  expect(await phoneKeyValueStore.getAllKeys()).toEqual(['settings']);
});
