import { getPass } from './support/api';
import { expect, test } from './support/fixtures';
import { listEmails, waitForEmail } from './support/inbox';
import { openAttendee } from './support/payments';

const WORKER_TIMEOUT = { timeout: 45_000 };

test('Resend pass emails the pass again', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const { email } = await organizer.addAttendee(event);
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await waitForEmail(email!);

  await phone.press('Resend pass');

  await expect
    .poll(() => listEmails(email!), WORKER_TIMEOUT)
    .toMatchObject(Array(2).fill({ subject: 'Your pass for Harbour Meetup' }));
});

test('Register now gives an invited attendee a seat', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  await organizer.inviteAttendee(event);
  await openAttendee(phone, organizer.email, event, 'Lena Fischer');

  await phone.press('Register now');

  await expect(phone.getText('Lena Fischer is registered.')).toBeVisible();
  expect(await organizer.listAttendees(event)).toMatchObject([{ status: 'registered' }]);
});

test('Restore gives a cancelled attendee their seat back', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  await organizer.call('delete', '/events/{eventId}/attendees/{attendeeId}/registration', {
    path: { eventId: event.id, attendeeId: attendee.id },
  });
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');

  await phone.press('Restore registration');

  await expect(phone.getButton(/^Check in$/)).toBeVisible();
  expect(await organizer.listAttendees(event)).toMatchObject([{ status: 'registered' }]);
});

test('Delete removes the attendee and their page', async ({ phone, organizer, request }) => {
  const event = await organizer.createEvent();
  const { portalUrl } = await getPass(await organizer.addAttendee(event));
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');

  await phone.press('Delete attendee');
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(phone.getText('No one on the list yet')).toBeVisible();
  expect((await request.get(portalUrl)).status()).toBe(404);
});

test('Switch to in person changes an online ticket', async ({ phone, organizer }) => {
  const event = await organizer.createEvent({
    format: 'hybrid',
    ticketTypes: [{ name: 'Hall' }, { name: 'Livestream', attendanceMode: 'virtual' }],
  });
  const [hall, livestream] = event.ticketTypes;
  await organizer.addAttendee(event, { ticketTypeId: livestream!.id });
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');

  await phone.press('Switch to in person');
  await phone.press(/^Hall/);

  await expect
    .poll(() => organizer.listAttendees(event))
    .toMatchObject([{ ticketTypeId: hall!.id }]);
});

test('Print badge opens the attendee’s badge for printing', async ({
  phone,
  organizer,
  context,
}) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event);
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');

  await phone.press('Print badge');
  const [printPage] = await Promise.all([context.waitForEvent('page'), phone.press(/^Print$/)]);

  await expect(printPage.getByRole('img', { name: 'The badge of Amara Okafor' })).toBeVisible();
});
