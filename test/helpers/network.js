export const LOOPBACK_HOST = '127.0.0.1';

/**
 * Sends a request without following redirects, and returns `{ status, headers, body }`. `as` is
 * anything with an `accessToken` or a `cookie`. A Buffer `body` is sent as is, any other as JSON.
 */
export async function sendRequest(serverUrl, method, path, { as, body, headers } = {}) {
  const isBinary = body instanceof Uint8Array;
  const response = await fetch(serverUrl + path, {
    method,
    redirect: 'manual',
    headers: {
      ...(as?.accessToken && { Authorization: `Bearer ${as.accessToken}` }),
      ...(as?.cookie && { Cookie: as.cookie, Origin: serverUrl }),
      ...(body !== undefined && {
        'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
      }),
      ...headers,
    },
    body: isBinary ? body : JSON.stringify(body),
  });
  const text = await response.text();
  const isJson = text !== '' && /\bjson\b/.test(response.headers.get('Content-Type'));
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}
