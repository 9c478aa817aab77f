import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { SYNC_INTERVAL_MS } from '../constants/timing';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Lead = Schemas['Lead'];
export type LeadNotes = Schemas['LeadNotesRequest'];

/** A rep at a booth does not wait longer than this before the change is queued. */
const DIRECT_SAVE_TIMEOUT_MS = 2_500;

function getLeadsKey(eventId: string): string[] {
  return ['leads', eventId];
}

export function useLeads(eventId: string): UseQueryResult<Schemas['LeadList']> {
  return useQuery({
    queryKey: getLeadsKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/leads', { path: { eventId } }),
    refetchInterval: SYNC_INTERVAL_MS,
    meta: PERSISTED,
  });
}

export async function captureLead(
  eventId: string,
  body: Schemas['LeadCaptureRequest'],
): Promise<Lead> {
  const request = { path: { eventId }, body, timeoutMs: DIRECT_SAVE_TIMEOUT_MS };
  return storeLead(eventId, await callApi('post', '/events/{eventId}/leads', request));
}

export async function updateLead(eventId: string, leadId: string, body: LeadNotes): Promise<Lead> {
  const request = { path: { eventId, leadId }, body, timeoutMs: DIRECT_SAVE_TIMEOUT_MS };
  return storeLead(eventId, await callApi('put', '/events/{eventId}/leads/{leadId}', request));
}

export function exportLeads(eventId: string): Promise<Schemas['File']> {
  return callApi('get', '/events/{eventId}/leads/export', { path: { eventId } });
}

function storeLead(eventId: string, lead: Lead): Lead {
  queryClient.setQueryData<Schemas['LeadList']>(
    getLeadsKey(eventId),
    list => list && { ...list, leads: [lead, ...list.leads.filter(({ id }) => id !== lead.id)] },
  );
  return lead;
}
