import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** Unlike fetch, this sends `path` unnormalized, and any header, such as Host or Sec-Fetch-Mode. */
export async function sendRawRequest(server, path, { method = 'GET', as, headers } = {}) {
  const request = http.request(server.url, {
    method,
    path,
    headers: {
      ...(as?.accessToken && { Authorization: `Bearer ${as.accessToken}` }),
      ...(as?.cookie && { Cookie: as.cookie }),
      ...headers,
    },
  });
  const [response] = await once(request.end(), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
