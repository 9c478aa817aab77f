import { randomUUID } from 'node:crypto';
import type { Attendee, CheckIn, Event, TicketType, User } from '../src/api/types';
import { generatePassCode } from '../src/domain/passCodes';

export const HOUR_MS = 3_600_000;

export function getIsoTime(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'maya@example.org',
    displayName: 'Maya',
    createdAt: getIsoTime(),
    ...fields,
  };
}

export function buildTicketType(fields: Partial<TicketType> = {}): TicketType {
  return {
    id: randomUUID(),
    name: 'General',
    attendanceMode: 'in_person',
    isPriced: false,
    priceCents: 0,
    currency: 'EUR',
    quota: null,
    isPublic: true,
    ...fields,
  };
}

/** A live in-person event that the user owns. */
export function buildEvent(fields: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    ownerId: randomUUID(),
    name: 'Product Summit',
    description: '',
    format: 'in_person',
    status: 'live',
    startsAt: getIsoTime(-HOUR_MS),
    endsAt: getIsoTime(7 * HOUR_MS),
    timeZone: 'Europe/London',
    venueName: 'Harbour Hall',
    venueAddress: null,
    venueLatitude: null,
    venueLongitude: null,
    countryCode: 'GB',
    virtualUrl: null,
    capacity: null,
    passRule: 'single_use',
    checkInOpensMin: 60,
    registrationEnabled: false,
    signageEnabled: false,
    crmSyncEnabled: false,
    publicUrl: 'http://server.test/e/product-summit',
    erasedAt: null,
    updatedAt: getIsoTime(),
    ticketTypes: [buildTicketType()],
    role: 'owner',
    sponsorId: null,
    counts: { registered: 0, attended: 0 },
    ...fields,
  };
}

export function buildAttendee(event: Event, fields: Partial<Attendee> = {}): Attendee {
  return {
    id: randomUUID(),
    eventId: event.id,
    firstName: 'Amara',
    lastName: 'Okafor',
    email: null,
    phone: null,
    company: null,
    staffNote: '',
    ticketTypeId: event.ticketTypes[0]!.id,
    status: 'registered',
    paymentStatus: 'none',
    passCode: generatePassCode(),
    replacedPassCodes: [],
    walletAdded: false,
    source: 'manual',
    seatTakenAt: getIsoTime(-24 * HOUR_MS),
    joinedOnlineAt: null,
    revision: 1,
    createdAt: getIsoTime(-24 * HOUR_MS),
    updatedAt: getIsoTime(-24 * HOUR_MS),
    deletedAt: null,
    checkIns: [],
    ...fields,
  };
}

export function buildCheckIn(fields: Partial<CheckIn> = {}): CheckIn {
  return {
    id: randomUUID(),
    scannedAt: getIsoTime(-HOUR_MS / 2),
    scannedBy: randomUUID(),
    scannedByName: 'Priya',
    deviceId: 'door-2',
    admitted: true,
    result: 'accepted',
    reason: null,
    reviewReason: null,
    undoneAt: null,
    undoneByName: null,
    ...fields,
  };
}

export function getQrPayload(attendee: Attendee): string {
  return `${attendee.eventId.slice(0, 8)}.${attendee.passCode}`;
}
