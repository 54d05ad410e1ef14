import { createCoalescedTask } from '@hopword/client';
import { getActiveWorkspace } from './getActiveWorkspace';

/**
 * Returns `updateFile()`, which makes the small file at `path` hold the result of `buildContent`,
 * or deletes it while no workspace is active. It calls `onChange` only when the content changed.
 */
export function createContentWriter({ client, sharedContainer, path, buildContent, onChange }) {
  let writtenText;

  function serializeContent() {
    const active = getActiveWorkspace(client);
    if (!active) return null;
    const content = buildContent({
      userId: active.scope.userId,
      workspace: active.workspace,
      libraryState: active.library.store.getState(),
      settings: client.settings.store.getState(),
    });
    return JSON.stringify(content);
  }

  return createCoalescedTask(async () => {
    const text = serializeContent();
    if (text === writtenText) return;
    if (text === null) await sharedContainer.deleteFile(path);
    else await sharedContainer.writeFile(path, text);
    writtenText = text;
    await onChange?.();
  });
}
