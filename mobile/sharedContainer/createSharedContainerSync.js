import { buildShareContent } from './buildShareContent';
import { buildWidgetContent } from './buildWidgetContent';
import { createContentWriter } from './createContentWriter';
import { createCredentialsWriter } from './createCredentialsWriter';
import { createLinksWriter } from './createLinksWriter';
import { SHARE_PATH, WIDGET_PATH } from './paths';

/** A full disk or a locked keychain must not stop the app. The next update tries again. */
function reportFailure(error) {
  console.warn('A shared container operation failed', error);
}

function createExtensionWriters(options) {
  return {
    links: createLinksWriter({ ...options, onError: reportFailure }),
    updateCredentials: createCredentialsWriter(options),
    updateShareFile: createContentWriter({
      ...options,
      path: SHARE_PATH,
      buildContent: buildShareContent,
    }),
  };
}

/**
 * Copies the client's state to where the widget and the extensions read it. `extensionKeychain` is
 * null on Android, which has no extensions.
 */
export function createSharedContainerSync(client, { sharedContainer, widget, extensionKeychain }) {
  const options = { client, sharedContainer, extensionKeychain };
  const extensions = extensionKeychain && createExtensionWriters(options);
  const updateWidgetFile = createContentWriter({
    ...options,
    path: WIDGET_PATH,
    buildContent: buildWidgetContent,
    onChange: widget.reloadWidget,
  });

  return {
    updateFiles() {
      updateWidgetFile().catch(reportFailure);
      extensions?.updateShareFile().catch(reportFailure);
      extensions?.links.scheduleUpdate();
    },
    updateCredentials() {
      extensions?.updateCredentials().catch(reportFailure);
    },
    flushScheduledWrite: () => extensions?.links.updateNow(),
    cancelScheduledWrite: () => extensions?.links.cancelScheduledUpdate(),
  };
}
