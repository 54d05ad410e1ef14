import { Platform } from 'react-native';
import { createMemoryStorage } from '../../test/fakeApi';
import { createShareInbox } from '../services/createShareInbox';
import { createStorageContainer } from '../services/createStorageContainer';

function createMemoryKeychain() {
  let storedCredentials = null;
  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async clearCredentials() {
      storedCredentials = null;
    },
  };
}

/** `shownContent` is widget.json as of the last reload, which is what the home screen shows. */
function createFakeWidget(sharedContainer) {
  const widget = {
    shownContent: null,
    reloadWidget: jest.fn(async () => {
      widget.shownContent = await readSharedJson({ sharedContainer }, 'widget.json');
    }),
  };
  return widget;
}

export async function readSharedJson({ sharedContainer }, path) {
  return JSON.parse(await sharedContainer.readFile(path));
}

/** The services of services/platformServices.*.js, for the platform of the current preset. */
export function createFakePlatformServices() {
  const sharedContainer = createStorageContainer(createMemoryStorage());
  return {
    sharedContainer,
    extensionKeychain: Platform.OS === 'ios' ? createMemoryKeychain() : null,
    shareInbox: Platform.OS === 'android' ? createShareInbox() : null,
    widget: createFakeWidget(sharedContainer),
  };
}
