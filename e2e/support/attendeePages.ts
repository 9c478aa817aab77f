import { expect, type Page } from '@playwright/test';
import type { Event, Schemas } from '../../src/api/types';
import { type Account, API_URL, generateEmail, getPass, HOUR_MS } from './api';

type EventFields = Partial<Schemas['EventInputRequest']>;
export type Visitor = (name: string) => Promise<void>;

const CONFERENCE: EventFields = {
  name: 'Product Summit 2027',
  description:
    'A day of talks and workshops for people who build products, by the river in Lisbon and ' +
    'live online.\n\nLunch is included, and the hall is step-free.',
  format: 'hybrid',
  venueAddress: 'Avenida de Brasília 12, Lisbon',
  registrationEnabled: true,
  ticketTypes: [
    { name: 'General', currency: 'EUR' },
    { name: 'Workshop pass', currency: 'EUR', priceCents: 16500, quota: 12 },
    { name: 'Early bird', currency: 'EUR', priceCents: 9000, quota: 1 },
    { name: 'Livestream', currency: 'EUR', attendanceMode: 'virtual' },
  ],
};

export function getPublicUrl(event: Event): string {
  return `${API_URL}/e/${event.id}`;
}

export function buildSchedule(hoursFromNow: number): EventFields {
  const start = (Math.floor(Date.now() / HOUR_MS) + hoursFromNow) * HOUR_MS;
  return {
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + 4 * HOUR_MS).toISOString(),
  };
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await page.waitForLoadState();
}

export async function submitRegistration(page: Page, email: string): Promise<void> {
  await page.getByLabel('First name').fill('Noor');
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Register');
}

/** Opens the personal page of a new attendee. */
export async function openPersonalPage(
  page: Page,
  organizer: Account,
  event: Event,
  fields: Partial<Schemas['NewAttendeeRequest']> = {},
): Promise<void> {
  await page.goto((await getPass(await organizer.addAttendee(event, fields))).portalUrl);
}

/** Opens each state of the public page in turn, and calls `visit` with its name. */
export async function visitPublicPages(page: Page, organizer: Account, visit: Visitor) {
  const event = await organizer.createEvent({ ...CONFERENCE, ...buildSchedule(260) });
  await organizer.addAttendee(event, { ticketTypeId: event.ticketTypes[2]!.id });
  await page.goto(getPublicUrl(event));
  await visit('public');
  await page.getByLabel('Mobile number').fill('12');
  await submitRegistration(page, 'noor@example');
  await expect(page.getByRole('alert')).toBeVisible();
  await visit('public-invalid');
  await page.getByLabel('Mobile number').clear();
  await page.getByLabel('Workshop pass').check();
  await submitRegistration(page, generateEmail());
  await expect(page.getByText('Check your email')).toBeVisible();
  await visit('public-sent');
  await page.goto(`${getPublicUrl(event)}/link`);
  await visit('public-link');

  const fullEvent = await organizer.createEvent({ registrationEnabled: true, capacity: 1 });
  await organizer.addAttendee(fullEvent);
  await page.goto(getPublicUrl(fullEvent));
  await visit('public-sold-out');
  await page.goto(getPublicUrl(await createEndedEvent(organizer)));
  await visit('public-closed');
  await page.goto(getPublicUrl(await organizer.createEvent()));
  await visit('public-unavailable');
}

/** Opens each state of the personal page in turn, and calls `visit` with its name. */
export async function visitPersonalPages(page: Page, organizer: Account, visit: Visitor) {
  const event = await organizer.createEvent({ ...CONFERENCE, ...buildSchedule(0) });
  await openPersonalPage(page, organizer, event);
  await visit('pass');
  await page.getByRole('link', { name: 'Switch to online' }).click();
  await visit('pass-switch');
  await pressButton(page, 'Switch to online');
  await visit('pass-join');
  await page.getByRole('link', { name: 'Cancel my registration' }).click();
  await visit('pass-cancel');
  await pressButton(page, 'Yes, cancel');
  await visit('pass-cancelled');

  await openInvitation(page, organizer, event);
  await visit('pass-invited');
  await pressButton(page, 'Decline');
  await visit('pass-declined');
  await openPersonalPage(page, organizer, event, { ticketTypeId: event.ticketTypes[1]!.id });
  await visit('pass-unpaid');

  const webinar = await organizer.createEvent({
    ...buildSchedule(54),
    name: 'Design Systems Clinic',
    format: 'virtual',
    timeZone: 'America/New_York',
  });
  await openPersonalPage(page, organizer, webinar);
  await visit('pass-countdown');

  const longNameEvent = await organizer.createEvent({
    name: '第12回 国際プロダクトデザイン会議 – The International Conference on Sustainable Product Design and Donaudampfschifffahrt',
  });
  await openPersonalPage(page, organizer, longNameEvent, {
    firstName: 'عبد الرحمن',
    lastName: 'بن محمد الهاشمي القرشي',
  });
  await visit('pass-long-names');

  const endedEvent = await organizer.createEvent(CONFERENCE);
  await openPersonalPage(page, organizer, endedEvent);
  await moveToPast(organizer, endedEvent);
  await page.reload();
  await visit('pass-ended');
  await page.goto(`${API_URL}/p/unknown`);
  await visit('pass-unknown');
}

/** Opens the sponsor, cookie, unsubscribe and badge pages, and calls `visit` with each name. */
export async function visitSecondaryPages(page: Page, organizer: Account, visit: Visitor) {
  const event = await organizer.createEvent(CONFERENCE);
  const attendee = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(attendee);
  await organizer.call('post', '/events/{eventId}/sponsors', {
    path: { eventId: event.id },
    body: { name: 'Orbit', contactEmail: generateEmail('sponsor') },
  });
  await page.goto(portalUrl);
  await page.getByRole('link', { name: 'Sponsors and your details' }).click();
  await visit('sponsors');
  await pressButton(page, 'Don’t share with any sponsor');
  await visit('sponsors-off');
  await page.context().clearCookies();
  await pressButton(page, 'Turn sharing on');
  await visit('cookies-blocked');

  await page.goto(`${portalUrl}/unsubscribe`);
  await visit('unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await visit('unsubscribed');
  await page.goto(`${API_URL}/sample-link`);
  await visit('sample-link');

  await page.goto(`${portalUrl}/badge`);
  await visit('badge');
  const links = await organizer.call('get', '/events/{eventId}/attendees/{attendeeId}/badge', {
    path: { eventId: event.id, attendeeId: attendee.id },
  });
  await page.goto(links.homePrintUrl);
  await visit('badge-signed');
  await page.addInitScript(() => (window.print = () => {}));
  await page.goto(links.printUrl);
  await visit('badge-print');
}

/** Imports one invited attendee and opens their page. */
export async function openInvitation(page: Page, organizer: Account, event: Event): Promise<void> {
  await page.goto((await getPass(await organizer.inviteAttendee(event))).portalUrl);
}

async function createEndedEvent(organizer: Account): Promise<Event> {
  return moveToPast(organizer, await organizer.createEvent(CONFERENCE));
}

export function moveToPast(organizer: Account, event: Event): Promise<Event> {
  return organizer.call('patch', '/events/{eventId}', {
    path: { eventId: event.id },
    body: buildSchedule(-72),
  });
}
