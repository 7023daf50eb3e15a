import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';

export interface Connectivity {
  /** Calls `listener` when the phone joins a network. Returns the function that unsubscribes. */
  subscribeToReconnect(listener: () => void): () => void;
}

export const phoneConnectivity: Connectivity = {
  subscribeToReconnect(listener) {
    let previousState: NetworkState = {};
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever a capability, such as the signal strength, changes.
      if (state.isConnected && !shallow(state, previousState)) listener();
      previousState = state;
    });
    return () => subscription.remove();
  },
};
