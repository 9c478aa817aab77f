import type { Attendee, CheckIn } from '../api/types';

export function getFullName(person: { firstName: string; lastName?: string }): string {
  return `${person.firstName} ${person.lastName ?? ''}`.trim();
}

export function holdsSeat(attendee: Attendee): boolean {
  return (
    attendee.deletedAt === null && (attendee.status === 'registered' || attendee.status === 'paid')
  );
}

/** Whether the attendee is deleted, cancelled or refunded. */
export function isCancelled(attendee: Attendee): boolean {
  return (
    attendee.deletedAt !== null ||
    attendee.status === 'cancelled' ||
    attendee.paymentStatus === 'refunded'
  );
}

export function isAdmission(checkIn: CheckIn): boolean {
  return checkIn.admitted && checkIn.undoneAt === null;
}

export function isCheckedIn(attendee: Attendee): boolean {
  return attendee.checkIns.some(isAdmission);
}

export function hasAttended(attendee: Attendee): boolean {
  return attendee.joinedOnlineAt !== null || isCheckedIn(attendee);
}

/** Returns the admitted, not undone check-ins, earliest first. The first is the accepted one. */
export function listAdmissions(attendee: Attendee): CheckIn[] {
  return attendee.checkIns
    .filter(isAdmission)
    .sort((a, b) => Date.parse(a.scannedAt) - Date.parse(b.scannedAt) || (a.id < b.id ? -1 : 1));
}

export function findAttendeeByEmail(
  attendees: readonly Attendee[],
  email: string | null | undefined,
): Attendee | undefined {
  const address = email?.toLowerCase();
  return address
    ? attendees.find(attendee => attendee.email === address && attendee.deletedAt === null)
    : undefined;
}
