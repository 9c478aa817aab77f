import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';
import {
  addSession,
  buildTimes,
  getDisplayUrl,
  MINUTE_MS,
  openAgendaTab,
  pickPhoto,
  postAnnouncement,
  toggleSwitch,
} from './support/agenda';
import { Account, generateEmail, getPass } from './support/api';
import { expect, test } from './support/fixtures';
import type { Event } from '../src/api/types';

const TV_SIZE = { width: 1280, height: 720 };

async function openPage(context: BrowserContext, url: string): Promise<Page> {
  const page = await context.newPage();
  await page.goto(url);
  return page;
}

async function openDisplay(page: Page, organizer: Account, event: Event): Promise<void> {
  await page.setViewportSize(TV_SIZE);
  await page.goto(await getDisplayUrl(organizer, event));
  await expect(page.locator('.clock')).not.toBeEmpty();
}

async function addStaff(organizer: Account, event: Event): Promise<Account> {
  const staff = await Account.create('Priya Nair', generateEmail('staff'));
  await organizer.call('post', '/events/{eventId}/members', {
    path: { eventId: event.id },
    body: { email: staff.email, role: 'staff' },
  });
  return staff;
}

test('a new session reaches another phone, an attendee page and the TV', async ({
  phone,
  secondPhone,
  organizer,
  context,
}) => {
  const event = await organizer.createEvent({ signageEnabled: true });
  await addSession(organizer, event, {});
  const { portalUrl } = await getPass(await organizer.addAttendee(event));
  const attendeePage = await openPage(context, `${portalUrl}/agenda`);
  const display = await openPage(context, await getDisplayUrl(organizer, event));
  await secondPhone.openEvent((await addStaff(organizer, event)).email, event.name);
  await secondPhone.press(/^Agenda/);
  await phone.openEvent(organizer.email, event.name);

  await phone.press(/^Agenda/);
  await phone.press('Add session');
  await phone.getField('Title').fill('Designing for no signal');
  await phone.press(/^Speakers:/);
  await phone.getField('Name').fill('Omar Rahman');
  await pickPhoto(phone, await display.screenshot());
  await phone.press('Save');
  await expect(phone.getButton('Speakers: Omar Rahman')).toBeVisible();
  await phone.press('Save');

  await expect(secondPhone.getButton(/Designing for no signal.*Omar Rahman/)).toBeVisible();
  await expect(display.locator('#next')).toContainText('Designing for no signal');
  await expect(attendeePage.getByText('Designing for no signal')).toBeVisible();
  await expect(attendeePage.locator('.session img')).toHaveJSProperty('naturalWidth', 512);
});

test('an announcement reaches an opted-in scanner, a personal page and the TV', async ({
  phone,
  secondPhone,
  organizer,
  context,
}) => {
  const text = `<b>Lunch</b> ${'is served on the terrace. '.repeat(10).trim()}`;
  const event = await organizer.createEvent({ signageEnabled: true });
  const pass = await getPass(await organizer.addAttendee(event));
  const attendeePage = await openPage(context, pass.portalUrl);
  const display = await openPage(context, await getDisplayUrl(organizer, event));
  await secondPhone.page.setViewportSize({ width: 320, height: 568 });
  await secondPhone.openEvent((await addStaff(organizer, event)).email, event.name);
  await secondPhone.press(/^Agenda/);
  await openAgendaTab(secondPhone, 'Announcements');
  await toggleSwitch(secondPhone, 'Alerts on this phone');
  await secondPhone.goBack();
  await secondPhone.press('Scan passes');
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Agenda/);
  await openAgendaTab(phone, 'Announcements');
  await phone.press('New announcement');
  await phone.getField('Announcement').fill(text);
  await secondPhone.showQrCode(pass.payload);
  const cardBox = await secondPhone.page.getByTestId('scan-card-accepted').boundingBox();

  await phone.press('Post now');

  const banner = secondPhone.page.getByTestId('push-banner');
  await expect(banner).toContainText(text);
  const bannerBox = await banner.boundingBox();
  expect(bannerBox!.y + bannerBox!.height).toBeLessThan(cardBox!.y);
  await expect(attendeePage.getByText(text)).toBeVisible();
  await expect(display.getByText(text)).toBeVisible();
});

test('a push opens the announcements', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  await phone.openEvent(organizer.email, event.name);
  await phone.waitUntilSynced();
  await phone.press(/^Agenda/);
  await openAgendaTab(phone, 'Announcements');
  await toggleSwitch(phone, 'Alerts on this phone');
  await phone.goBack();

  await postAnnouncement(organizer, event, 'Doors are open');
  await phone.page.getByTestId('push-banner').getByText('Doors are open').click();

  await expect(phone.page.getByRole('tab', { name: 'Announcements' })).toBeVisible();
  await expect(phone.getText('Doors are open')).toBeVisible();
});

test('the agenda is readable after a restart with no network', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  await addSession(organizer, event, {});
  await phone.openEvent(organizer.email, event.name);
  await expect(phone.getButton(/^Agenda.*1 session/)).toBeVisible();
  // The query cache is written at most once a second.
  await phone.page.waitForTimeout(2_000);

  await phone.setAirplaneMode(true);
  await phone.launch();
  await phone.press(event.name);
  await phone.press(/^Agenda/);

  await expect(phone.getText('Opening keynote')).toBeVisible();
  await expect(phone.getButton('Add session')).toBeDisabled();
});

test('the attendee pages work without JavaScript', async ({ browser, organizer }) => {
  const event = await organizer.createEvent();
  await addSession(organizer, event, {});
  await postAnnouncement(organizer, event, 'Doors are open');
  const context = await browser.newContext({ javaScriptEnabled: false });

  const page = await openPage(
    context,
    (await getPass(await organizer.addAttendee(event))).portalUrl,
  );
  await expect(page.getByText('Doors are open')).toBeVisible();
  await page.getByRole('link', { name: 'Agenda and speakers' }).click();

  await expect(page.getByRole('heading', { name: 'Opening keynote' })).toBeVisible();
  await context.close();
});

test('the attendee agenda has no accessibility violation', async ({ page, organizer }) => {
  const event = await organizer.createEvent();
  await addSession(organizer, event, { room: 'Main Stage' });
  await addSession(organizer, event, buildTimes(-60 * MINUTE_MS));
  await postAnnouncement(organizer, event, 'Doors are open');
  await postAnnouncement(organizer, event, 'Lunch is served');

  await page.goto(`${(await getPass(await organizer.addAttendee(event))).portalUrl}/agenda`);

  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
});

test('the TV advances with time while it has no network', async ({ page, organizer }) => {
  const event = await organizer.createEvent({ signageEnabled: true });
  await addSession(organizer, event, { title: 'Lightning talks', ...buildTimes(30 * MINUTE_MS) });
  await page.clock.install();
  // A connection would prompt a refetch, which corrects the page's clock again.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await openDisplay(page, organizer, event);
  await expect(page.locator('#next')).toContainText('Lightning talks');

  await page.context().setOffline(true);
  await page.clock.fastForward(31 * MINUTE_MS);

  await expect(page.locator('#now')).toContainText('Lightning talks');
});

test('the TV reconnects and shows what it missed', async ({ page, organizer }) => {
  const event = await organizer.createEvent({ signageEnabled: true });
  const sockets: WebSocketRoute[] = [];
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, socket =>
    isReachable ? sockets.push(socket.connectToServer()) : socket.close(),
  );
  await openDisplay(page, organizer, event);
  await expect.poll(() => sockets.length).toBe(1);

  isReachable = false;
  await sockets[0]!.close();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await postAnnouncement(organizer, event, 'Doors are open');
  isReachable = true;

  await expect(page.getByText('Doors are open')).toBeVisible();
  await expect(page.getByText('Reconnecting')).toBeHidden();
});

test('revoking the link closes an open TV page', async ({ phone, organizer, context }) => {
  const event = await organizer.createEvent();
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Agenda/);
  await phone.press('Signage');
  await toggleSwitch(phone, 'Show on screens');
  const url = await phone.getText(/\/tv\//).innerText();
  const display = await openPage(context, url);
  await expect(display.getByText('We’re glad you’re here.')).toBeVisible();

  await phone.press('Revoke link');
  await phone.press('Revoke link');

  await expect(display.getByText('This display is off')).toBeVisible();
  await expect(phone.getText(/\/tv\//)).not.toHaveText(url);
});

test('the TV follows the signage switch off and on', async ({ page, organizer }) => {
  const event = await organizer.createEvent({ signageEnabled: true });
  const setSignageEnabled = (signageEnabled: boolean) =>
    organizer.call('patch', '/events/{eventId}', {
      path: { eventId: event.id },
      body: { signageEnabled },
    });
  await openDisplay(page, organizer, event);

  await setSignageEnabled(false);
  await expect(page.getByText('This display is off')).toBeVisible();
  await setSignageEnabled(true);

  await expect(page.getByRole('heading', { name: event.name })).toBeVisible({ timeout: 30_000 });
});

test('switching CRM sync on delivers the attendees', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event);
  await organizer.addAttendee(event);
  await phone.openEvent(organizer.email, event.name);

  await phone.press('Event settings');
  await phone.press('CRM');
  await toggleSwitch(phone, 'Sync this event');

  await expect(phone.getText('2 attendees')).toBeVisible({ timeout: 45_000 });
  await expect(phone.getText('Up to date')).toBeVisible();
});
