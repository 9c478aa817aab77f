import { getPass, HOUR_MS, SEED } from '../support/api';
import {
  chooseOption,
  choosePickerOption,
  joinOnline,
  openEventMenu,
  VIRTUAL_URL,
} from '../support/eventSetup';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';

test('setup of a new event', async ({ phone, organizer }) => {
  const { page } = phone;
  await page.route('**/payments/settings', route =>
    route.fulfill({ json: { isProviderConfigured: false } }),
  );
  await phone.signIn(organizer.email);
  await phone.press('Create your first event');
  await capture(page, 'setup-new');
  await phone.getField('Event name').fill('Winter Design Conference');
  await chooseOption(phone, 'Hybrid');
  await phone.press(/^Time zone:/);
  await page.getByRole('searchbox').last().fill('lon');
  await expect(phone.getButton(/^London/)).toBeVisible();
  await capture(page, 'setup-time-zone');
  await phone.press(/^London/);
  await phone.pickDateTime('Starts', '2030-12-25T17:00');
  await phone.press(/^Country:/);
  await capture(page, 'setup-country');
  await page.getByRole('searchbox').last().fill('zzzz');
  await capture(page, 'setup-country-no-match');
  await phone.press('Close');
  await phone.getField('Venue name').fill('The Glasshouse');
  await phone.press('Pin it on the map');
  await page.getByTestId('venue-map').click();
  await capture(page, 'setup-pin');
  await phone.press('Done');
  await phone.getField('Price (GBP)').first().fill('120');
  await choosePickerOption(phone, 'Currency', 'euro', /^EUR/);
  await expect(phone.getText('Christmas Day')).toBeVisible();
  await capture(page, 'setup-hybrid', { height: 3700 });
  await phone.getField('Virtual link').fill('zoom room 4');
  await phone.getField('Price (EUR)').first().fill('12.345');
  await phone.press('Save draft');
  await phone.getField('Virtual link').scrollIntoViewIfNeeded();
  await capture(page, 'setup-errors');
  await phone.setAirplaneMode(true);
  await capture(page, 'setup-offline');
});

test('a change that affects attendees', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.waitUntilSynced();
  await openEventMenu(phone, 'Edit event');
  await chooseOption(phone, 'In person');
  await phone.press('Save changes');
  await expect(phone.getButton('Confirm and save')).toBeVisible();
  await capture(phone.page, 'setup-review');
});

test('hub of a live hybrid event', async ({ phone }) => {
  const { page } = phone;
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.waitUntilSynced();
  await capture(page, 'hub-hybrid');
  await capture(page, 'hub-hybrid-full', { height: 1400 });
  await phone.press('Event settings');
  await capture(page, 'hub-menu');
  await phone.press('Registration page');
  await capture(page, 'registration');
  await phone.goBack();
  await phone.press('Change virtual link');
  await capture(page, 'hub-virtual-link');
  await phone.press('Close');
  await phone.getText(SEED.liveEventName).scrollIntoViewIfNeeded();
  await phone.setAirplaneMode(true);
  await capture(page, 'hub-offline');
});

test('hub for staff, while loading and without the list', async ({ phone }) => {
  await phone.page.route('**/attendees?*', () => undefined);
  await phone.openEvent(SEED.staffEmail, SEED.liveEventName);
  await capture(phone.page, 'hub-loading');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'hub-offline-without-list');
  await phone.page.unroute('**/attendees?*');
  await phone.setAirplaneMode(false);
  await phone.launch();
  await phone.press(SEED.liveEventName);
  await phone.waitUntilSynced();
  await capture(phone.page, 'hub-staff');
});

for (const [name, eventName, tab] of [
  ['hub-virtual-upcoming', SEED.virtualEventName],
  ['hub-draft', SEED.draftEventName],
  ['hub-ended', SEED.endedEventName, 'Past'],
] as [string, string, 'Past'?][]) {
  test(name, async ({ phone }) => {
    await phone.openEvent(SEED.organizerEmail, eventName, tab);
    await phone.waitUntilSynced();
    await capture(phone.page, name);
  });
}

test('hub of a live virtual event', async ({ phone, secondPhone, organizer }) => {
  const event = await organizer.createEvent({
    name: 'Pricing Webinar',
    format: 'virtual',
    virtualUrl: VIRTUAL_URL,
  });
  await organizer.addAttendee(event);
  const attendee = await organizer.addAttendee(event, { firstName: '美咲', lastName: '佐藤' });
  await phone.openEvent(organizer.email, event.name);
  await phone.waitUntilSynced();
  await capture(phone.page, 'hub-virtual-live-empty');
  await joinOnline(secondPhone.page, (await getPass(attendee)).portalUrl);
  await expect(phone.getText('美咲 佐藤')).toBeVisible();
  await capture(phone.page, 'hub-virtual-live');
});

test('hub of an incomplete draft with a long name', async ({ phone, organizer }) => {
  const name = 'Конференция по дизайну продуктов 国際プロダクトデザイン会議 '.repeat(2).trim();
  await organizer.createDraft({ name, format: 'hybrid', virtualUrl: null });
  await phone.openEvent(organizer.email, name);
  await phone.waitUntilSynced();
  await capture(phone.page, 'hub-draft-incomplete');
  await openEventMenu(phone, 'Registration page');
  await capture(phone.page, 'registration-off');
});

test('hub of an archived and then erased event', async ({ phone, organizer }) => {
  const event = await organizer.createEvent({
    startsAt: new Date(Date.now() - 50 * HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() - 48 * HOUR_MS).toISOString(),
  });
  await organizer.addAttendee(event);
  await organizer.call('post', '/events/{eventId}/archive', { path: { eventId: event.id } });
  await phone.openEvent(organizer.email, event.name, 'Past');
  await phone.waitUntilSynced();
  await capture(phone.page, 'hub-archived');
  await openEventMenu(phone, 'Erase personal data');
  await capture(phone.page, 'hub-erase-confirmation');
  await phone.press('Erase for good');
  await expect(phone.getText('The setup remains')).toBeVisible();
  await capture(phone.page, 'hub-erased');
});
