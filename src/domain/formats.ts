import type { AttendanceMode, Event, TicketType } from '../api/types';
import { offersMode } from './events';

const ATTENDANCE_MODES: AttendanceMode[] = ['in_person', 'virtual'];

export function listModes(event: Pick<Event, 'format'>): AttendanceMode[] {
  return ATTENDANCE_MODES.filter(mode => offersMode(event, mode));
}

export interface PublishableEvent extends Pick<Event, 'format' | 'venueName' | 'virtualUrl'> {
  ticketTypes: Pick<TicketType, 'attendanceMode'>[];
}

export interface PublishRequirement {
  code: 'venue_name' | 'virtual_url' | 'in_person_ticket' | 'virtual_ticket';
  isMet: boolean;
}

/** Returns what the event's format requires for publishing. The server checks the same list. */
export function listPublishRequirements(event: PublishableEvent): PublishRequirement[] {
  return listModes(event).flatMap(mode => [
    mode === 'in_person'
      ? { code: 'venue_name', isMet: Boolean(event.venueName?.trim()) }
      : { code: 'virtual_url', isMet: Boolean(event.virtualUrl?.trim()) },
    {
      code: `${mode}_ticket`,
      isMet: event.ticketTypes.some(({ attendanceMode }) => attendanceMode === mode),
    },
  ]);
}

export function canPublish(event: PublishableEvent): boolean {
  return listPublishRequirements(event).every(({ isMet }) => isMet);
}
