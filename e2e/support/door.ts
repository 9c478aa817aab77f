import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Attendee, CheckIn, Event, Operation } from '../../src/api/types';
import { Account, API_URL, generateEmail } from './api';
import type { Phone } from './Phone';

export function getQrPayload({ eventId, passCode }: Attendee): string {
  return `${eventId.slice(0, 8)}.${passCode}`;
}

export async function createStaffMember(organizer: Account, event: Event): Promise<Account> {
  const staff = await Account.create('Priya Raman', generateEmail('staff'));
  await organizer.call('post', '/events/{eventId}/members', {
    path: { eventId: event.id },
    body: { email: staff.email, role: 'staff' },
  });
  return staff;
}

export async function listCheckIns(organizer: Account, event: Event): Promise<CheckIn[]> {
  return (await organizer.listAttendees(event)).flatMap(({ checkIns }) => checkIns);
}

/** Uploads operations as a phone that has been offline. */
export async function uploadOperations(account: Account, operations: Operation[]): Promise<void> {
  await account.call('post', '/sync', { body: { deviceId: randomUUID(), operations } });
}

/** Opens the Event Hub and waits until the attendee list is on the phone. */
export async function openHub(phone: Phone, account: Account, event: Event): Promise<void> {
  await phone.openEvent(account.email, event.name);
  await phone.waitUntilSynced();
}

/** Starts and ends on the Event Hub, and expects a green card for each pass. */
export async function admitPasses(phone: Phone, ...attendees: Attendee[]): Promise<void> {
  await phone.press('Scan passes');
  for (const attendee of attendees) {
    await phone.showQrCode(getQrPayload(attendee));
    await expect(phone.getScanCard('accepted')).toContainText(attendee.firstName);
  }
  await phone.press('Close scanner');
  await phone.page.evaluate(() => window.preview.showImage(null));
}

/** Starts on the Walk-in form. */
export async function submitWalkIn(phone: Phone, firstName: string, email = ''): Promise<void> {
  await phone.getField('First name').fill(firstName);
  await phone.getField('Email').fill(email);
  await phone.press(/^Add and/);
}

/** Revokes the phone's token on the server, so that its next request gets a 401. */
export async function expireSession(phone: Phone): Promise<void> {
  const token = await phone.page.evaluate(() => localStorage.getItem('preview/keychain'));
  const headers = { Authorization: `Bearer ${token}` };
  await fetch(`${API_URL}/auth/sign-out`, { method: 'POST', headers });
}
