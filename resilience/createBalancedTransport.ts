import axios, { type AxiosRequestConfig } from 'axios';
import { convertToApiError } from '../src/api/ApiError';
import type { SyncTransport } from '../src/api/syncTransport';
import { REQUEST_TIMEOUT_MS } from '../src/constants/timing';

/** Sends each request to a random instance, as a load balancer with no health check would. */
export function createBalancedTransport(
  urls: string[],
  token: string,
  deviceId: string,
): SyncTransport {
  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const baseURL = urls[Math.floor(Math.random() * urls.length)];
    const response = await axios
      .request({ baseURL, headers: { Authorization: `Bearer ${token}` }, ...config })
      .catch(error => Promise.reject(convertToApiError(error)));
    return response.data;
  }

  return {
    sendOperations: (operations, timeout = REQUEST_TIMEOUT_MS) =>
      sendRequest({ method: 'post', url: '/sync', data: { deviceId, operations }, timeout }),
    fetchFeedPage: (eventId, cursor) =>
      sendRequest({
        url: `/events/${eventId}/attendees`,
        params: { cursor },
        timeout: REQUEST_TIMEOUT_MS,
      }),
  };
}
