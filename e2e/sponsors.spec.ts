import { readFile } from 'node:fs/promises';
import { Account, generateEmail, getPass } from './support/api';
import { expect, test } from './support/fixtures';
import { readAttachment, waitForEmail } from './support/inbox';

async function createBooth(organizer: Account) {
  const event = await organizer.createEvent();
  const path = { eventId: event.id };
  const body = { name: 'Orbit', contactEmail: generateEmail('sponsor') };
  const sponsor = await organizer.call('post', '/events/{eventId}/sponsors', { path, body });
  const rep = await Account.create('Leo Brandt');
  await organizer.call('post', '/events/{eventId}/members', {
    path,
    body: { email: rep.email, role: 'sponsor_rep', sponsorId: sponsor.id },
  });
  const attendee = await organizer.addAttendee(event, { company: 'Kite Studio' });
  return { event, rep, attendee, pass: await getPass(attendee) };
}

test('a sponsor is added, its rep scans a badge, and the leads arrive by email', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  const rep = await Account.create('Leo Brandt');
  const contactEmail = generateEmail('sponsor');
  await phone.openEvent(organizer.email, event.name);
  await phone.press('Sponsors');
  await phone.press('Add sponsor');
  await phone.getField('Sponsor name').fill('Orbit');
  await phone.getField('Contact email').fill(contactEmail);
  await phone.press('Save');
  await phone.press('Invite a rep');
  await phone.getField('Rep’s email').fill(rep.email);
  await phone.press('Send invitation');
  await expect(phone.getText('Leo Brandt')).toBeVisible();

  await secondPhone.openEvent(rep.email, event.name);
  await secondPhone.showQrCode((await getPass(attendee)).payload);
  await expect(secondPhone.getScanCard('accepted')).toContainText('Amara Okafor');

  await phone.openEvent(organizer.email, event.name);
  await phone.press('Sponsors');
  await phone.press('Orbit');
  await phone.press('Send leads now');
  const csv = await readAttachment(await waitForEmail(contactEmail), 'text/csv');
  expect(csv.toString()).toContain(attendee.email);
});

test('a lead captured offline with a note is exported after reconnecting', async ({
  phone,
  organizer,
}) => {
  const { event, rep, pass } = await createBooth(organizer);
  await phone.openEvent(rep.email, event.name);
  await expect(phone.getText('No leads yet')).toBeVisible();
  await phone.setAirplaneMode(true);

  await phone.showQrCode(pass.payload);
  await phone.press('Add note and rating');
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await phone.getField('Note').fill('Wants a demo');
  await phone.press('Save');
  await phone.press('My leads');
  await phone.setAirplaneMode(false);
  await expect(phone.getButton(/Amara Okafor.*Wants a demo/)).toBeVisible();

  const download = phone.page.waitForEvent('download');
  await phone.press('Export');
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Kite Studio,4,Wants a demo',
  );
});

test('a repeat scan opens the existing lead', async ({ phone, organizer }) => {
  const { event, rep, attendee, pass } = await createBooth(organizer);
  await rep.call('post', '/events/{eventId}/leads', {
    path: { eventId: event.id },
    body: {
      passCode: attendee.passCode,
      capturedAt: attendee.createdAt,
      note: 'Met at lunch',
      rating: 5,
    },
  });
  await phone.openEvent(rep.email, event.name);

  await phone.showQrCode(pass.payload);

  await expect(phone.getField('Note')).toHaveValue('Met at lunch');
});

test('a guest who turns sharing off on their page cannot be captured', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const { event, rep, pass } = await createBooth(organizer);
  await secondPhone.page.goto(pass.portalUrl);
  await secondPhone.page.getByRole('link', { name: 'Sponsors and your details' }).click();
  await secondPhone.press('Don’t share with any sponsor');
  await expect(secondPhone.getText('Sharing is off')).toBeVisible();

  await phone.openEvent(rep.email, event.name);
  await phone.showQrCode(pass.payload);

  await expect(phone.getScanCard('rejected')).toContainText('chosen not to share');
});
