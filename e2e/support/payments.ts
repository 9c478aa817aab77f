import type { Page } from '@playwright/test';
import type { Attendee, Event } from '../../src/api/types';
import { type Account, getPass } from './api';
import type { Phone } from './Phone';

export function createPaidEvent(organizer: Account, name = 'Harbour Meetup'): Promise<Event> {
  const ticketTypes = [{ name: 'Workshop pass', priceCents: 4500, currency: 'EUR' }];
  return organizer.createEvent({ name, ticketTypes });
}

/** Presses Pay on the personal page, which leaves a pending payment, and returns the checkout's URL. */
export async function openCheckout(page: Page, attendee: Attendee): Promise<string> {
  await page.goto((await getPass(attendee)).portalUrl);
  await page.getByRole('button', { name: /pay €45/i }).click();
  await page.waitForURL('**/dev/checkout/**');
  return page.url();
}

/** Chooses what the fake provider reports, and waits for the payment page. */
export async function finishCheckout(page: Page, outcome: string): Promise<void> {
  await page.getByRole('button', { name: outcome }).click();
  await page.getByRole('heading', { name: 'Payment', exact: true }).waitFor();
}

export async function openAttendee(
  phone: Phone,
  email: string,
  event: Event,
  name: string,
): Promise<void> {
  await phone.openEvent(email, event.name);
  await phone.waitUntilSynced();
  await phone.press(/^Attendees/);
  await phone.press(name);
}
