import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type EventContent = Schemas['EventContent'];
export type ContentItem = Schemas['ContentItem'];
export type Certificate = Schemas['Certificate'];

const ITEM_PATH = '/events/{eventId}/content/{itemId}';
const UPLOAD_TIMEOUT_MS = 180_000;

export function useContent(eventId: string): UseQueryResult<EventContent> {
  return useQuery({
    queryKey: ['content', eventId],
    queryFn: () => callApi('get', '/events/{eventId}/content', { path: { eventId } }),
    meta: PERSISTED,
  });
}

/** Returns an expiring link to a sample PDF. A change of `settings` fetches a new one. */
export function useCertificateSample(
  eventId: string,
  settings: Certificate,
): UseQueryResult<Schemas['CertificateSample']> {
  return useQuery({
    queryKey: ['certificateSample', eventId, settings],
    queryFn: () => callApi('get', '/events/{eventId}/certificate/sample', { path: { eventId } }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function storeContent(eventId: string, content: EventContent): void {
  queryClient.setQueryData(['content', eventId], content);
}

export async function createContentItem(
  eventId: string,
  body: Schemas['NewContentItemRequest'],
): Promise<void> {
  const timeoutMs = body.contentBase64 ? UPLOAD_TIMEOUT_MS : undefined;
  const request = { path: { eventId }, body, timeoutMs };
  storeContent(eventId, await callApi('post', '/events/{eventId}/content', request));
}

export async function updateContentItem(
  eventId: string,
  itemId: string,
  body: Schemas['PatchedContentItemChangesRequest'],
): Promise<void> {
  storeContent(eventId, await callApi('patch', ITEM_PATH, { path: { eventId, itemId }, body }));
}

export async function deleteContentItem(eventId: string, itemId: string): Promise<void> {
  storeContent(eventId, await callApi('delete', ITEM_PATH, { path: { eventId, itemId } }));
}

export async function updateCertificateSettings(
  eventId: string,
  body: Schemas['PatchedCertificateSettingsRequest'],
): Promise<void> {
  const request = { path: { eventId }, body };
  storeContent(eventId, await callApi('patch', '/events/{eventId}/certificate', request));
}
