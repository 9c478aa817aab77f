import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { queryClient } from './queryClient';
import type { Attendee, Schemas } from './types';

export type BadgeBatch = Schemas['BadgeBatch'];
export type BadgeSize = BadgeBatch['size'];

/** Signed links last 30 minutes. */
const LINK_REFRESH_INTERVAL_MS = 10 * 60_000;
const PROGRESS_POLL_INTERVAL_MS = 1_000;

export function useBadgeLinks(
  attendee: Attendee,
  size: BadgeSize,
): UseQueryResult<Schemas['BadgeLinks']> {
  const request = { path: { eventId: attendee.eventId, attendeeId: attendee.id }, query: { size } };
  return useQuery({
    queryKey: ['badgeLinks', attendee.id, attendee.passCode, size],
    queryFn: () => callApi('get', '/events/{eventId}/attendees/{attendeeId}/badge', request),
    staleTime: LINK_REFRESH_INTERVAL_MS,
    refetchInterval: LINK_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

export function useBadgeOverview(eventId: string): UseQueryResult<Schemas['BadgeOverview']> {
  return useQuery({
    queryKey: ['badgeOverview', eventId],
    queryFn: () => callApi('get', '/events/{eventId}/badges', { path: { eventId } }),
    refetchInterval: ({ state }) =>
      state.data?.batch?.status === 'rendering'
        ? PROGRESS_POLL_INTERVAL_MS
        : LINK_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

export async function requestBadgeBatch(eventId: string, size: BadgeSize): Promise<void> {
  const request = { path: { eventId }, body: { size } };
  const overview = await callApi('post', '/events/{eventId}/badges', request);
  queryClient.setQueryData(['badgeOverview', eventId], overview);
}
