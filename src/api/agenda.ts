import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FILE_TRANSFER_TIMEOUT_MS } from '../constants/timing';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Agenda = Schemas['Agenda'];
export type Session = Schemas['Session'];
export type Speaker = Schemas['Speaker'];
export type Announcement = Schemas['Announcement'];

function getAgendaKey(eventId: string): string[] {
  return ['agenda', eventId];
}

export function useAgenda(eventId: string): UseQueryResult<Agenda> {
  return useQuery({
    queryKey: getAgendaKey(eventId),
    queryFn: () => callApi('get', '/events/{eventId}/agenda', { path: { eventId } }),
    meta: PERSISTED,
  });
}

export function refreshAgenda(eventId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAgendaKey(eventId) });
}

/** Creates a session when `sessionId` is undefined. */
export async function saveSession(
  eventId: string,
  sessionId: string | undefined,
  body: Schemas['SessionInputRequest'],
): Promise<void> {
  await (sessionId
    ? callApi('patch', '/events/{eventId}/sessions/{sessionId}', {
        path: { eventId, sessionId },
        body,
      })
    : callApi('post', '/events/{eventId}/sessions', { path: { eventId }, body }));
  await refreshAgenda(eventId);
}

export async function deleteSession(eventId: string, sessionId: string): Promise<void> {
  await callApi('delete', '/events/{eventId}/sessions/{sessionId}', {
    path: { eventId, sessionId },
  });
  await refreshAgenda(eventId);
}

/** Creates a speaker when `speakerId` is undefined. */
export async function saveSpeaker(
  eventId: string,
  speakerId: string | undefined,
  body: Schemas['SpeakerInputRequest'],
): Promise<Speaker> {
  const request = { body, timeoutMs: body.photoBase64 ? FILE_TRANSFER_TIMEOUT_MS : undefined };
  const speaker = await (speakerId
    ? callApi('patch', '/events/{eventId}/speakers/{speakerId}', {
        path: { eventId, speakerId },
        ...request,
      })
    : callApi('post', '/events/{eventId}/speakers', { path: { eventId }, ...request }));
  await refreshAgenda(eventId);
  return speaker;
}

export async function deleteSpeaker(eventId: string, speakerId: string): Promise<void> {
  await callApi('delete', '/events/{eventId}/speakers/{speakerId}', {
    path: { eventId, speakerId },
  });
  await refreshAgenda(eventId);
}

export async function postAnnouncement(
  eventId: string,
  body: Schemas['AnnouncementInputRequest'],
): Promise<void> {
  await callApi('post', '/events/{eventId}/announcements', { path: { eventId }, body });
  await refreshAgenda(eventId);
}

export async function deleteAnnouncement(eventId: string, announcementId: string): Promise<void> {
  await callApi('delete', '/events/{eventId}/announcements/{announcementId}', {
    path: { eventId, announcementId },
  });
  await refreshAgenda(eventId);
}
