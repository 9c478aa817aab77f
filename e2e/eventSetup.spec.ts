import type { Page } from '@playwright/test';
import { type Account, getPass } from './support/api';
import { buildSchedule } from './support/attendeePages';
import { choosePickerOption, openEventMenu, saveAndPublish } from './support/eventSetup';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import type { Phone } from './support/Phone';

async function startEvent(phone: Phone, organizer: Account): Promise<void> {
  await phone.signIn(organizer.email);
  await phone.press('Create your first event');
  await phone.getField('Event name').fill('Harbour Meetup');
  await phone.getField('Venue name').fill('Harbour Hall');
}

test('acceptance 2: an in-person event with capacity 2 is created and published', async ({
  phone,
  organizer,
}) => {
  await startEvent(phone, organizer);
  await phone.pickDateTime('Starts', '2036-05-14T18:00');
  await phone.getField('Capacity').fill('2');

  await saveAndPublish(phone);

  await expect(phone.getText('Published', { exact: true })).toBeVisible();
  expect(await organizer.call('get', '/events', {})).toMatchObject([
    { format: 'in_person', capacity: 2, status: 'published' },
  ]);
});

test('a holiday on the second day of the event gives a warning', async ({ phone, organizer }) => {
  await startEvent(phone, organizer);
  await choosePickerOption(phone, 'Country', 'portu', /^Portugal/);

  await phone.pickDateTime('Starts', '2036-04-24T09:00');
  await phone.pickDateTime('Ends', '2036-04-26T17:00');

  await expect(phone.getText('25 Apr: Freedom Day')).toBeVisible();
});

test('a duplicate is a new draft with the same tickets and no guests', async ({
  phone,
  organizer,
}) => {
  const ticketType = { name: 'Dinner', priceCents: 12_345, currency: 'KWD', isPublic: false };
  const event = await organizer.createEvent({ ticketTypes: [ticketType] });
  await organizer.addAttendee(event);
  await phone.openEvent(organizer.email, event.name);

  await openEventMenu(phone, 'Duplicate');
  await phone.getField('Event name').fill('Second Meetup');
  await phone.press('Save draft');

  await expect(phone.getText('Ready to publish')).toBeVisible();
  expect(await organizer.call('get', '/events', {})).toMatchObject([
    { id: event.id },
    { name: 'Second Meetup', ticketTypes: [ticketType], counts: { registered: 0 } },
  ]);
  await phone.goBack();
  await expect(phone.getButton('New event')).toBeVisible();
});

test('deleting an upcoming event returns to the list', async ({ phone, organizer }) => {
  const event = await organizer.createEvent(buildSchedule(100));
  await phone.openEvent(organizer.email, event.name);

  await openEventMenu(phone, 'Delete');
  await phone.press('Delete event');

  await expect(phone.getButton('Create your first event')).toBeVisible();
});

test.describe('on a phone in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  async function expectAttendeeTimes(page: Page, portalUrl: string, day: string, utcTime: string) {
    await page.goto(portalUrl);
    await expect(page.getByText(`${day}, 17:00 – 19:00 London time`)).toBeVisible();
    const calendarUrl = await page.getByRole('link', { name: /calendar/i }).getAttribute('href');
    const calendar = await page.request.get(new URL(calendarUrl!, portalUrl).href);
    expect(await calendar.text()).toContain(`DTSTART:${utcTime}`);
  }

  // London's clocks go forward on 30 March 2036, and Auckland's go back on 6 April.
  test('17:00 in London is the same everywhere, also after a move past a DST change', async ({
    phone,
    secondPhone: { page: guestPage },
    organizer,
  }) => {
    await startEvent(phone, organizer);
    await choosePickerOption(phone, 'Time zone', 'london', /^London/);
    await phone.pickDateTime('Starts', '2036-03-29T17:00');
    await saveAndPublish(phone);
    const [event] = await organizer.call('get', '/events', {});
    const attendee = await organizer.addAttendee(event!);
    const { portalUrl } = await getPass(attendee);

    await expect(phone.getText('29 Mar 2036, 17:00 – 19:00 London time')).toBeVisible();
    const pass = await waitForEmail(attendee.email!);
    expect(pass.text).toContain('Sat 29 Mar, 17:00 – 19:00 London time');
    await expectAttendeeTimes(guestPage, portalUrl, 'Sat 29 Mar', '20360329T170000Z');

    await expect(phone.getField('Registered: 1')).toBeVisible();
    await openEventMenu(phone, 'Edit event');
    await phone.pickDateTime('Starts', '2036-04-07T17:00');
    await phone.press('Save changes');
    await phone.press('Confirm and save');

    await expect(phone.getText('7 Apr 2036, 17:00 – 19:00 London time · Harbour')).toBeVisible();
    await expect
      .poll(async () => (await waitForEmail(attendee.email!)).text, { timeout: 45_000 })
      .toContain('Mon 7 Apr, 17:00 – 19:00 London time');
    await expectAttendeeTimes(guestPage, portalUrl, 'Mon 7 Apr', '20360407T160000Z');
  });

  test('a London time that Auckland’s clocks skip is kept', async ({ phone, organizer }) => {
    const event = await organizer.createDraft({
      timeZone: 'Europe/London',
      startsAt: '2036-09-28T01:30:00Z',
      endsAt: '2036-09-28T05:00:00Z',
    });
    await phone.openEvent(organizer.email, event.name);

    await phone.press(/^Edit$/);

    await expect(phone.getButton(/^Starts: .*, 0?2:30$/)).toBeVisible();
  });
});
