import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SYNC_INTERVAL_MS } from '../constants/timing';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Sponsor = Schemas['Sponsor'];
export type SponsorFields = Schemas['SponsorInputRequest'];

const DELIVERY_POLL_INTERVAL_MS = 2_000;

function getSponsorsKey(eventId: string): string[] {
  return ['sponsors', eventId];
}

export function useSponsors(eventId: string): UseQueryResult<Sponsor[]> {
  return useQuery({
    queryKey: getSponsorsKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/sponsors', { path: { eventId } }),
    refetchInterval: ({ state }) =>
      state.data?.some(({ deliveryStatus }) => deliveryStatus === 'sending')
        ? DELIVERY_POLL_INTERVAL_MS
        : SYNC_INTERVAL_MS,
    // Reps add leads all the time, so each screen starts with a refetch.
    staleTime: 0,
    meta: PERSISTED,
  });
}

export async function createSponsor(eventId: string, body: SponsorFields): Promise<Sponsor> {
  const sponsor = await callApi('post', '/events/{eventId}/sponsors', { path: { eventId }, body });
  await refetchSponsors(eventId);
  return sponsor;
}

export async function updateSponsor(
  eventId: string,
  sponsorId: string,
  body: SponsorFields,
): Promise<void> {
  const path = { eventId, sponsorId };
  await callApi('put', '/events/{eventId}/sponsors/{sponsorId}', { path, body });
  await refetchSponsors(eventId);
}

export async function deleteSponsor(eventId: string, sponsorId: string): Promise<void> {
  const path = { eventId, sponsorId };
  await callApi('delete', '/events/{eventId}/sponsors/{sponsorId}', { path });
  await refetchSponsors(eventId);
}

export async function deliverLeads(eventId: string, sponsorId: string): Promise<void> {
  const path = { eventId, sponsorId };
  await callApi('post', '/events/{eventId}/sponsors/{sponsorId}/deliver', { path });
  await refetchSponsors(eventId);
}

function refetchSponsors(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getSponsorsKey(eventId) });
}
