// A user agent also names the products that it is compatible with, so the first match wins.
const BROWSER_PATTERNS = {
  Edge: /Edg(?:A|iOS)?\//,
  Opera: /OPR\//,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  macOS: /Macintosh/,
  Windows: /Windows/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** `name`, such as "Firefox on Windows", labels this browser in the list of signed-in devices. */
export function describeDevice(userAgent = navigator.userAgent) {
  const findName = (patterns) =>
    Object.keys(patterns).find((name) => patterns[name].test(userAgent));
  const systemName = findName(SYSTEM_PATTERNS);
  return {
    name: [findName(BROWSER_PATTERNS) ?? 'Browser', systemName].filter(Boolean).join(' on '),
    isMobile: systemName === 'Android' || systemName === 'iOS',
  };
}
