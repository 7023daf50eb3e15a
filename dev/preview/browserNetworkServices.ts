import { phoneConnectivity } from '@/app/services/network/connectivity';
import type { NetworkServices } from '@/app/services/network/networkServices';
import { createTransport } from '@/app/services/network/transport';

const TOKEN_KEY = 'previewSessionToken';

/** Real connections. A browser has no secure store, so the token is in its local storage. */
export function createBrowserNetworkServices(apiUrl: string): NetworkServices {
  return {
    network: { ...createTransport(apiUrl), ...phoneConnectivity },
    tokenStore: {
      getToken: async () => localStorage.getItem(TOKEN_KEY),
      setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
  };
}
