import { refreshAgenda, useAgenda } from '../../api/agenda';
import { useEvent, useSocketEvent } from '../../navigation/EventContext';

/** Keeps the stored agenda current on every screen of an event, so that it is there offline. */
export function AgendaUpdater(): null {
  const { id: eventId } = useEvent();
  const handleChange = () => refreshAgenda(eventId);
  useAgenda(eventId);
  useSocketEvent('connect', handleChange);
  useSocketEvent('agenda:update', handleChange);
  useSocketEvent('announcement', handleChange);
  return null;
}
