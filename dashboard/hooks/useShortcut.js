import { useEffect, useEffectEvent } from 'react';

const KEY_CONSUMER_SELECTOR = 'input, textarea, select, dialog';

/** Calls `onPress` when `key` is pressed with no modifier, outside fields and dialogs. */
export function useShortcut(key, onPress) {
  const handleKeyDown = useEffectEvent((event) => {
    if (event.defaultPrevented || event.target.closest(KEY_CONSUMER_SELECTOR)) return;
    if (!onPress || event.key !== key || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    onPress(event);
  });

  useEffect(() => {
    const listener = (event) => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
