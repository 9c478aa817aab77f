import { API_URL, generateEmail, getPass, HOUR_MS, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getEmailPageUrl, waitForEmail } from '../support/inbox';
import type { Phone } from '../support/Phone';
import { capture } from '../support/screenshots';
import { generatePhoneNumber } from '../support/sms';

const LOG_ROUTE = '**/events/*/messages';

async function openMessages(phone: Phone, email: string, eventName: string): Promise<void> {
  await phone.openEvent(email, eventName);
  await phone.press(/^Messages/);
}

function choose(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('radio', { name }).filter({ visible: true }).last().click();
}

test('send log', async ({ phone }) => {
  await openMessages(phone, SEED.organizerEmail, SEED.liveEventName);
  await expect(phone.getButton(/^Reminder/)).toBeVisible();
  await capture(phone.page, 'messages-log');
  await phone.press(/^Reminder/);
  await expect(phone.getText('The address was refused').first()).toBeVisible();
  await capture(phone.page, 'message-failures', { height: 1000 });
  await phone.goBack();
  await phone.press(/^Thank-you/);
  await capture(phone.page, 'message-scheduled');
  await phone.press('Cancel sending');
  await capture(phone.page, 'message-cancel');
  await phone.press('Keep it');
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'messages-offline');
});

test('automations', async ({ phone }) => {
  await openMessages(phone, SEED.organizerEmail, SEED.virtualEventName);
  await expect(phone.getButton('Next automatic reminder')).toBeVisible();
  await capture(phone.page, 'messages-next-reminder');
  await phone.press('Next automatic reminder');
  await expect(phone.getText('Daily sending limit')).toBeVisible();
  await capture(phone.page, 'messages-automations', { height: 1100 });
});

test('composer', async ({ phone }) => {
  await openMessages(phone, SEED.organizerEmail, SEED.liveEventName);
  await phone.press('New message');
  await phone.press(/^Template:/);
  await capture(phone.page, 'composer-templates');
  await phone.press(/^Reminder/);
  await expect(phone.getText('people get it')).toBeVisible();
  await choose(phone, 'Later');
  await capture(phone.page, 'composer', { height: 1150 });
  await phone.press(/^Who gets it:/);
  await capture(phone.page, 'composer-audience');
  await phone.press('Done');
  await phone.press('Preview');
  await expect(phone.getButton('Next recipient')).toBeVisible();
  await capture(phone.page, 'composer-preview-email');
  await phone.press('Close');
  await choose(phone, 'SMS');
  await choose(phone, 'Now');
  await phone.getField('Message').fill('Olá {first_name}! Your table is {table}. Pass: {link}');
  await expect(phone.getText('sent as typed')).toBeVisible();
  await capture(phone.page, 'composer-sms', { height: 1000 });
  await phone.press('Preview');
  await phone.press('Send a test SMS');
  await expect(phone.getText('Enter the full number')).toBeVisible();
  await capture(phone.page, 'composer-preview-sms');
  await phone.press('Close');
  await phone.press('Send now');
  await expect(phone.getText(/^Send to .* people\?/)).toBeVisible();
  await capture(phone.page, 'composer-confirm');
  await phone.press('Cancel');
  await phone.getField('Message').fill('');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'composer-offline-invalid');
});

test('send log of a draft', async ({ phone, organizer }) => {
  const event = await organizer.createDraft({ name: 'مؤتمر التصميم 東京 '.repeat(6).trim() });
  await openMessages(phone, organizer.email, event.name);
  await expect(phone.getText('No messages yet')).toBeVisible();
  await capture(phone.page, 'messages-empty');
  await phone.press('New message');
  await phone.press('Queue');
  await expect(phone.getButton(/^Announcement/)).toBeVisible();
  await capture(phone.page, 'messages-draft');
});

test('send log while sending', async ({ phone }) => {
  await phone.page.route(LOG_ROUTE, async route => {
    const response = await route.fetch();
    const [, first, second] = await response.json();
    const progress = { status: 'sending', sentCount: 640, pendingCount: 410 };
    const json = [
      { ...first, ...progress },
      { ...second, ...progress, delayReason: 'server_unavailable' },
    ];
    await route.fulfill({ response, json });
  });
  await openMessages(phone, SEED.organizerEmail, SEED.liveEventName);
  await expect(phone.getText('Paused', { exact: true })).toBeVisible();
  await capture(phone.page, 'messages-sending');
});

test('emails', async ({ page, organizer }) => {
  const tomorrow = Date.now() + 20 * HOUR_MS;
  const event = await organizer.createEvent({
    name: 'Product Summit',
    format: 'hybrid',
    startsAt: new Date(tomorrow).toISOString(),
    endsAt: new Date(tomorrow + 8 * HOUR_MS).toISOString(),
    ticketTypes: [
      { name: 'General' },
      { name: 'Livestream', attendanceMode: 'virtual' },
      { name: 'Workshop pass', priceCents: 16_500 },
    ],
  });
  const { startsAt, endsAt } = event;
  await organizer.createEvent({
    name: 'Spring Meetup',
    startsAt,
    endsAt,
    registrationEnabled: true,
  });
  const path = { eventId: event.id };

  async function captureEmail(address: string, subject: RegExp, name: string): Promise<void> {
    await page.goto(getEmailPageUrl(await waitForEmail(address, subject)));
    await capture(page, `email-${name}`, { fullPage: true });
  }

  for (const [index, name] of ['pass', 'pass-virtual', 'pass-unpaid'].entries()) {
    const email = generateEmail();
    await organizer.addAttendee(event, { email, ticketTypeId: event.ticketTypes[index]?.id });
    await captureEmail(email, /^Your pass/, name);
  }

  const payerEmail = generateEmail();
  const ticketTypeId = event.ticketTypes[2]?.id;
  const payer = await organizer.addAttendee(event, { email: payerEmail, ticketTypeId });
  await organizer.call('post', '/events/{eventId}/attendees/{attendeeId}/payments', {
    path: { ...path, attendeeId: payer.id },
    body: { method: 'transfer' },
  });
  await captureEmail(payerEmail, /receipt/, 'receipt');
  await organizer.call('patch', '/events/{eventId}', {
    path,
    body: { startsAt: new Date(tomorrow + HOUR_MS).toISOString(), notifyAttendees: true },
  });
  await captureEmail(payerEmail, /^New time/, 'schedule-change');

  const { templates } = await organizer.call('get', '/events/{eventId}/messaging', { path });
  const email = generateEmail();
  const attendee = await organizer.addAttendee(event, { email, phone: generatePhoneNumber() });
  for (const { template, subject, emailBody } of templates.slice(1)) {
    const body = {
      channel: 'email',
      template,
      subject: `${template} ${subject}`,
      body: emailBody,
    } as const;
    await organizer.call('post', '/events/{eventId}/messages', { path, body });
  }
  for (const { template } of templates.slice(1)) {
    await captureEmail(email, new RegExp(`^${template}`), template);
  }

  const invitedEmail = generateEmail();
  await organizer.call('post', '/events/{eventId}/import', {
    path,
    body: {
      fileName: 'guests.csv',
      contentBase64: btoa(
        `First name,Email,Phone\nLena,${invitedEmail},\nTom,,${generatePhoneNumber()}`,
      ),
      dryRun: false,
      sendInvitations: true,
    },
  });
  await captureEmail(invitedEmail, /invited/, 'invitation');

  await page.goto(`${(await getPass(attendee)).portalUrl}/unsubscribe`);
  await capture(page, 'unsubscribe');
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await capture(page, 'unsubscribed');
  await page.goto(`${API_URL}/sample-link`);
  await capture(page, 'message-sample-link');
  await page.goto(`${API_URL}/dev/sms`);
  await capture(page, 'dev-sms');
});
