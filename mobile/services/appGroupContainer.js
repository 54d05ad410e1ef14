import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { writeAsStringAsync } from 'expo-file-system/legacy';

function getRoot() {
  return Paths.appleSharedContainers[Constants.expoConfig.extra.appGroup];
}

/** The App Group's directory, which the iOS targets also read. Paths are relative to it. */
export const appGroupContainer = {
  /** Resolves to null when the file does not exist. */
  async readFile(path) {
    const file = new File(getRoot(), path);
    return file.exists ? file.text() : null;
  },

  // `File.write` is neither atomic nor asynchronous. On iOS, this function is both.
  writeFile: (path, text) => writeAsStringAsync(new File(getRoot(), path).uri, text),

  async deleteFile(path) {
    const file = new File(getRoot(), path);
    if (file.exists) file.delete();
  },

  async listFileNames(path) {
    const directory = new Directory(getRoot(), path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
