import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

// Without a named package, Android would let an installed app take the URL.
async function findBrowserPackage() {
  if (Platform.OS !== 'android') return undefined;
  const browsers = await WebBrowser.getCustomTabsSupportingBrowsersAsync();
  return browsers.preferredBrowserPackage ?? browsers.browserPackages[0];
}

export const browser = {
  /** The system hands a universal link to the installed app that claims it. */
  openUniversalLink: (url) => Linking.openURL(url),

  async openInBrowser(url) {
    await WebBrowser.openBrowserAsync(url, { browserPackage: await findBrowserPackage() });
  },
};
