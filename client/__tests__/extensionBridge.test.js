import { AppError } from '@hopword/core';
import { expect, it, vi } from 'vitest';
import { callExtension, serveExtensionCalls } from '../extensionBridge.js';

function createServedTarget(handlers) {
  const eventTarget = new EventTarget();
  serveExtensionCalls(eventTarget, handlers);
  return eventTarget;
}

it('gives each concurrent call its own result', async () => {
  const eventTarget = createServedTarget({ double: async ({ value }) => value * 2 });

  const calls = [1, 2].map((value) => callExtension(eventTarget, 'double', { value }));

  expect(await Promise.all(calls)).toEqual([2, 4]);
});

it("rejects with the handler's AppError", async () => {
  const error = new AppError('rate_limited', 'Too many requests', { retryAfterSeconds: 5 });
  const eventTarget = createServedTarget({ approve: () => Promise.reject(error) });

  await expect(callExtension(eventTarget, 'approve')).rejects.toEqual(error);
});

it('logs an unexpected error and rejects with internal_error', async () => {
  const logError = vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  const error = new TypeError('Not a function');
  const eventTarget = createServedTarget({ approve: () => Promise.reject(error) });

  await expect(callExtension(eventTarget, 'approve')).rejects.toMatchObject({
    code: 'internal_error',
  });
  expect(logError).toHaveBeenCalledWith(error);
});

it('rejects with extension_missing when nothing listens', async () => {
  await expect(callExtension(new EventTarget(), 'approve')).rejects.toMatchObject({
    code: 'extension_missing',
  });
});
