import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SYNC_INTERVAL_MS } from '../constants/timing';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Member = Schemas['Member'];

function getMembersKey(eventId: string): string[] {
  return ['members', eventId];
}

/** Only the owner may call it. */
export function useMembers(eventId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: getMembersKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/members', { path: { eventId } }),
    refetchInterval: SYNC_INTERVAL_MS,
    meta: PERSISTED,
  });
}

export function refreshMembers(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getMembersKey(eventId) });
}

export async function inviteMember(
  eventId: string,
  body: Schemas['MemberInvitationRequest'],
): Promise<void> {
  await callApi('post', '/events/{eventId}/members', { path: { eventId }, body });
  await refreshMembers(eventId);
}

export async function changeMemberRole(
  eventId: string,
  membershipId: string,
  body: Schemas['MemberRoleRequest'],
): Promise<void> {
  const path = { eventId, membershipId };
  await callApi('put', '/events/{eventId}/members/{membershipId}', { path, body });
  await refreshMembers(eventId);
}

export async function removeMember(eventId: string, membershipId: string): Promise<void> {
  const path = { eventId, membershipId };
  await callApi('delete', '/events/{eventId}/members/{membershipId}', { path });
  await refreshMembers(eventId);
}
