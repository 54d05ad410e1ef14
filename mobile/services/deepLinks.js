import * as Linking from 'expo-linking';

export const deepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    return () => subscription.remove();
  },
};
