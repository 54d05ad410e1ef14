import { writeText } from 'clipboard-polyfill';

/** Copies `text` and shows `message`. navigator.clipboard alone would need a secure context. */
export function copyText(toasts, text, message) {
  return writeText(text).then(
    () => toasts.showToast({ message }),
    () => toasts.showToast({ message: "The browser didn't allow copying", tone: 'error' }),
  );
}
