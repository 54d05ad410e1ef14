import { useClient, useLibrary } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';

async function openUrl(browser, url, preferNativeApp) {
  if (!preferNativeApp) return browser.openInBrowser(url);
  return browser.openUniversalLink(url).catch(() => browser.openInBrowser(url));
}

/** Returns `openLink(goPath, source)`, which resolves from the cache and waits for no request. */
export function useOpenLink() {
  const { settings, toasts } = useClient();
  const library = useLibrary();
  const navigation = useNavigation();
  const { browser } = useServices();

  return useCallback(
    (goPath, source = 'app') => {
      const showError = (message) => toasts.showToast({ message, tone: 'error' });
      const { status, link, destination, keyword } = library.resolveKeyword(goPath);
      if (status === 'unknown') {
        toasts.showToast({ message: `go/${keyword} doesn't exist yet`, tone: 'info' });
        navigation.navigate('LinkForm', { initialValues: { keyword } });
      } else if (status === 'alias_loop') {
        showError(`go/${link.keyword} leads in a circle`);
      } else {
        library.recordVisit(link.id, source);
        openUrl(browser, destination, settings.store.getState().preferNativeApp).catch(() =>
          showError(`No app on this phone can open go/${link.keyword}`),
        );
      }
    },
    [browser, library, navigation, settings, toasts],
  );
}
