import { HOUR_MS, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { chooseFile } from '../support/imports';
import { capture } from '../support/screenshots';

const SEARCH_LABEL = 'Name, email, phone or company';
const FIRST_NAMES = ['Amara', 'Beatriz', 'Dmitri', 'Hằng', 'Jürgen', 'Łukasz', 'Mei', 'Omar'];
const LAST_NAMES = ['Okafor', 'Conceição', 'Kovalenko', 'Nguyễn', 'Schäfer', 'Dvořák', 'Rahman'];
const TICKET_NAMES = ['General', 'General', 'Workshop pass', 'Early bird'];

function buildGuestList(): string {
  const rows = Array.from({ length: 1231 }, (_, index) => {
    const name = `${FIRST_NAMES[index % 8]},${LAST_NAMES[index % 7]}`;
    return `${name},guest${index}@example.org,,${TICKET_NAMES[index % 4]},2027-01-04`;
  });
  rows.splice(2, 0, '小明,王,wang@example.org,912 345 678,General,2027-01-04');
  rows.splice(3, 0, 'Maria Alexandrina de Bragança,e Albuquerque Vasconcelos,m@example.org,,,');
  rows.splice(86, 0, 'Lena,Fischer,lena@fischer,,General,');
  rows.splice(238, 0, 'Tom,Adeyemi,,,General,');
  rows.splice(609, 0, ',,r.costa@example.org,,General,');
  rows.splice(900, 0, 'Yusuf,Demir,,55 12,General,');
  rows.push(...rows.slice(10, 23));
  return ['First Name,Surname,E-mail,Mobile,Ticket,Signed up', ...rows].join('\n');
}

test('attendees', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.waitUntilSynced();
  await phone.press(/^Attendees/);
  await capture(phone.page, 'attendees');
  await phone.getField(SEARCH_LABEL).fill('okafro');
  await expect(phone.getText('Showing similar names')).toBeVisible();
  await capture(phone.page, 'attendees-similar-names');
  await phone.getField(SEARCH_LABEL).fill('xqzzy');
  await expect(phone.getText('No one found')).toBeVisible();
  await capture(phone.page, 'attendees-no-match');
  await phone.press('Clear search');
  await phone.press(/^Filters$/);
  await phone.page.getByRole('radio', { name: 'Unpaid' }).click();
  await capture(phone.page, 'attendees-filters');
  await phone.press(/^Show \d/);
  await phone.press('More actions');
  await capture(phone.page, 'attendees-menu');
  await phone.press('Close');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'attendees-offline');
});

test('attendee form', async ({ phone, organizer }) => {
  const ticketTypes = [
    { name: 'General', currency: 'EUR' },
    { name: 'Workshop pass', priceCents: 12_000, currency: 'EUR', quota: 15 },
  ];
  const event = await organizer.createEvent({ capacity: 120, ticketTypes });
  const { email } = await organizer.addAttendee(event);
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Attendees/);
  await phone.press(/^Add$/);
  await capture(phone.page, 'attendee-form');
  await phone.getField('Email').fill(email!);
  await phone.getField('Phone').fill('12');
  await phone.press('Add attendee');
  await capture(phone.page, 'attendee-form-errors');
  await phone.press(/^Ticket type/);
  await capture(phone.page, 'attendee-form-ticket-types');
});

test('import', async ({ phone, organizer }) => {
  const event = await organizer.createDraft({
    capacity: 1200,
    startsAt: new Date(Date.now() + 240 * HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + 248 * HOUR_MS).toISOString(),
    ticketTypes: [
      { name: 'General', currency: 'EUR' },
      { name: 'Workshop pass', priceCents: 12_000, currency: 'EUR' },
    ],
  });
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Attendees/);
  await expect(phone.getText('No one on the list yet')).toBeVisible();
  await capture(phone.page, 'attendees-empty');
  await phone.press(/^Import$/);
  await capture(phone.page, 'import-file');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'import-offline');
  await phone.setAirplaneMode(false);
  await chooseFile(phone, 'guests.xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex'));
  await expect(phone.getText('It isn’t a CSV file')).toBeVisible();
  await capture(phone.page, 'import-refused');
  await chooseFile(phone, 'members.csv', 'Wer,Stadt\nAnna Roth,Bonn\nJan Maas,Köln');
  await expect(phone.getText('Choose the column with')).toBeVisible();
  await capture(phone.page, 'import-columns-unmatched');
  await phone.press(/^Wer:/);
  await capture(phone.page, 'import-column-choices');
  await phone.press('Close');
  await phone.press(/^Change$/);
  await chooseFile(phone, 'summit-guests.csv', buildGuestList());
  await expect(phone.getText('Check the columns')).toBeVisible();
  await capture(phone.page, 'import-columns', { height: 1100 });
  await phone.press(/^Preview/);
  await capture(phone.page, 'import-preview');
  await phone.page.getByRole('tab', { name: 'Invalid' }).click();
  await capture(phone.page, 'import-preview-invalid');
  await phone.press(/^Import 1,/);
  await phone.page.getByRole('radio', { name: 'Registered' }).click();
  await capture(phone.page, 'import-confirm');
  await phone.press('Confirm import');
  await expect(phone.getText('attendees imported')).toBeVisible();
  await capture(phone.page, 'import-done');
});
