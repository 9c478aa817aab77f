import type { Page } from '@playwright/test';
import type { CrmStatus } from '../../src/api/crm';
import type { Event } from '../../src/api/types';
import {
  addSession,
  buildTimes,
  getDisplayUrl,
  MINUTE_MS,
  openAgendaTab,
  pickPhoto,
  postAnnouncement,
  toggleSwitch,
} from '../support/agenda';
import { Account, API_URL, getPass, HOUR_MS, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';

const LONG_TITLE =
  'The International Roundtable on Sustainable Product Design, Donaudampfschifffahrt and 国際プロダクトデザイン会議の未来';
const LONG_ANNOUNCEMENT =
  'Because of the weather, every afternoon workshop moves from the Terrace to the River Room on the first floor. Follow the orange signs from the main staircase, or take the lift beside the cloakroom. Sessions start ten minutes late, and the closing keynote is unchanged. Thank you!';

async function captureDisplay(page: Page, name: string): Promise<void> {
  await capture(page, name, { widths: [1280], height: 720 });
  await capture(page, name, { widths: [1920], height: 1080 });
}

/** A two-day event with long and non-Latin text, parallel sessions and a room clash. */
async function createCrowdedEvent(organizer: Account): Promise<Event> {
  const event = await organizer.createEvent({
    name: LONG_TITLE,
    format: 'hybrid',
    timeZone: 'Asia/Tokyo',
    endsAt: new Date(Date.now() + 30 * HOUR_MS).toISOString(),
    signageEnabled: true,
  });
  const speakerIds: string[] = [];
  for (const name of [
    'عبد الرحمن بن محمد الهاشمي',
    '田中 芽衣',
    'Wolfeschlegelsteinhausenbergerdorff',
  ]) {
    const request = { path: { eventId: event.id }, body: { name, headline: LONG_TITLE } };
    speakerIds.push((await organizer.call('post', '/events/{eventId}/speakers', request)).id);
  }
  const room = 'The Grand Ballroom of the East Wing, second floor';
  await addSession(organizer, event, { title: LONG_TITLE, room, speakerIds });
  await addSession(organizer, event, { title: 'مستقبل تصميم المنتجات', room });
  await addSession(organizer, event, { title: 'Office hours', room: 'Studio', speakerIds });
  for (const hours of [0.5, 2, 24, 25, 31]) {
    const times = buildTimes(hours * HOUR_MS);
    await addSession(organizer, event, { title: LONG_TITLE, room, speakerIds, ...times });
  }
  await postAnnouncement(organizer, event, LONG_ANNOUNCEMENT);
  return event;
}

test('agenda of the organizer', async ({ phone }) => {
  const { page } = phone;
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.press(/^Agenda/);
  await expect(phone.getText('Opening keynote')).toBeVisible();
  await capture(page, 'agenda-sessions');
  await phone.press('What sixty pricing');
  await capture(page, 'agenda-session');
  await phone.press(/^Edit$/);
  await phone.press(/^Speakers:/);
  await capture(page, 'agenda-speaker-picker');
  await phone.press('Done');
  await page.getByRole('radio', { name: 'River Room' }).click();
  await capture(page, 'agenda-session-form', { height: 1000 });
  await phone.goBack();
  await phone.press(/^Discard$/);

  await openAgendaTab(phone, 'Speakers');
  await capture(page, 'agenda-speakers');
  await phone.press('Amara Okafor');
  await capture(page, 'agenda-speaker');
  await phone.press(/^Edit$/);
  await capture(page, 'agenda-speaker-form');
  await pickPhoto(phone, Buffer.from('not an image'));
  await phone.press('Save');
  await expect(phone.getText('We couldn’t read that photo')).toBeVisible();
  await capture(page, 'agenda-speaker-form-error');
  await phone.goBack();
  await phone.press(/^Discard$/);

  await openAgendaTab(phone, 'Announcements');
  await capture(page, 'agenda-announcements');
  await phone.press('New announcement');
  await phone.getField('Announcement').fill('The closing keynote starts ten minutes late.');
  await capture(page, 'agenda-composer');
  await phone.press(/^Close$/);
  await phone.press(/^Discard$/);

  await phone.press('Signage');
  await expect(phone.getText(/\/tv\//)).toBeVisible();
  await capture(page, 'signage');
  await phone.setAirplaneMode(true);
  await capture(page, 'signage-offline');
  await phone.goBack();
  await openAgendaTab(phone, 'Sessions');
  await capture(page, 'agenda-offline');
});

test('empty agenda', async ({ phone, organizer }) => {
  const { page } = phone;
  const event = await organizer.createEvent();
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Agenda/);
  await expect(phone.getText('No sessions yet')).toBeVisible();
  await capture(page, 'agenda-empty');
  await openAgendaTab(phone, 'Speakers');
  await capture(page, 'agenda-speakers-empty');
  await openAgendaTab(phone, 'Announcements');
  await capture(page, 'agenda-announcements-empty');
  await phone.press('Signage');
  await capture(page, 'signage-off');
});

test('agenda with long text, and a push over the scanner', async ({ phone, organizer }) => {
  const event = await createCrowdedEvent(organizer);
  const pass = await getPass(await organizer.addAttendee(event));
  await phone.openEvent(organizer.email, 'The International Roundtable');
  await phone.press(/^Agenda/);
  await expect(phone.getText('Office hours')).toBeVisible();
  await capture(phone.page, 'agenda-long-text');
  await openAgendaTab(phone, 'Announcements');
  await toggleSwitch(phone, 'Alerts on this phone');
  await phone.goBack();
  await phone.press('Scan passes');
  await phone.showQrCode(pass.payload);
  await expect(phone.page.getByTestId('scan-card-accepted')).toBeVisible();
  await postAnnouncement(organizer, event, LONG_ANNOUNCEMENT);
  await expect(phone.page.getByTestId('push-banner')).toBeVisible();
  await capture(phone.page, 'push-over-scanner');
});

test('CRM', async ({ phone }) => {
  const { page } = phone;
  async function showStatus(changeStatus: (status: CrmStatus) => CrmStatus, text: string) {
    await page.route('**/crm', async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: changeStatus(await response.json()) });
    });
    await expect(phone.getText(text)).toBeVisible();
  }

  await phone.openEvent(SEED.organizerEmail, SEED.virtualEventName);
  await phone.press('Event settings');
  await phone.press('CRM');
  await expect(phone.getText('Keep your CRM up to date')).toBeVisible();
  await capture(page, 'crm-off');
  await phone.launch();
  await phone.press(SEED.liveEventName);
  await phone.press('Event settings');
  await phone.press('CRM');
  await expect(phone.getText('Up to date')).toBeVisible();
  await capture(page, 'crm');
  await showStatus(
    ({ deliveries: [first, second, ...others], ...status }) => ({
      ...status,
      failedCount: 1,
      pendingCount: 1,
      deliveries: [
        { ...first!, status: 'failed', failureReason: 'refused' },
        { ...second!, status: 'pending', failureReason: 'timeout' },
        ...others,
      ],
    }),
    'Some deliveries failed',
  );
  await capture(page, 'crm-failed');
  await showStatus(status => ({ ...status, isConfigured: false }), 'No CRM is connected');
  await capture(page, 'crm-unconfigured');
});

test('attendee agenda', async ({ page, organizer }) => {
  const [pass] = await (await fetch(`${API_URL}/dev/passes?eventId=${SEED.liveEventId}`)).json();
  await page.goto(pass.portalUrl);
  await capture(page, 'page-announcement');
  await page.getByRole('link', { name: 'Agenda and speakers' }).click();
  await capture(page, 'page-agenda', { fullPage: true });

  const event = await createCrowdedEvent(organizer);
  const ticketTypeId = event.ticketTypes.find(item => item.attendanceMode === 'virtual')!.id;
  const { portalUrl } = await getPass(await organizer.addAttendee(event, { ticketTypeId }));
  await page.goto(`${portalUrl}/agenda`);
  await capture(page, 'page-agenda-long-text', { fullPage: true });

  const emptyEvent = await organizer.createEvent();
  await page.goto(`${(await getPass(await organizer.addAttendee(emptyEvent))).portalUrl}/agenda`);
  await capture(page, 'page-agenda-empty');
});

test('TV', async ({ page, organizer }) => {
  async function openDisplay(account: Account, event: { id: string }, name: string) {
    await page.goto(await getDisplayUrl(account, event));
    await expect(page.locator('.clock')).not.toBeEmpty();
    await captureDisplay(page, name);
  }

  const seedOrganizer = await Account.create('Maya Okonkwo', SEED.organizerEmail);
  await openDisplay(seedOrganizer, { id: SEED.liveEventId }, 'tv');
  await capture(page, 'tv-portrait', { widths: [1080], height: 1920 });
  await openDisplay(organizer, await createCrowdedEvent(organizer), 'tv-long-text');

  const event = await organizer.createEvent({ signageEnabled: true });
  await openDisplay(organizer, event, 'tv-no-agenda');
  await addSession(organizer, event, buildTimes(-60 * MINUTE_MS));
  await addSession(organizer, event, { title: 'Lightning talks', ...buildTimes(20 * MINUTE_MS) });
  await openDisplay(organizer, event, 'tv-break');
  await addSession(organizer, event, { title: 'Designing for no signal', room: 'Main Stage' });
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openDisplay(organizer, event, 'tv-reconnecting');
  await page.goto(`${API_URL}/tv/revoked`);
  await captureDisplay(page, 'tv-off');
});
