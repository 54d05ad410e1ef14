import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

/** A name that Chromium maps to loopback. Unlike 127.0.0.1, it is not a secure context over HTTP. */
export const INSECURE_HOSTNAME = 'lan.hopword.test';

/** Returns `CHROMIUM_PATH`, or the path of the first Chromium on `PATH`. */
function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}

/** Playwright's launch options for a Chromium that resolves nothing but loopback. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      // Each new window would load two pages for its address bar.
      '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter',
      '--disable-gpu',
      '--disable-quic',
      '--no-proxy-server',
      `--host-resolver-rules=MAP ${INSECURE_HOSTNAME} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
    ],
  };
}
