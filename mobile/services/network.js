import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** A change only prompts a request, whose result tells whether our server is reachable. */
  subscribe(onChange) {
    let previousStateKey;
    // Android repeats the same state whenever the signal strength or the bandwidth changes.
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      const stateKey = [type, isConnected, isInternetReachable].join();
      if (stateKey === previousStateKey) return;
      previousStateKey = stateKey;
      onChange();
    });
    return () => subscription.remove();
  },
};
