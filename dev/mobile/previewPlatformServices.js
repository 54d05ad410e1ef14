import AsyncStorage from '@react-native-async-storage/async-storage';
import { createShareInbox } from '../../mobile/services/createShareInbox';
import { createStorageContainer } from '../../mobile/services/createStorageContainer';

const SHARE_PREFIX = '#share=';

/** The address `/#share=<text>` stands in for text that another Android app shares. */
function createPreviewShareInbox() {
  const shareInbox = createShareInbox();
  function readShare() {
    if (!location.hash.startsWith(SHARE_PREFIX)) return;
    shareInbox.receiveShare({ text: decodeURIComponent(location.hash.slice(SHARE_PREFIX.length)) });
  }
  window.addEventListener('hashchange', readShare);
  readShare();
  return shareInbox;
}

export function createPreviewPlatformServices() {
  return {
    sharedContainer: createStorageContainer(AsyncStorage),
    extensionKeychain: null,
    shareInbox: createPreviewShareInbox(),
    widget: { reloadWidget: () => {} },
  };
}
