import { FakeNetwork } from './FakeNetwork';
import type { FakeServer } from './fakeServer';
import { InMemoryTokenStore } from './InMemoryTokenStore';

export interface NetworkStandIns {
  network: FakeNetwork;
  tokenStore: InMemoryTokenStore;
}

export function createNetworkStandIns(server?: FakeServer): NetworkStandIns {
  return { network: new FakeNetwork(server), tokenStore: new InMemoryTokenStore() };
}
