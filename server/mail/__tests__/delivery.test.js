import { afterEach, expect, it, vi } from 'vitest';
import { sendEmail } from '../delivery.js';

const CLIENT_TIMEOUT_MS = 10_000;

afterEach(() => vi.useRealTimers());

it("reports a mail server that never answers before the clients' timeout", async () => {
  vi.useFakeTimers();
  const mailer = { sendMail: () => new Promise(() => {}) };
  const onError = vi.fn();

  sendEmail({ mailer }, {}).catch(onError);
  await vi.advanceTimersByTimeAsync(CLIENT_TIMEOUT_MS - 1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'mail_unavailable' }));
});
