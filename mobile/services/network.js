import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** A change only prompts a request, whose result tells whether our server is reachable. */
  subscribe(onChange) {
    const subscription = addNetworkStateListener(() => onChange());
    return () => subscription.remove();
  },
};
