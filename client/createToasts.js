import { createStore } from 'zustand/vanilla';
import { getErrorMessage, isRetryableError, rethrowUnexpectedError } from './errors.js';

const TOAST_DURATION_MS = 5_000;
const MAX_VISIBLE_TOASTS = 3;

/** A toast is `{ id, message, tone, action }`; `tone` is 'success', 'error' or 'info'. */
export function createToasts() {
  const store = createStore(() => ({ toasts: [] }));
  const timers = new Map();
  let lastId = 0;
  let clearCount = 0;

  function dismissToast(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    store.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) }));
  }

  /** `action` is an optional `{ label, onPress }`. Pressing it dismisses the toast. */
  function showToast({ message, tone = 'success', action }) {
    lastId += 1;
    const id = lastId;
    const onPress = () => {
      dismissToast(id);
      return action.onPress();
    };
    const toast = { id, message, tone, action: action && { label: action.label, onPress } };
    timers.set(id, setTimeout(dismissToast, TOAST_DURATION_MS, id));
    store.setState(({ toasts }) => {
      const otherToasts = toasts.filter((other) => other.action || other.message !== message);
      return { toasts: [...otherToasts, toast].slice(-MAX_VISIBLE_TOASTS) };
    });
    return id;
  }

  /** Runs `action` and resolves to whether it succeeded. A failure is shown, with Retry if that may help. */
  async function runAction(action) {
    const initialClearCount = clearCount;
    try {
      await action();
      return true;
    } catch (error) {
      rethrowUnexpectedError(error);
      // After a sign-out, Retry would run the action as the next user.
      if (clearCount !== initialClearCount) return false;
      const retry = { label: 'Retry', onPress: () => runAction(action) };
      showToast({
        message: getErrorMessage(error),
        tone: 'error',
        action: isRetryableError(error) ? retry : undefined,
      });
      return false;
    }
  }

  /** Also suppresses the failure toast of each action that is still pending. */
  function clearToasts() {
    clearCount += 1;
    [...timers.keys()].forEach(dismissToast);
  }

  return { store, showToast, dismissToast, clearToasts, runAction };
}
