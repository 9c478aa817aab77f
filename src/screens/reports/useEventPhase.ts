import { getEventStatus } from '../../domain/events';
import { useNow } from '../../hooks/useNow';
import { useEvent } from '../../navigation/EventContext';

export type EventPhase = 'upcoming' | 'live' | 'ended';

/** An absent attendee is a no-show from the event's end, although check-in stays open after it. */
export function useEventPhase(): EventPhase {
  const event = useEvent();
  const now = useNow();
  const status = getEventStatus(event, now);
  if (status === 'draft' || status === 'published') {
    return 'upcoming';
  }
  return status === 'live' && now < Date.parse(event.endsAt) ? 'live' : 'ended';
}
