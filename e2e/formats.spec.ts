import type { Page } from '@playwright/test';
import type { Event } from '../src/api/types';
import { type Account, generateEmail } from './support/api';
import { submitRegistration } from './support/attendeePages';
import { getQrPayload } from './support/door';
import {
  chooseOption,
  joinOnline,
  openEventMenu,
  saveAndPublish,
  VIRTUAL_URL,
} from './support/eventSetup';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import type { Phone } from './support/Phone';

// A new event starts within the hour and opens an hour early, so it is live once published.

async function startEvent(phone: Phone, organizer: Account, name: string, format: string) {
  await phone.signIn(organizer.email);
  await phone.press('Create your first event');
  await phone.getField('Event name').fill(name);
  await chooseOption(phone, format);
  await phone.page.getByRole('switch', { name: 'Public registration' }).click();
}

async function getOnlyEvent(organizer: Account): Promise<Event> {
  return (await organizer.call('get', '/events', {}))[0]!;
}

/** Registers on the public page, and returns the personal link from the email. */
async function registerGuest(page: Page, event: Event, ticketName?: string): Promise<string> {
  const email = generateEmail();
  await page.goto(event.publicUrl);
  if (ticketName) {
    await page.getByRole('radio', { name: ticketName }).check();
  }
  await submitRegistration(page, email);
  return (await waitForEmail(email)).text.match(/http\S+\/p\/[\w-]+/)![0];
}

/** Shows the QR code of the attendee's page to the scanner, and returns to the hub. */
async function admitFromPage(phone: Phone, page: Page, portalUrl: string): Promise<void> {
  await page.goto(portalUrl);
  await phone.press('Scan passes');
  await phone.showPng(await page.getByRole('img', { name: 'Your QR pass' }).screenshot());
  await expect(phone.getScanCard('accepted')).toBeVisible();
  await closeScanner(phone);
}

async function closeScanner(phone: Phone): Promise<void> {
  await phone.press('Close scanner');
  await phone.page.evaluate(() => window.preview.showImage(null));
}

/** Each text has the form "Registered: 2". */
async function expectCounts(phone: Phone, ...texts: string[]): Promise<void> {
  for (const text of texts) {
    await expect(phone.getField(text)).toBeVisible();
  }
}

test('an in-person gala, from creation to attendance counts', async ({
  phone,
  secondPhone: { page: guestPage },
  organizer,
}) => {
  await startEvent(phone, organizer, 'Spring Gala', 'In person');
  await phone.getField('Venue name').fill('The Glasshouse');
  await phone.getField('Capacity').fill('3');
  await saveAndPublish(phone);
  await openEventMenu(phone, 'Registration page');
  const event = await getOnlyEvent(organizer);
  await expect(phone.getText(event.publicUrl)).toBeVisible();
  await phone.goBack();

  const portalUrl = await registerGuest(guestPage, event);
  await organizer.addAttendee(event);
  await expectCounts(phone, 'Registered: 2', 'Checked in: 0', 'Seats left: 1');
  await admitFromPage(phone, guestPage, portalUrl);

  await expectCounts(phone, 'At the venue: 1 of 2', 'Checked in: 1');
});

test('a webinar, from creation to attendance counts', async ({
  phone,
  secondPhone: { page: guestPage },
  organizer,
}) => {
  await startEvent(phone, organizer, 'Pricing Webinar', 'Virtual');
  await expect(phone.getField('Venue name')).toBeHidden();
  await phone.getField('Virtual link').fill(VIRTUAL_URL);
  await saveAndPublish(phone);
  await expect(phone.getButton('Who has joined')).toBeVisible();
  await expect(phone.getButton(/Scan|Walk-in/)).toHaveCount(0);
  const event = await getOnlyEvent(organizer);
  const portalUrl = await registerGuest(guestPage, event);
  const absentGuest = await organizer.addAttendee(event);

  await joinOnline(guestPage, portalUrl);
  await expect(phone.getButton(/^Noor/)).toBeVisible();

  await phone.press('Change virtual link');
  await phone.getField('Virtual link').fill(`${VIRTUAL_URL}?room=2`);
  await phone.press('Save');
  await expect(phone.getText('Virtual link changed')).toBeVisible();
  await joinOnline(guestPage, portalUrl);
  await expect(guestPage).toHaveURL(`${VIRTUAL_URL}?room=2`);

  await waitForEmail(absentGuest.email!);
  await phone.press('Resend links');
  await phone.press(/^Resend$/);
  await expect(phone.getText('Sending the link to 1 guest')).toBeVisible();
  await expectCounts(phone, 'Registered: 2', 'Joined: 1', 'Online: 1 of 2');
});

test('a hybrid conference, from creation to attendance counts', async ({
  phone,
  secondPhone: { page: guestPage },
  organizer,
}) => {
  await startEvent(phone, organizer, 'Product Summit', 'Hybrid');
  await phone.getField('Venue name').fill('Harbour Hall');
  await phone.getField('Virtual link').fill(VIRTUAL_URL);
  await phone.getField('Venue capacity').fill('1');
  await saveAndPublish(phone);
  const event = await getOnlyEvent(organizer);

  const venueUrl = await registerGuest(guestPage, event, 'General');
  await guestPage.goto(event.publicUrl);
  await expect(guestPage.getByRole('radio', { name: 'General' })).toBeDisabled();
  const onlineUrl = await registerGuest(guestPage, event, 'Online');
  await joinOnline(guestPage, onlineUrl);
  await joinOnline(guestPage, venueUrl);
  await expectCounts(phone, 'At the venue: 0 of 1', 'Checked in: 2');

  await admitFromPage(phone, guestPage, venueUrl);
  const attendees = await organizer.listAttendees(event);
  const onlineGuest = attendees.find(({ checkIns }) => checkIns.length === 0)!;
  await phone.press('Scan passes');
  await phone.showQrCode(getQrPayload(onlineGuest));
  await expect(phone.getScanCard('rejected')).toContainText('Online ticket');
  await closeScanner(phone);

  await expectCounts(phone, 'At the venue: 1 of 1', 'Online: 1 of 1');
  await expectCounts(phone, 'Registered: 2', 'Checked in: 2', 'Seats left: 0');
});

test('an in-person event moves online, and its guest joins with the same link', async ({
  phone,
  secondPhone: { page: guestPage },
  organizer,
}) => {
  const event = await organizer.createEvent({ registrationEnabled: true });
  const portalUrl = await registerGuest(guestPage, event);
  await phone.openEvent(organizer.email, event.name);
  await phone.waitUntilSynced();

  await openEventMenu(phone, 'Edit event');
  await chooseOption(phone, 'Virtual');
  await phone.getField('Virtual link').fill(VIRTUAL_URL);
  await phone.press('Save changes');
  await expect(phone.getText('1 person holds General')).toBeVisible();
  await phone.press('Confirm and save');
  await expectCounts(phone, 'Online: 0 of 1');
  await joinOnline(guestPage, portalUrl);

  await expectCounts(phone, 'Online: 1 of 1');
});
