import { ExtensionStorage } from '@bacons/apple-targets';
import { appGroupContainer } from './appGroupContainer';
import { extensionKeychain } from './extensionKeychain';

/** On iOS the widget and share-in are separate processes, so no share reaches the app directly. */
export function createPlatformServices() {
  return {
    sharedContainer: appGroupContainer,
    extensionKeychain,
    shareInbox: null,
    widget: { reloadWidget: () => ExtensionStorage.reloadWidget() },
  };
}
