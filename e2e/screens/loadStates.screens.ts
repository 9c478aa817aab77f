import { SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { holdRequests } from '../support/requests';
import { capture } from '../support/screenshots';

interface LoadedScreen {
  name: string;
  /** The request that the screen waits for. */
  urlPattern: string;
  /** The buttons that lead to the screen from the live event's first screen. */
  buttons: (string | RegExp)[];
  email?: string;
}

const SCREENS: LoadedScreen[] = [
  { name: 'attendees', urlPattern: '**/attendees?*', buttons: [/^Attendees/] },
  {
    name: 'attendee',
    urlPattern: '**/attendees?*',
    buttons: [/^Messages/, /^Reminder/, /Failed$/],
  },
  { name: 'agenda', urlPattern: '**/agenda', buttons: [/^Agenda/] },
  { name: 'signage', urlPattern: '**/signage', buttons: ['Event settings', 'Signage'] },
  { name: 'crm', urlPattern: '**/crm', buttons: ['Event settings', 'CRM'] },
  { name: 'all-badges', urlPattern: '**/badges*', buttons: ['Event settings', 'Print all badges'] },
  { name: 'reports', urlPattern: '**/reports', buttons: [/^Reports/] },
  { name: 'team', urlPattern: '**/members', buttons: [/^Team/] },
  { name: 'sponsors', urlPattern: '**/sponsors', buttons: [/^Sponsors/] },
  { name: 'sponsor-reps', urlPattern: '**/members', buttons: [/^Sponsors/, 'Northwind Labs'] },
  { name: 'my-leads', urlPattern: '**/leads', buttons: ['My leads'], email: SEED.sponsorRepEmail },
  { name: 'messages', urlPattern: '**/messages', buttons: [/^Messages/] },
  { name: 'message', urlPattern: '**/deliveries*', buttons: [/^Messages/, /^Reminder/] },
  { name: 'composer', urlPattern: '**/messaging', buttons: [/^Messages/, 'New message'] },
  {
    name: 'composer-preview',
    urlPattern: '**/messages/preview',
    buttons: [/^Messages/, 'New message', 'Preview'],
  },
  { name: 'survey', urlPattern: '**/survey', buttons: [/^Follow-up/, 'Ask for feedback'] },
  { name: 'content', urlPattern: '**/content', buttons: [/^Follow-up/, 'Share slides and links'] },
  {
    name: 'time-zones',
    urlPattern: '**/setup-options*',
    buttons: ['Event settings', 'Edit event', /^Time zone:/],
  },
  {
    name: 'payments',
    urlPattern: '**/attendees/*/payments',
    buttons: [/^Attendees/, /Unpaid$/, 'Payments'],
  },
  {
    name: 'pay-link',
    urlPattern: '**/payment-link',
    buttons: [/^Attendees/, /Unpaid$/, 'Show pay link'],
  },
];

async function openScreen(phone: Phone, screen: LoadedScreen): Promise<void> {
  await phone.openEvent(screen.email ?? SEED.organizerEmail, SEED.liveEventName);
  for (const button of screen.buttons) {
    await phone.press(button);
  }
}

for (const screen of SCREENS) {
  test(`${screen.name} while loading and after a failure`, async ({ phone }) => {
    const failRequests = await holdRequests(phone.page, screen.urlPattern);
    await openScreen(phone, screen);
    await capture(phone.page, `${screen.name}-loading`);
    failRequests();
    await expect(phone.getButton('Try again')).toBeVisible();
    await capture(phone.page, `${screen.name}-error`);
  });
}
