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
    // Both platforms' in-app browsers refuse a scheme that is not lowercase.
    const browserUrl = url.replace(/^https?:/i, (scheme) => scheme.toLowerCase());
    await WebBrowser.openBrowserAsync(browserUrl, { browserPackage: await findBrowserPackage() });
  },
};
