import { readReply } from '@hopword/client';
import { vi } from 'vitest';
import { createManifest } from '../../manifest.js';

export const EXTENSION_URL = 'extension://hopword/';
export const TAB_ID = 7;
const PAGE_SENDER = { url: `${EXTENSION_URL}options.html`, tab: { id: TAB_ID }, frameId: 0 };

/** An event with one listener. `emit` resolves to that listener's result. */
function createEvent() {
  let listener;
  return {
    addListener: (newListener) => (listener = newListener),
    emit: async (...args) => listener(...args),
  };
}

function createStorageArea() {
  const values = {};
  const pickValues = (keys) =>
    Object.fromEntries(Object.entries(values).filter(([key]) => keys.includes(key)));
  return {
    values,
    get: async (keys) => (keys === null ? { ...values } : pickValues([keys].flat())),
    set: async (newValues) => Object.assign(values, newValues),
    remove: async (keys) => [keys].flat().forEach((key) => delete values[key]),
  };
}

/** The parts of the WebExtensions API that `target` has on `os`, and `sendMessage` to call it. */
export function createFakeBrowser({ target, os }) {
  const manifest = createManifest(target, '1.0.0');
  const onMessage = createEvent();
  const desktopApis = {
    omnibox: {
      setDefaultSuggestion: vi.fn(),
      onInputChanged: createEvent(),
      onInputEntered: createEvent(),
    },
    search: { query: vi.fn() },
  };

  return {
    ...(os !== 'android' && os !== 'ios' && desktopApis),
    runtime: {
      getURL: (path) => EXTENSION_URL + path,
      getManifest: () => manifest,
      getPlatformInfo: async () => ({ os }),
      onInstalled: createEvent(),
      onStartup: createEvent(),
      onMessage,
    },
    alarms: { get: vi.fn(), create: vi.fn(), onAlarm: createEvent() },
    permissions: { getAll: async () => ({ origins: manifest.host_permissions }) },
    scripting: { registerContentScripts: vi.fn(), unregisterContentScripts: vi.fn() },
    storage: { local: createStorageArea(), session: createStorageArea() },
    tabs: { create: vi.fn(), update: vi.fn() },
    webNavigation: { onBeforeNavigate: createEvent(), onCommitted: createEvent() },
    webRequest: { onBeforeRequest: createEvent() },

    sendMessage: (type, payload, sender = PAGE_SENDER) =>
      new Promise((resolve) => onMessage.emit({ type, payload }, sender, resolve)).then(readReply),
  };
}
