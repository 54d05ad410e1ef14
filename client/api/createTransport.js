import { AppError } from '@hopword/core';
import axios from 'axios';

const REQUEST_TIMEOUT_MS = 10_000;
const UNREACHABLE_CODES = [
  'network_error',
  'server_unavailable',
  'database_unavailable',
  'unexpected_response',
];

function convertHttpError(error, requestLine) {
  if (axios.isCancel(error)) return new AppError('timeout', `${requestLine} timed out`);
  if (!error.response) return new AppError('network_error', `${requestLine}: ${error.message}`);

  const { status, data } = error.response;
  if (data?.error?.code) {
    return new AppError(data.error.code, data.error.message, data.error.details);
  }

  // Without our error body, the response came from a proxy or from some other server.
  const message = `${requestLine} returned status ${status} without an error body`;
  if (status === 413) return new AppError('payload_too_large', message);
  return new AppError(status >= 500 ? 'server_unavailable' : 'unexpected_response', message);
}

/**
 * Returns `sendRequest(config)`, which resolves to the response body or throws an AppError, and
 * reports to `onReachabilityChange` whether the server answered.
 */
export function createTransport({ serverUrl, httpAdapter, getAccessToken, onReachabilityChange }) {
  const http = axios.create({ baseURL: serverUrl, adapter: httpAdapter });
  http.interceptors.request.use((config) => {
    const accessToken = getAccessToken();
    if (accessToken) config.headers.Authorization = `Bearer ${accessToken}`;
    return config;
  });

  async function fetchBody({ timeoutMs = REQUEST_TIMEOUT_MS, ...config }) {
    const requestLine = `${config.method} ${config.url}`;
    // Android reports axios's own timeout as a network error.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const { status, data } = await http.request({ ...config, signal: controller.signal });
      if (status === 200 && typeof data !== 'object') {
        throw new AppError(
          'unexpected_response',
          `${requestLine} returned a body that is not JSON`,
        );
      }
      return data;
    } catch (error) {
      throw axios.isAxiosError(error) ? convertHttpError(error, requestLine) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  return async function sendRequest(config) {
    try {
      const body = await fetchBody(config);
      onReachabilityChange?.(true);
      return body;
    } catch (error) {
      // A slow write must not switch to offline mode, which would disable its Retry.
      if (error.code !== 'timeout') onReachabilityChange?.(!UNREACHABLE_CODES.includes(error.code));
      else if (config.method === 'GET') onReachabilityChange?.(false);
      throw error;
    }
  };
}
