import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

export type CrmStatus = Schemas['CrmStatus'];
export type CrmDelivery = Schemas['CrmDelivery'];

/** Deliveries are made by a worker, which emits no socket event. */
const POLL_INTERVAL_MS = 3_000;

function getCrmKey(eventId: string): string[] {
  return ['crm', eventId];
}

export function useCrmStatus(eventId: string): UseQueryResult<CrmStatus> {
  return useQuery({
    queryKey: getCrmKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/crm', { path: { eventId } }),
    refetchInterval: ({ state }) => (state.data?.isConfigured ? POLL_INTERVAL_MS : false),
  });
}

export async function retryCrmDeliveries(eventId: string): Promise<void> {
  const status = await callApi('post', '/events/{eventId}/crm/retry', { path: { eventId } });
  queryClient.setQueryData(getCrmKey(eventId), status);
}
