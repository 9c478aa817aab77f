import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Event, Schemas } from './types';

/** One query holds all of the user's events, so that every screen shows the same values. */
const EVENTS_KEY = ['events'];

export function useEvents(): UseQueryResult<Event[]> {
  return useQuery({
    queryKey: EVENTS_KEY,
    queryFn: () => callApi('get', '/events', {}),
    meta: PERSISTED,
  });
}

export function storeEvent(event: Event): void {
  queryClient.setQueryData<Event[]>(EVENTS_KEY, (events = []) =>
    events.some(item => item.id === event.id)
      ? events.map(item => (item.id === event.id ? event : item))
      : [...events, event],
  );
}

export function removeStoredEvent(eventId: string): void {
  queryClient.setQueryData<Event[]>(EVENTS_KEY, events =>
    events?.filter(event => event.id !== eventId),
  );
}

export async function refreshEvent(eventId: string): Promise<void> {
  storeEvent(await callApi('get', '/events/{eventId}', { path: { eventId } }));
}

export async function createEvent(body: Schemas['EventInputRequest']): Promise<Event> {
  const event = await callApi('post', '/events', { body });
  storeEvent(event);
  return event;
}
