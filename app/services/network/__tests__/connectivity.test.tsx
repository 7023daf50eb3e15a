import { addNetworkStateListener } from 'expo-network';

import { phoneConnectivity } from '../connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

test.each([
  ['going online', OFFLINE, WIFI, 1],
  ['moving to mobile data', WIFI, { ...WIFI, type: 'CELLULAR' }, 1],
  ['passing a captive portal', { ...WIFI, isInternetReachable: false }, WIFI, 1],
  ['going offline', WIFI, OFFLINE, 0],
  ['a repeated state', WIFI, { ...WIFI }, 0],
])('counts reconnects for %s', (_, previousState, state, expectedCount) => {
  const listener = jest.fn();
  phoneConnectivity.subscribeToReconnect(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  emitState(previousState);
  listener.mockClear();

  emitState(state);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
