import { SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { holdRequests } from '../support/requests';
import { capture } from '../support/screenshots';

interface LoadedScreen {
  name: string;
  /** The request that the screen waits for. */
  urlPattern: string;
  /** The buttons, tabs and chips that lead to the screen from the live event's first screen. */
  controls: (string | RegExp)[];
  email?: string;
}

const UNPAID_ATTENDEE_CONTROLS = [/^Attendees/, /^Filters$/, /^Unpaid$/, /^Show \d/, / Unpaid$/];

const SCREENS: LoadedScreen[] = [
  { name: 'attendees', urlPattern: '**/attendees?*', controls: [/^Attendees/] },
  {
    name: 'attendee',
    urlPattern: '**/attendees?*',
    controls: [/^Messages/, /^Reminder/, /Failed$/],
  },
  { name: 'agenda', urlPattern: '**/agenda', controls: [/^Agenda/] },
  { name: 'signage', urlPattern: '**/signage', controls: ['Event settings', 'Signage'] },
  { name: 'crm', urlPattern: '**/crm', controls: ['Event settings', 'CRM'] },
  {
    name: 'all-badges',
    urlPattern: '**/badges*',
    controls: ['Event settings', 'Print all badges'],
  },
  { name: 'reports', urlPattern: '**/reports', controls: [/^Reports/] },
  { name: 'team', urlPattern: '**/members', controls: [/^Team/] },
  { name: 'sponsors', urlPattern: '**/sponsors', controls: [/^Sponsors/] },
  { name: 'sponsor-reps', urlPattern: '**/members', controls: [/^Sponsors/, 'Northwind Labs'] },
  { name: 'my-leads', urlPattern: '**/leads', controls: ['My leads'], email: SEED.sponsorRepEmail },
  { name: 'messages', urlPattern: '**/messages', controls: [/^Messages/] },
  { name: 'message', urlPattern: '**/deliveries*', controls: [/^Messages/, /^Reminder/] },
  { name: 'automations', urlPattern: '**/messaging', controls: [/^Messages/, /^Automatic$/] },
  { name: 'composer', urlPattern: '**/messaging', controls: [/^Messages/, 'New message'] },
  {
    name: 'composer-preview',
    urlPattern: '**/messages/preview',
    controls: [/^Messages/, 'New message', 'Preview'],
  },
  { name: 'survey', urlPattern: '**/survey', controls: [/^Follow-up/, 'Ask for feedback'] },
  { name: 'content', urlPattern: '**/content', controls: [/^Follow-up/, 'Share slides and links'] },
  { name: 'certificate', urlPattern: '**/content', controls: [/^Follow-up/, 'Send certificates'] },
  {
    name: 'time-zones',
    urlPattern: '**/setup-options*',
    controls: ['Event settings', 'Edit event', /^Time zone:/],
  },
  {
    name: 'badge',
    urlPattern: '**/badge?*',
    controls: [...UNPAID_ATTENDEE_CONTROLS, 'Print badge'],
  },
  {
    name: 'payments',
    urlPattern: '**/attendees/*/payments',
    controls: [...UNPAID_ATTENDEE_CONTROLS, 'Payments'],
  },
  {
    name: 'pay-link',
    urlPattern: '**/payment-link',
    controls: [...UNPAID_ATTENDEE_CONTROLS, 'Show pay link'],
  },
];

async function openScreen(phone: Phone, screen: LoadedScreen): Promise<void> {
  await phone.openEvent(screen.email ?? SEED.organizerEmail, SEED.liveEventName);
  for (const name of screen.controls) {
    const control = phone
      .getButton(name)
      .or(phone.page.getByRole('tab', { name }))
      .or(phone.page.getByRole('radio', { name }));
    await control.filter({ visible: true }).last().click();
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
