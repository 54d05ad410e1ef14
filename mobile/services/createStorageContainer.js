const getKey = (path) => `sharedContainer/${path}`;

/**
 * `appGroupContainer`'s interface over an AsyncStorage, whose writes are atomic. It serves on
 * Android, where the widget is drawn by the app's own JavaScript.
 */
export function createStorageContainer(storage) {
  return {
    async readFile(path) {
      const [[, text]] = await storage.multiGet([getKey(path)]);
      return text ?? null;
    },
    writeFile: (path, text) => storage.multiSet([[getKey(path), text]]),
    deleteFile: (path) => storage.multiRemove([getKey(path)]),
    async listFileNames(path) {
      const prefix = getKey(`${path}/`);
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
