import { randomBytes, randomUUID } from 'node:crypto';
import type { Attendee, Event, Operation } from '../../src/api/types';
import { type Account, HOUR_MS, SEED } from '../support/api';
import {
  admitPasses,
  createStaffMember,
  expireSession,
  openHub,
  submitWalkIn,
  uploadOperations,
} from '../support/door';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { holdRequests } from '../support/requests';
import { capture } from '../support/screenshots';

const LONG_NAME = { firstName: 'Мария-Александра 李小龍', lastName: 'Wolfeschlegelsteinhausen' };

function createHybridEvent(organizer: Account): Promise<Event> {
  return organizer.createEvent({
    format: 'hybrid',
    capacity: 5,
    ticketTypes: [
      { name: 'General', attendanceMode: 'in_person', currency: 'EUR' },
      { name: 'Workshop', attendanceMode: 'in_person', priceCents: 4500, currency: 'EUR' },
      { name: 'Livestream', attendanceMode: 'virtual', currency: 'EUR' },
    ],
  });
}

function createUpcomingEvent(organizer: Account, format: Event['format']): Promise<Event> {
  const startsAt = new Date(Date.now() + 48 * HOUR_MS).toISOString();
  const endsAt = new Date(Date.now() + 50 * HOUR_MS).toISOString();
  return organizer.createEvent({ format, startsAt, endsAt });
}

function getPastTime(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

function buildScan({ eventId, passCode }: Attendee, minutes: number, admitted = true): Operation {
  const payload = { passCode, admitted, scannedAt: getPastTime(minutes) };
  return { id: randomUUID(), type: 'check_in', eventId, payload };
}

function buildWalkIn(event: Event, firstName: string): Operation {
  const attendee = {
    id: randomUUID(),
    passCode: randomBytes(16).toString('base64url'),
    ticketTypeId: event.ticketTypes[0]!.id,
    firstName,
    lastName: 'Núñez',
    email: 'sofia@example.org',
  };
  const payload = { attendee, admitted: true, scannedAt: getPastTime(0) };
  return { id: randomUUID(), type: 'walk_in', eventId: event.id, payload };
}

/** Creates an event with one of each item that the organizer reviews. */
async function createBusyEvent(organizer: Account) {
  const event = await createHybridEvent(organizer);
  const staff = await createStaffMember(organizer, event);
  const amara = await organizer.addAttendee(event);
  const longName = await organizer.addAttendee(event, LONG_NAME);
  const lucas = await organizer.addAttendee(event, { firstName: 'Lucas', lastName: 'Moreau' });
  const mei = { firstName: 'Mei', lastName: 'Tanaka', ticketTypeId: event.ticketTypes[1]!.id };
  await organizer.addAttendee(event, mei);
  const jonas = await organizer.addAttendee(event, {
    firstName: 'Jonas',
    lastName: 'Lindqvist',
    company: 'Northwind Labs',
    phone: '+351 912 345 678',
    staffNote: 'Step-free access needed',
  });
  const virtualTypeId = event.ticketTypes[2]!.id;
  await organizer.addAttendee(event, { firstName: 'Noor', ticketTypeId: virtualTypeId });
  await organizer.call('delete', '/events/{eventId}/attendees/{attendeeId}/registration', {
    path: { eventId: event.id, attendeeId: lucas.id },
  });
  await uploadOperations(staff, [buildScan(jonas, 26), buildScan(lucas, 12)]);
  await uploadOperations(organizer, [buildScan(jonas, 23), buildScan(jonas, 9, false)]);
  await uploadOperations(staff, [buildWalkIn(event, 'Sofia'), buildWalkIn(event, 'Sofi')]);
  return { event, staff, amara, longName };
}

async function captureAttendee(phone: Phone, name: string, fileName: string, height?: number) {
  await phone.press(name);
  await expect(phone.getText('History')).toBeVisible();
  await capture(phone.page, fileName, { height });
  await phone.goBack();
}

test('walk-in', async ({ phone, organizer }) => {
  const event = await createHybridEvent(organizer);
  await organizer.addAttendee(event, { email: 'amara@example.org' });
  await organizer.addAttendee(event);
  await openHub(phone, organizer, event);
  await phone.press('Walk-in');
  await capture(phone.page, 'walk-in');
  await submitWalkIn(phone, '', 'amara@example.org');
  await capture(phone.page, 'walk-in-errors');
  await submitWalkIn(phone, 'Sofia Núñez');
  await expect(phone.getScanCard('accepted')).toBeVisible();
  await capture(phone.page, 'walk-in-admitted');

  await phone.press('Next guest');
  await phone.setAirplaneMode(true);
  await submitWalkIn(phone, `${LONG_NAME.firstName} ${LONG_NAME.lastName}`);
  await capture(phone.page, 'walk-in-offline');
  await phone.press('Next guest');
  await phone.press(/^Ticket type/);
  await phone.press(/^Workshop/);
  await submitWalkIn(phone, 'Mei Tanaka');
  await capture(phone.page, 'walk-in-unpaid-offline');
  await phone.press('Next guest');
  await submitWalkIn(phone, 'Lucas');
  await capture(phone.page, 'walk-in-capacity-full');
  await phone.press('Back to the form');
  await capture(phone.page, 'walk-in-no-seats');
});

test('attendee detail', async ({ phone, organizer }) => {
  const { event, staff } = await createBusyEvent(organizer);
  await openHub(phone, organizer, event);
  await phone.press(/^Attendees/);
  await captureAttendee(phone, 'Amara Okafor', 'attendee');
  await captureAttendee(phone, 'Jonas', 'attendee-history', 1500);
  await captureAttendee(phone, 'Mei', 'attendee-unpaid', 1200);
  await captureAttendee(phone, 'Noor', 'attendee-virtual-ticket');
  await captureAttendee(phone, 'Lucas', 'attendee-cancelled');
  await phone.press('Amara Okafor');
  await phone.press('Cancel registration');
  await capture(phone.page, 'attendee-cancel');

  await openHub(phone, staff, event);
  await phone.setAirplaneMode(true);
  await phone.press(/^Attendees/);
  await captureAttendee(phone, LONG_NAME.lastName, 'attendee-staff-offline');
});

test('an attendee who is edited and then deleted', async ({ phone, organizer }) => {
  const event = await createHybridEvent(organizer);
  const attendee = await organizer.addAttendee(event, { ...LONG_NAME, company: 'Northwind Labs' });
  await openHub(phone, organizer, event);
  await phone.press(/^Attendees/);
  await phone.press(LONG_NAME.lastName);
  await phone.press(/^Edit$/);
  await capture(phone.page, 'attendee-edit');
  await organizer.call('delete', '/events/{eventId}/attendees/{attendeeId}', {
    path: { eventId: event.id, attendeeId: attendee.id },
  });
  await expect(phone.getText('Attendee not found')).toBeVisible();
  await capture(phone.page, 'attendee-edit-deleted');
  await phone.press('Go back');
  await expect(phone.getText('This attendee was deleted')).toBeVisible();
  await capture(phone.page, 'attendee-deleted');
});

test('a recipient who is not on the attendee list', async ({ phone }) => {
  await phone.page.route('**/deliveries*', async route => {
    const response = await route.fetch();
    const { results, ...page } = await response.json();
    await route.fulfill({
      response,
      json: { ...page, results: [{ ...results[0], attendeeId: randomUUID() }] },
    });
  });
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.press(/^Messages/);
  await phone.press(/^Reminder/);
  await phone.press(/Failed$/);
  await expect(phone.getText('Attendee not found')).toBeVisible();
  await capture(phone.page, 'attendee-not-found');
});

test('walk-in before check-in opens', async ({ phone, organizer }) => {
  await openHub(phone, organizer, await createUpcomingEvent(organizer, 'in_person'));
  await phone.press('Walk-in');
  await expect(phone.getButton(/^Add and/)).toBeDisabled();
  await capture(phone.page, 'walk-in-not-open');
});

for (const format of ['in_person', 'virtual'] as const) {
  test(`attendee detail before an event that is ${format}`, async ({ phone, organizer }) => {
    const event = await createUpcomingEvent(organizer, format);
    await organizer.addAttendee(event);
    await openHub(phone, organizer, event);
    await phone.press(/^Attendees/);
    await captureAttendee(phone, 'Amara', `attendee-upcoming-${format}`);
  });
}

test('sync status and review', async ({ phone, organizer }) => {
  const { event, staff, amara, longName } = await createBusyEvent(organizer);
  await openHub(phone, organizer, event);
  await phone.press('Sync status');
  await capture(phone.page, 'sync');
  await phone.press('Needs review');
  await capture(phone.page, 'review', { height: 1100 });

  await openHub(phone, staff, event);
  await phone.setAirplaneMode(true);
  await admitPasses(phone, longName, amara);
  await phone.press(/^Attendees/);
  await phone.press('Amara Okafor');
  await phone.press(/^Edit$/);
  await phone.getField('Company').fill('Northwind Labs');
  await phone.press('Save changes');
  await expect(phone.getText('History')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.press('Sync status');
  await expect(phone.page.getByRole('alert')).not.toBeInViewport();
  await capture(phone.page, 'sync-offline');

  await organizer.call('delete', '/events/{eventId}/attendees/{attendeeId}', {
    path: { eventId: event.id, attendeeId: amara.id },
  });
  await phone.setAirplaneMode(false);
  await expect(phone.getButton('Retry')).toBeVisible();
  await capture(phone.page, 'sync-failed');
  await phone.press('Discard');
  await capture(phone.page, 'sync-discard');
  await phone.press('Discard');
  await phone.setAirplaneMode(true);
  await expireSession(phone);
  await phone.setAirplaneMode(false);
  await phone.press('Not now');
  await expect(phone.getButton('Sign in again')).toBeVisible();
  await capture(phone.page, 'sync-expired');
});

test('sync status while downloading and after a failure', async ({ phone }) => {
  const failRequests = await holdRequests(phone.page, '**/attendees?*');
  await phone.openEvent(SEED.staffEmail, SEED.liveEventName);
  await phone.press('Sync status');
  await expect(phone.getText('Downloading the list')).toBeVisible();
  await capture(phone.page, 'sync-downloading');
  failRequests();
  await expect(phone.getText('Turnout isn’t answering')).toBeVisible();
  await capture(phone.page, 'sync-unreachable');
});

test('empty review and the sync status of a sponsor rep', async ({ phone, organizer }) => {
  await openHub(phone, organizer, await organizer.createEvent());
  await phone.press('Sync status');
  await phone.press('Needs review');
  await capture(phone.page, 'review-empty');

  await phone.openEvent(SEED.sponsorRepEmail, SEED.liveEventName);
  await expect(phone.getText('Northwind Labs')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.showQrCode(`${SEED.liveEventId.slice(0, 8)}.${'A'.repeat(22)}`);
  await phone.press('1 waiting');
  await capture(phone.page, 'sync-sponsor-rep');
});
