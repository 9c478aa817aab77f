import type { Event } from '../src/api/types';
import { type Account, generateEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { chooseFile, readSharedFile } from './support/imports';
import { waitForEmail } from './support/inbox';
import type { Phone } from './support/Phone';

async function openAttendees(phone: Phone, organizer: Account, event: Event): Promise<void> {
  await phone.openEvent(organizer.email, event.name);
  await phone.waitUntilSynced();
  await phone.press(/^Attendees/);
}

test('acceptance 3: a CSV of 5 rows previews 3 valid, 1 duplicate and 1 invalid, and creates 3', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent({ capacity: 2 });
  const email = generateEmail('ines');
  const rows = [
    'First name,Last name,Email,Phone',
    `Ines,Duarte,${email},`,
    `Marek,Novak,${generateEmail('marek')},`,
    'Mei,Tanaka,,+14155550123',
    `Ines,Duarte,${email.toUpperCase()},`,
    'Tom,Adeyemi,,',
  ];
  await openAttendees(phone, organizer, event);

  await phone.press(/^Import$/);
  await chooseFile(phone, 'guests.csv', rows.join('\n'));
  await phone.press('Preview 5 rows');
  await expect(phone.page.getByRole('tab', { name: '3 Valid' })).toBeVisible();
  await expect(phone.getText('no seat left for 1 person')).toBeVisible();
  await phone.page.getByRole('tab', { name: '1 Duplicate' }).click();
  await expect(phone.getText('Same email as row 2')).toBeVisible();
  await phone.page.getByRole('tab', { name: '1 Invalid' }).click();
  await expect(phone.getText('Needs an email or a phone number')).toBeVisible();
  await phone.press('Import 3 attendees');
  await phone.press('Confirm import');
  await expect(phone.getText('3 attendees imported')).toBeVisible();
  await phone.press('View attendees');

  await expect(phone.getButton(/Ines Duarte.*Invited/)).toBeVisible();
  expect(await organizer.listAttendees(event)).toHaveLength(3);
  await waitForEmail(email, /invit/i);
});

test('an export imports into a new event unchanged', async ({ phone, organizer }) => {
  const source = await organizer.createEvent({ name: 'Spring Meetup' });
  const target = await organizer.createEvent({ name: 'Autumn Meetup' });
  const fields = { firstName: '=1+1', lastName: 'Núñez', phone: '+442079460018', company: 'A, B' };
  const { email } = await organizer.addAttendee(source, fields);
  await openAttendees(phone, organizer, source);
  await phone.press('More actions');
  const content = await readSharedFile(phone, 'Export as CSV');

  await phone.launch();
  await phone.press(target.name);
  await phone.press(/^Attendees/);
  await phone.press(/^Import$/);
  await chooseFile(phone, 'export.csv', content);
  await phone.press('Preview 1 row');
  await phone.press('Import 1 attendee');
  await phone.press('Confirm import');
  await expect(phone.getText('1 attendee imported')).toBeVisible();

  expect(await organizer.listAttendees(target)).toMatchObject([{ ...fields, email }]);
});

test('an attendee added offline is listed at once and gets a pass after the sync', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const email = generateEmail('ada');
  await openAttendees(phone, organizer, event);
  await phone.setAirplaneMode(true);

  await phone.press(/^Add$/);
  await phone.getField('First name').fill('Ada');
  await phone.getField('Email').fill(email);
  await phone.press('Add attendee');
  await expect(phone.getButton(/Ada.*Registered/)).toBeVisible();
  await phone.setAirplaneMode(false);

  await waitForEmail(email);
  expect(await organizer.listAttendees(event)).toMatchObject([{ firstName: 'Ada', email }]);
});
