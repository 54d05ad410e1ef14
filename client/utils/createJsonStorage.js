import pLimit from 'p-limit';

function parseStoredJson(text) {
  try {
    return JSON.parse(text ?? null);
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
}

/**
 * Stores JSON in `backend`, which has AsyncStorage's `multiGet`, `multiSet`, `multiRemove` and
 * `getAllKeys`. Operations run in call order. A value that cannot be read is null, and a failed
 * write resolves to false: a full or damaged disk must not stop the app from working online.
 */
export function createJsonStorage(backend) {
  const runExclusively = pLimit(1);

  function runOperation(operation, failureResult) {
    return runExclusively(operation).catch((error) => {
      console.warn('A device storage operation failed', error);
      return failureResult;
    });
  }

  async function readValues(keys) {
    const textsByKey = new Map(await backend.multiGet(keys));
    return keys.map((key) => parseStoredJson(textsByKey.get(key)));
  }

  async function writeValues(valuesByKey) {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [key, JSON.stringify(value)]);
    if (entries.length > 0) await backend.multiSet(entries);
    return true;
  }

  async function removeKeys(keys) {
    if (keys.length > 0) await backend.multiRemove(keys);
    return true;
  }

  async function listKeys(prefix) {
    return (await backend.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    read: (keys) => runOperation(() => readValues(keys), Array(keys.length).fill(null)),
    readByPrefix: (prefix) => runOperation(async () => readValues(await listKeys(prefix)), []),
    write: (valuesByKey) => runOperation(() => writeValues(valuesByKey), false),
    remove: (keys) => runOperation(() => removeKeys(keys), false),
    removeByPrefix: (prefix) => runOperation(async () => removeKeys(await listKeys(prefix)), false),
  };
}
