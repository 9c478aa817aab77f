import type { Attendee, Event, ScanReason, TicketType } from '../api/types';
import { holdsSeat, isAdmission, isCancelled } from './attendees';
import { findTicketType, getEventStatus } from './events';
import { hasSeat } from './seats';

export interface ScanInput {
  event: Event;
  /** All attendees of the event, for the capacity check. */
  attendees: readonly Attendee[];
  /** The attendee whose current or replaced code is `passCode`. */
  attendee: Attendee | undefined;
  passCode: string;
  scannedAt: number;
  /** The cache can already hold the server's provisional record of this scan, which is ignored. */
  operationId: string;
}

/**
 * Returns the reason to refuse a scan, or null to admit. The first matching guard decides.
 * The server's `decide_scan` has the same table, and both run `scan_cases.json`.
 */
export function decideScan(input: ScanInput): ScanReason | null {
  const { event, attendees, attendee, passCode, scannedAt, operationId } = input;
  const windowRefusal = getWindowRefusal(event, scannedAt);
  if (windowRefusal) {
    return windowRefusal;
  }
  if (!attendee) {
    return 'invalid';
  }
  if (attendee.passCode !== passCode) {
    return 'pass_reissued';
  }
  if (isCancelled(attendee)) {
    return 'cancelled';
  }
  const ticketType = findTicketType(event, attendee.ticketTypeId);
  if (ticketType?.attendanceMode === 'virtual') {
    return 'virtual_ticket';
  }
  if (attendee.paymentStatus === 'pending') {
    return 'unpaid';
  }
  const isAdmitted = attendee.checkIns.some(item => item.id !== operationId && isAdmission(item));
  if (isAdmitted && event.passRule === 'single_use') {
    return 'already_checked_in';
  }
  if (!holdsSeat(attendee) && ticketType && !hasSeat(event, ticketType, attendees)) {
    return 'capacity_full';
  }
  return null;
}

export interface WalkInInput {
  event: Event;
  /** The event's attendees without the guest. */
  attendees: readonly Attendee[];
  ticketType: TicketType;
  scannedAt: number;
}

/** Returns null to admit a walk-in, `unpaid` to save it as pending, or the reason to refuse it. */
export function decideWalkIn(input: WalkInInput): ScanReason | null {
  const { event, attendees, ticketType, scannedAt } = input;
  const windowRefusal = getWindowRefusal(event, scannedAt);
  if (windowRefusal) {
    return windowRefusal;
  }
  if (!hasSeat(event, ticketType, attendees)) {
    return 'capacity_full';
  }
  return ticketType.isPriced ? 'unpaid' : null;
}

export function getWindowRefusal(event: Event, scannedAt: number): ScanReason | null {
  const status = getEventStatus(event, scannedAt);
  if (status === 'draft' || status === 'published') {
    return 'not_open';
  }
  return status === 'live' ? null : 'closed';
}
