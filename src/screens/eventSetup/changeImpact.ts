import type { EventChanges } from '../../api/events';
import type { Attendee, Event, TicketType } from '../../api/types';
import { holdsSeat } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { countSeats, getCapacityLeft } from '../../domain/seats';

const NOTICE_FIELDS = ['startsAt', 'endsAt', 'venueName', 'venueAddress', 'format'] as const;

/** The attendees of a ticket type that the changes remove or give another mode. */
export interface DisplacedGroup {
  ticketType: TicketType;
  attendees: Attendee[];
  suggestedTypeId: string;
}

export interface ChangeImpact {
  changes: EventChanges;
  attendees: readonly Attendee[];
  /** The event as it will be after the changes, except for its prices. */
  changedEvent: Event;
  displacedGroups: DisplacedGroup[];
  /** Whether registered attendees have been told a time, venue or format that now changes. */
  canNotify: boolean;
}

/** The id of the ticket type that attendees move to, by the id of the one that they hold. */
export type TicketMoves = Record<string, string>;

export function getChangeImpact(
  event: Event,
  attendees: readonly Attendee[],
  changes: EventChanges,
): ChangeImpact {
  const changedEvent = { ...event, ...changes } as Event;
  const displacedGroups = event.ticketTypes
    .filter(type => findTicketType(changedEvent, type.id)?.attendanceMode !== type.attendanceMode)
    .map(ticketType => ({
      ticketType,
      attendees: attendees.filter(
        ({ ticketTypeId, deletedAt }) => ticketTypeId === ticketType.id && deletedAt === null,
      ),
      suggestedTypeId: suggestTicketType(changedEvent, ticketType).id,
    }))
    .filter(group => group.attendees.length > 0);
  const canNotify =
    event.status !== 'draft' &&
    NOTICE_FIELDS.some(name => name in changes) &&
    attendees.some(holdsSeat);
  return { changes, attendees, changedEvent, displacedGroups, canNotify };
}

/** Returns the number of seats beyond the event's capacity after the moves. */
export function countOverflow(impact: ChangeImpact, moves: TicketMoves): number {
  const seatCounts = new Map<string, number>();
  for (const [ticketTypeId, seatCount] of countSeats(impact.attendees)) {
    const targetId = moves[ticketTypeId] ?? ticketTypeId;
    seatCounts.set(targetId, (seatCounts.get(targetId) ?? 0) + seatCount);
  }
  return Math.max(-getCapacityLeft(impact.changedEvent, seatCounts), 0);
}

function suggestTicketType(changedEvent: Event, previousType: TicketType): TicketType {
  const { ticketTypes } = changedEvent;
  return (
    findTicketType(changedEvent, previousType.id) ??
    ticketTypes.find(type => type.attendanceMode === previousType.attendanceMode) ??
    ticketTypes[0] ??
    previousType
  );
}
