import { convertToWallTime } from '../src/domain/wallTime';
import { generateEmail, getPass } from './support/api';
import { expect, test } from './support/fixtures';
import { getEmailPageUrl, listEmails, waitForEmail } from './support/inbox';
import { generatePhoneNumber, listSms } from './support/sms';

const MINUTE_MS = 60_000;
const WORKER_TIMEOUT = { timeout: 45_000 };

test('acceptance 10: a scheduled reminder sends one email and no SMS', async ({
  phone,
  organizer,
}) => {
  // The picker has no seconds, so the test waits for the next minute.
  test.slow();
  const event = await organizer.createEvent();
  const email = generateEmail();
  await organizer.addAttendee(event, { email });
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Messages/);
  await phone.press('New message');
  await phone.press(/^Template:/);
  await phone.press(/^Reminder/);
  await expect(phone.getText('1 person gets it')).toBeVisible();

  await phone.page.getByRole('radio', { name: 'Later' }).click();
  const sendTime = Math.ceil((Date.now() + 10_000) / MINUTE_MS) * MINUTE_MS;
  await phone.pickDateTime('Send at', convertToWallTime(sendTime, event.timeZone));
  await phone.press('Schedule');
  await expect(phone.getButton(/^Reminder/)).toContainText('Scheduled');
  await expect(phone.getButton(/^Reminder/)).toContainText('1 sent', { timeout: 2 * MINUTE_MS });

  expect(Date.now()).toBeGreaterThan(sendTime);
  await waitForEmail(email, /^Reminder/);
  const reminders = (await listEmails(email)).filter(({ subject }) => /^Reminder/.test(subject));
  expect(reminders).toHaveLength(1);
  const log = await organizer.call('get', '/events/{eventId}/messages', {
    path: { eventId: event.id },
  });
  expect(log.filter(({ channel }) => channel === 'sms')).toEqual([]);
});

test('a refused SMS is retried after the number is corrected', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const [reachedNumber, correctedNumber] = [generatePhoneNumber(), generatePhoneNumber()];
  await organizer.addAttendee(event, { firstName: 'Ada', phone: reachedNumber });
  const attendee = await organizer.addAttendee(event, { firstName: 'Bo', phone: '+351910000000' });
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Messages/);
  await phone.press('New message');
  await phone.page.getByRole('radio', { name: 'SMS' }).click();
  await phone.getField('Message').fill('Hi ');
  await phone.press('Insert First name');
  await phone.press('Send now');
  await phone.press(/^Send$/);
  await expect(phone.getButton(/^Announcement/)).toContainText('1 sent1 failed', WORKER_TIMEOUT);

  await organizer.call('patch', '/events/{eventId}/attendees/{attendeeId}', {
    path: { eventId: event.id, attendeeId: attendee.id },
    body: { phone: correctedNumber },
  });
  await phone.press(/^Announcement/);
  await phone.press('Retry 1 recipient');

  await expect.poll(() => listSms(correctedNumber), WORKER_TIMEOUT).toEqual(['Hi Bo']);
  expect(await listSms(reachedNumber)).toEqual(['Hi Ada']);
});

test('an attendee with only a phone gets their link by SMS', async ({ organizer }) => {
  const phoneNumber = generatePhoneNumber();
  const event = await organizer.createEvent();

  const attendee = await organizer.addAttendee(event, { email: null, phone: phoneNumber });

  const { portalUrl } = await getPass(attendee);
  await expect
    .poll(() => listSms(phoneNumber), WORKER_TIMEOUT)
    .toEqual([expect.stringContaining(portalUrl)]);
});

test('unsubscribing from an email removes the attendee from later sends', async ({
  page,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const email = generateEmail();
  await organizer.addAttendee(event, { email });
  const path = { eventId: event.id };
  const body = { channel: 'email', template: 'announcement', subject: 'News', body: 'Hi' } as const;
  await organizer.call('post', '/events/{eventId}/messages', { path, body });

  await page.goto(getEmailPageUrl(await waitForEmail(email, /^News/)));
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('button', { name: 'Unsubscribe' }).click();

  await expect(page.getByText('You’re unsubscribed')).toBeVisible();
  expect(
    await organizer.call('post', '/events/{eventId}/messages/preview', { path, body }),
  ).toMatchObject({ recipientCount: 0, skipped: [{ reason: 'unsubscribed', count: 1 }] });
});
