import { AppError } from '@hopword/core';

// Below the clients' request timeout, so that they learn of a slow mail server.
const DELIVERY_TIMEOUT_MS = 7_000;

/** Resolves to whether the mail server accepted `message`. */
export async function attemptDelivery({ mailer, logger }, message) {
  try {
    await mailer.sendMail(message);
    return true;
  } catch (error) {
    logger.error({ error }, 'Mail delivery failed');
    return false;
  }
}

/** Resolves as `delivery` does, or to undefined after a timeout, while the delivery continues. */
export function waitForDelivery(delivery, timeoutMs = DELIVERY_TIMEOUT_MS) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([delivery, timeout]).finally(() => clearTimeout(timer));
}

/** Throws `mail_unavailable` unless `delivery` resolves to a truthy value in time. */
export async function requireDelivery(delivery) {
  if (!(await waitForDelivery(delivery))) {
    throw new AppError('mail_unavailable', 'The mail server did not accept the message');
  }
}

export function sendEmail(context, message) {
  return requireDelivery(attemptDelivery(context, message));
}
