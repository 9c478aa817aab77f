import type { InitialState } from '@react-navigation/native';
import type { Event } from '../api/types';
import { getEventStatus } from '../domain/events';
import { usePreferencesStore } from '../stores/preferences';
import type { RootStackParams } from './types';

/** Stores which event's scanner is in the navigation stack, if any. */
export function storeOpenScanner(state: InitialState | undefined): void {
  const eventRoute = state?.routes.find(({ name }) => name === 'Event');
  const isOpen = eventRoute?.state?.routes.some(({ name }) => name === 'Scanner');
  const params = eventRoute?.params as RootStackParams['Event'] | undefined;
  const scannerEventId = isOpen && params ? params.eventId : null;
  if (scannerEventId !== usePreferencesStore.getState().scannerEventId) {
    usePreferencesStore.setState({ scannerEventId });
  }
}

/** Returns the navigation state of the scanner that the app stopped in, while its event is live. */
export function buildRestoredState(events: readonly Event[] = []): InitialState | undefined {
  const event = events.find(({ id }) => id === usePreferencesStore.getState().scannerEventId);
  if (!event || event.role === 'sponsor_rep' || getEventStatus(event, Date.now()) !== 'live') {
    return undefined;
  }
  const eventState = { routes: [{ name: 'EventHub' }, { name: 'Scanner' }] };
  return {
    routes: [
      { name: 'Events' },
      { name: 'Event', params: { eventId: event.id }, state: eventState },
    ],
  };
}
