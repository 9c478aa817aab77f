import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FILE_TRANSFER_TIMEOUT_MS } from '../constants/timing';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Event, Schemas } from './types';

export type EventChanges = Schemas['PatchedEventChangesRequest'];

/** One query holds all of the user's events, so that every screen shows the same values. */
const EVENTS_KEY = ['events'];

export function useEvents(): UseQueryResult<Event[]> {
  return useQuery({
    queryKey: EVENTS_KEY,
    queryFn: async () => {
      const events = await callApi('get', '/events', {});
      removeRevokedQueries(events);
      return events;
    },
    meta: PERSISTED,
  });
}

export function storeEvent(event: Event): Event {
  const events = getStoredEvents();
  storeEvents(
    events.some(item => item.id === event.id)
      ? events.map(item => (item.id === event.id ? event : item))
      : [...events, event],
  );
  return event;
}

export function removeStoredEvent(eventId: string): void {
  storeEvents(getStoredEvents().filter(event => event.id !== eventId));
}

export async function refreshEvent(eventId: string): Promise<Event> {
  return storeEvent(await callApi('get', '/events/{eventId}', { path: { eventId } }));
}

export async function createEvent(body: Schemas['EventInputRequest']): Promise<Event> {
  return storeEvent(await callApi('post', '/events', { body }));
}

export async function updateEvent(eventId: string, body: EventChanges): Promise<Event> {
  return storeEvent(await callApi('patch', '/events/{eventId}', { path: { eventId }, body }));
}

export async function publishEvent(eventId: string): Promise<Event> {
  return storeEvent(await callApi('post', '/events/{eventId}/publish', { path: { eventId } }));
}

export async function archiveEvent(eventId: string): Promise<Event> {
  return storeEvent(await callApi('post', '/events/{eventId}/archive', { path: { eventId } }));
}

export async function restoreEvent(eventId: string): Promise<Event> {
  return storeEvent(await callApi('delete', '/events/{eventId}/archive', { path: { eventId } }));
}

export async function eraseEvent(eventId: string): Promise<Event> {
  const request = { path: { eventId }, timeoutMs: FILE_TRANSFER_TIMEOUT_MS };
  return storeEvent(await callApi('post', '/events/{eventId}/erase', request));
}

/** Resolves to null, or to the event when the server archived it instead. */
export async function deleteEvent(eventId: string): Promise<Event | null> {
  const { isDeleted } = await callApi('delete', '/events/{eventId}', { path: { eventId } });
  if (!isDeleted) {
    return refreshEvent(eventId);
  }
  removeStoredEvent(eventId);
  return null;
}

export function fetchRegistrationQrFile(eventId: string): Promise<Schemas['File']> {
  return callApi('get', '/events/{eventId}/registration-qr-code', { path: { eventId } });
}

function getStoredEvents(): Event[] {
  return queryClient.getQueryData<Event[]>(EVENTS_KEY) ?? [];
}

function storeEvents(events: Event[]): void {
  removeRevokedQueries(events);
  queryClient.setQueryData(EVENTS_KEY, events);
}

/** Deletes the queries of each stored event that is gone, erased or under another role. */
function removeRevokedQueries(nextEvents: readonly Event[]): void {
  for (const { id, role, sponsorId, erasedAt } of getStoredEvents()) {
    const next = nextEvents.find(event => event.id === id);
    if (next?.role !== role || next.sponsorId !== sponsorId || next.erasedAt !== erasedAt) {
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
    }
  }
}
