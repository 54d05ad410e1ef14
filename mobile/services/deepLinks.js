import { parseDeepLink } from '@hopword/core';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

/** On iOS the in-app browser is a modal, which would cover the screen that a deep link opens. */
async function dismissInAppBrowser() {
  try {
    await WebBrowser.dismissBrowser();
  } catch (error) {
    if (error.code !== 'ERR_WEB_BROWSER_NOT_OPEN') throw error;
  }
}

export const deepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (parseDeepLink(url)) dismissInAppBrowser().finally(() => onUrl(url));
    });
    return () => subscription.remove();
  },
};
