import { getThemeColors } from '@hopword/core';

/** Both schemes, because the system's can change while the app is not running. */
export function buildTheme(accentId) {
  return { light: getThemeColors('light', accentId), dark: getThemeColors('dark', accentId) };
}
