// How the dashboard's approval page and the extension's content script call each other. They share
// only the DOM, so calls are events. Firefox hides an event's detail unless it is a string.
import { AppError } from '@hopword/core';

export const EXTENSION_APPROVAL_PATH = '/app/connect-extension';

const REQUEST_EVENT = 'hopword-extension-request';
const getReplyEventName = (requestId) => `hopword-extension-reply-${requestId}`;

let lastRequestId = 0;

/** Runs `handler`, and resolves to its result or its error in a form that survives JSON. */
export async function createReply(handler) {
  try {
    return { result: await handler() };
  } catch (error) {
    if (error instanceof AppError) {
      return { error: { code: error.code, message: error.message, details: error.details } };
    }
    // The caller is in another context, and would otherwise wait for a reply forever.
    console.error(error);
    return { error: { code: 'internal_error', message: error.message } };
  }
}

/** Returns the result in a value from `createReply`, or throws its error as an AppError. */
export function readReply({ result, error }) {
  if (error) throw new AppError(error.code, error.message, error.details);
  return result;
}

/** Rejects with the code `extension_missing` when no content script listens on `eventTarget`. */
export function callExtension(eventTarget, type, payload) {
  lastRequestId += 1;
  const replyEventName = getReplyEventName(lastRequestId);
  const detail = JSON.stringify({ requestId: lastRequestId, type, payload });

  return new Promise((resolve, reject) => {
    const handleReply = (event) => resolve(JSON.parse(event.detail));
    eventTarget.addEventListener(replyEventName, handleReply, { once: true });
    const request = new CustomEvent(REQUEST_EVENT, { detail, cancelable: true });
    eventTarget.dispatchEvent(request);
    if (request.defaultPrevented) return;
    eventTarget.removeEventListener(replyEventName, handleReply);
    reject(new AppError('extension_missing', `No extension accepted the request "${type}"`));
  }).then(readReply);
}

/** Answers each `callExtension(eventTarget, type, payload)` with `handlers[type](payload)`. */
export function serveExtensionCalls(eventTarget, handlers) {
  eventTarget.addEventListener(REQUEST_EVENT, async (event) => {
    event.preventDefault();
    const { requestId, type, payload } = JSON.parse(event.detail);
    const detail = JSON.stringify(await createReply(() => handlers[type](payload)));
    eventTarget.dispatchEvent(new CustomEvent(getReplyEventName(requestId), { detail }));
  });
}
