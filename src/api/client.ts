import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from '../constants/timing';
import { ApiError, convertToApiError } from './ApiError';
import type { HttpMethod, PathWith, RequestOf, ResponseOf } from './routeTypes';

export const httpClient = axios.create({ transitional: { clarifyTimeoutError: true } });

interface RequestOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface UntypedRequest extends RequestOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** Calls a route of the OpenAPI file. Rejects with an ApiError. */
export async function callApi<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  pathTemplate: Path,
  request: RequestOf<Method, Path> & RequestOptions,
): Promise<ResponseOf<Method, Path>> {
  const { path, query, body, signal, timeoutMs = REQUEST_TIMEOUT_MS } = request as UntypedRequest;
  const url = pathTemplate.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(path?.[name] ?? ''));
  const response = await httpClient
    .request({ method, url, params: query, data: body, timeout: timeoutMs, signal })
    .catch(error => Promise.reject(convertToApiError(error)));
  if (typeof response.data === 'string' && response.status !== 204) {
    // A captive portal answers every request with its own page.
    const message = `The response to ${pathTemplate} is not JSON.`;
    throw new ApiError({ code: 'network_error', message, details: {} }, null);
  }
  return response.data;
}

export function getServerUrl(): string {
  return httpClient.defaults.baseURL ?? '';
}
