import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';
import type { Event, Schemas } from './types';

/** The key holds `signageEnabled`, because the response depends on it. */
function getSignageKey(event: Event): unknown[] {
  return ['signage', event.id, event.signageEnabled];
}

export function useSignage(event: Event): UseQueryResult<Schemas['Signage']> {
  return useQuery({
    queryKey: getSignageKey(event),
    queryFn: () => callApi('get', '/events/{eventId}/signage', { path: { eventId: event.id } }),
  });
}

export async function revokeSignageLink(event: Event): Promise<void> {
  const path = { eventId: event.id };
  const signage = await callApi('post', '/events/{eventId}/signage/revoke', { path });
  queryClient.setQueryData(getSignageKey(event), signage);
}
