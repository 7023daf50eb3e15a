import { type Connectivity, phoneConnectivity } from './connectivity';
import { phoneTokenStore, type TokenStore } from './tokenStore';
import { createTransport, type Transport } from './transport';

export interface NetworkServices {
  network: Transport & Connectivity;
  tokenStore: TokenStore;
}

export function createPhoneNetworkServices(): NetworkServices {
  return {
    network: { ...createTransport(process.env.EXPO_PUBLIC_API_URL || null), ...phoneConnectivity },
    tokenStore: phoneTokenStore,
  };
}
