// The JavaScript side of mobile/targets/safari/SafariWebExtensionHandler.swift.
import axios, { AxiosError } from 'axios';

// Safari ignores this argument, and always calls the handler of the containing app.
const APPLICATION_ID = 'application.id';

/**
 * Resolves to `{ error }` when signed out. Otherwise it has the token's `serverUrl`, `userId` and
 * `workspaceId`, the `digest` of links.json, and its `text` unless the digest is `knownDigest`.
 */
export function readLinksFile(browser, knownDigest = '') {
  return browser.runtime.sendNativeMessage(APPLICATION_ID, { type: 'readLinks', knownDigest });
}

/** An axios adapter. The handler adds the server's address and the token, and the timeout. */
export function createNativeAdapter(browser) {
  return async (config) => {
    const { status, body, error } = await browser.runtime
      .sendNativeMessage(APPLICATION_ID, {
        type: 'sendRequest',
        method: config.method.toUpperCase(),
        path: axios.getUri({ url: config.url, params: config.params }),
        ...(config.data && { body: config.data }),
      })
      .catch((nativeError) => ({ error: nativeError.message }));
    if (!status) throw new AxiosError(error, AxiosError.ERR_NETWORK, config);

    const response = { status, data: body, headers: {}, config };
    if (config.validateStatus(status)) return response;
    const message = `The request failed with status ${status}`;
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}
