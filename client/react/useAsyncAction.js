import { useState } from 'react';
import { getErrorMessage, rethrowUnexpectedError } from '../errors.js';

/** The state of a button that runs `action` and shows an AppError inline, as `errorMessage`. */
export function useAsyncAction(action) {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      rethrowUnexpectedError(error);
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { runAction, isPending, errorMessage };
}
