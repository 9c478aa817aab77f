import type { Attendee, Event } from '../api/types';
import { holdsSeat, isCheckedIn } from './attendees';

export interface AttendanceCounts {
  /** Seat holders. Every other count is a subset of them. */
  registered: number;
  /** People who were admitted or joined online, each counted once. */
  attended: number;
  inPersonTickets: number;
  virtualTickets: number;
  atVenue: number;
  /** People who joined online and were not admitted at the venue. */
  online: number;
}

export function countAttendance(event: Event, attendees: readonly Attendee[]): AttendanceCounts {
  const virtualTypeIds = new Set(
    event.ticketTypes.filter(type => type.attendanceMode === 'virtual').map(type => type.id),
  );
  const counts = { inPersonTickets: 0, virtualTickets: 0, atVenue: 0, online: 0 };
  for (const attendee of attendees) {
    if (!holdsSeat(attendee)) {
      continue;
    }
    counts[virtualTypeIds.has(attendee.ticketTypeId) ? 'virtualTickets' : 'inPersonTickets'] += 1;
    if (isCheckedIn(attendee)) {
      counts.atVenue += 1;
    } else if (attendee.joinedOnlineAt !== null) {
      counts.online += 1;
    }
  }
  return {
    ...counts,
    registered: counts.inPersonTickets + counts.virtualTickets,
    attended: counts.atVenue + counts.online,
  };
}
