import type { AttendanceMode, Event, EventStatus, Role, TicketType } from '../api/types';

const MINUTE_MS = 60_000;
const CLOSING_DELAY_MS = 6 * 60 * MINUTE_MS;

export const OWNER_ROLES: readonly Role[] = ['owner'];
export const TEAM_ROLES: readonly Role[] = ['owner', 'staff'];
export const ALL_ROLES: readonly Role[] = ['owner', 'staff', 'sponsor_rep'];

export function getOpeningTime(event: Event): number {
  return Date.parse(event.startsAt) - event.checkInOpensMin * MINUTE_MS;
}

/** Computes `live` and `closed` from the time, so that they are right on an offline phone. */
export function getEventStatus(event: Event, now: number): EventStatus {
  if (event.status === 'draft' || event.status === 'archived') {
    return event.status;
  }
  if (now < getOpeningTime(event)) {
    return 'published';
  }
  return now < Date.parse(event.endsAt) + CLOSING_DELAY_MS ? 'live' : 'closed';
}

export function isPastEvent(event: Event, now: number): boolean {
  const status = getEventStatus(event, now);
  return status === 'closed' || status === 'archived';
}

export function offersMode(event: Pick<Event, 'format'>, mode: AttendanceMode): boolean {
  return event.format === 'hybrid' || event.format === mode;
}

export function findTicketType(event: Event, ticketTypeId: string): TicketType | undefined {
  return event.ticketTypes.find(ticketType => ticketType.id === ticketTypeId);
}
