import type { Attendee, Event, TicketType } from '../api/types';
import { holdsSeat } from './attendees';

/** The number of seat holders by ticket type id. */
export type SeatCounts = ReadonlyMap<string, number>;

export function countSeats(attendees: readonly Attendee[]): SeatCounts {
  const counts = new Map<string, number>();
  for (const attendee of attendees) {
    if (holdsSeat(attendee)) {
      counts.set(attendee.ticketTypeId, (counts.get(attendee.ticketTypeId) ?? 0) + 1);
    }
  }
  return counts;
}

/** At a hybrid event, `capacity` limits the venue, and virtual tickets have only their quota. */
export function usesCapacity(event: Event, ticketType: TicketType): boolean {
  return !(event.format === 'hybrid' && ticketType.attendanceMode === 'virtual');
}

/** Returns Infinity without a capacity, and a negative number after an overflow. */
export function getCapacityLeft(event: Event, seatCounts: SeatCounts): number {
  return event.ticketTypes
    .filter(ticketType => usesCapacity(event, ticketType))
    .reduce((left, { id }) => left - (seatCounts.get(id) ?? 0), event.capacity ?? Infinity);
}

/** Returns the seats left under both the quota and the capacity, or Infinity if unlimited. */
export function getSeatsLeft(event: Event, ticketType: TicketType, seatCounts: SeatCounts): number {
  const quotaLeft = (ticketType.quota ?? Infinity) - (seatCounts.get(ticketType.id) ?? 0);
  const capacityLeft = usesCapacity(event, ticketType)
    ? getCapacityLeft(event, seatCounts)
    : Infinity;
  return Math.max(Math.min(quotaLeft, capacityLeft), 0);
}

export function hasSeat(
  event: Event,
  ticketType: TicketType,
  attendees: readonly Attendee[],
): boolean {
  return getSeatsLeft(event, ticketType, countSeats(attendees)) > 0;
}
