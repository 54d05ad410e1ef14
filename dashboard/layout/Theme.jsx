import { useSettings } from '@hopword/client/react';
import { getCssVariables } from '@hopword/core';
import { useLayoutEffect } from 'react';

/** Keeps the theme's custom properties on the root element. */
export function Theme() {
  const preferredScheme = useSettings((settings) => settings.colorScheme);
  const accentId = useSettings((settings) => settings.accentId);

  useLayoutEffect(() => {
    const darkQuery = window.matchMedia('(prefers-color-scheme: dark)');

    function applyTheme() {
      const systemScheme = darkQuery.matches ? 'dark' : 'light';
      const colorScheme = preferredScheme === 'system' ? systemScheme : preferredScheme;
      const properties = { 'color-scheme': colorScheme, ...getCssVariables(colorScheme, accentId) };
      for (const [name, value] of Object.entries(properties)) {
        document.documentElement.style.setProperty(name, value);
      }
    }

    applyTheme();
    darkQuery.addEventListener('change', applyTheme);
    return () => darkQuery.removeEventListener('change', applyTheme);
  }, [preferredScheme, accentId]);

  return null;
}
