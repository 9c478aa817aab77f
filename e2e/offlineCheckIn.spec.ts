import { HOUR_MS } from './support/api';
import {
  admitPasses,
  createStaffMember,
  expireSession,
  getQrPayload,
  listCheckIns,
  openHub,
} from './support/door';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';

test('acceptance 7: two offline phones admit one pass, and both show the conflict', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  const staff = await createStaffMember(organizer, event);
  await openHub(phone, organizer, event);
  await openHub(secondPhone, staff, event);
  for (const device of [phone, secondPhone]) {
    await device.setAirplaneMode(true);
    await admitPasses(device, attendee);
  }

  // The later scan is uploaded first.
  for (const device of [secondPhone, phone]) {
    await device.setAirplaneMode(false);
    await device.waitUntilSynced();
  }

  for (const [device, firstName, secondName] of [
    [phone, 'you', 'Priya Raman'],
    [secondPhone, 'Maya Okonkwo', 'you'],
  ] as const) {
    await device.press('Sync status');
    await expect(device.getButton(/Amara Okafor.*Two doors let this pass in/)).toBeVisible();
    await expect(device.getText(`by ${firstName}`).locator('..')).toContainText('Counted');
    await expect(device.getText(`by ${secondName}`).locator('..')).toContainText('Duplicate');
  }
  expect(await listCheckIns(organizer, event)).toMatchObject([
    { scannedByName: 'Maya Okonkwo', result: 'accepted' },
    { scannedByName: 'Priya Raman', result: 'duplicate' },
  ]);
});

test('scanning continues while requests hang, and syncs afterwards', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const amara = await organizer.addAttendee(event);
  const jonas = await organizer.addAttendee(event, { firstName: 'Jonas' });
  await openHub(phone, organizer, event);
  let isHanging = true;
  await phone.page.route('**/sync', route => (isHanging ? undefined : route.continue()));

  await admitPasses(phone, amara, jonas);
  await phone.press('Sync status: 2 pending');
  await expect(phone.getText('No connection · 2 waiting')).toBeVisible();
  isHanging = false;

  await expect(phone.getText('Up to date')).toBeVisible({ timeout: 40_000 });
  expect(await listCheckIns(organizer, event)).toMatchObject([
    { result: 'accepted' },
    { result: 'accepted' },
  ]);
});

test('the app restarts in airplane mode, keeps its queue and scans', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const amara = await organizer.addAttendee(event);
  const jonas = await organizer.addAttendee(event, { firstName: 'Jonas' });
  await openHub(phone, organizer, event);
  await phone.setAirplaneMode(true);
  await admitPasses(phone, amara);

  await phone.restartInAirplaneMode();
  await phone.press(event.name);
  await admitPasses(phone, jonas);
  await expect(phone.getButton('Sync status: 2 pending')).toBeVisible();
  await phone.press('Scan passes');
  await phone.showQrCode(getQrPayload(amara));

  await expect(phone.getScanCard('duplicate')).toContainText('Already checked in');
});

test('a restart returns to the open scanner, with the hub and Events behind it', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  await phone.openScanner(organizer.email, event.name);

  await phone.restartInAirplaneMode();
  await phone.showQrCode(getQrPayload(attendee));

  await expect(phone.getScanCard('accepted')).toContainText(attendee.firstName);
  await phone.press('Close scanner');
  await expect(phone.getButton('Sync status: 1 pending')).toBeVisible();
  await phone.goBack();
  await expect(phone.getButton(event.name)).toBeVisible();
});

test('an expired session keeps the queue, which is sent after signing in again', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendees = await Promise.all(
    ['Amara', 'Jonas', 'Mei'].map(firstName => organizer.addAttendee(event, { firstName })),
  );
  await openHub(phone, organizer, event);
  await phone.setAirplaneMode(true);
  await admitPasses(phone, ...attendees.slice(0, 2));
  await expireSession(phone);
  await phone.setAirplaneMode(false);
  await phone.press('Not now');

  await admitPasses(phone, attendees[2]!);
  await phone.press('Sync status: 3 pending');
  await phone.press('Sign in again');
  await phone.press('Email me a code');
  await phone
    .getField('Sign-in code')
    .fill((await waitForEmail(organizer.email)).subject.slice(0, 6));

  await expect(phone.getText('Up to date')).toBeVisible();
  expect(await listCheckIns(organizer, event)).toHaveLength(3);
});

test('another user on the phone neither sees nor sends the first user’s queue', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  const staff = await createStaffMember(organizer, event);
  await openHub(phone, staff, event);
  await phone.setAirplaneMode(true);
  await admitPasses(phone, attendee);
  await phone.goBack();
  await phone.press('Your account');
  await phone.press('Sign out');
  await expect(phone.getText('1 change hasn’t synced yet')).toBeVisible();
  await phone.press('Sign out');
  await expect(phone.getField('Email')).toBeVisible();
  await phone.setAirplaneMode(false);

  await openHub(phone, organizer, event);
  expect(await listCheckIns(organizer, event)).toEqual([]);

  await openHub(phone, staff, event);
  expect(await listCheckIns(organizer, event)).toMatchObject([{ scannedByName: 'Priya Raman' }]);
});

test('a phone whose clock is an hour slow records the true time', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  await phone.page.clock.setSystemTime(Date.now() - HOUR_MS);
  await openHub(phone, organizer, event);
  await phone.setAirplaneMode(true);
  const startTime = Date.now();

  await admitPasses(phone, attendee);
  await phone.setAirplaneMode(false);
  await phone.waitUntilSynced();

  const [checkIn] = await listCheckIns(organizer, event);
  expect(Math.abs(Date.parse(checkIn!.scannedAt) - startTime)).toBeLessThan(HOUR_MS / 60);
});

test('a first download that is cut off never calls a pass invalid', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event);
  const jonas = await organizer.addAttendee(event, { firstName: 'Jonas' });
  await phone.page.route('**/attendees?cursor=*', async route => {
    if (!route.request().url().endsWith('cursor=')) {
      await route.abort();
      return phone.setAirplaneMode(true);
    }
    const response = await route.fetch();
    const [firstRow] = (await response.json()).results;
    const cursor = `${firstRow.revision}.${firstRow.id}`;
    await route.fulfill({ response, json: { results: [firstRow], cursor, hasMore: true } });
  });
  await phone.openEvent(organizer.email, event.name);
  await expect(phone.getButton('Sync status: Offline')).toBeVisible();

  await phone.press('Scan passes');
  await phone.showQrCode(getQrPayload(jonas));

  await expect(phone.getScanCard('rejected')).toContainText('Guest list incomplete');
});

test('the hub, the list and the detail screen agree after scans and an undo', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const amara = await organizer.addAttendee(event);
  const jonas = await organizer.addAttendee(event, { firstName: 'Jonas' });
  await openHub(phone, organizer, event);
  await admitPasses(phone, amara, jonas);
  await expect(phone.getField('Checked in: 2')).toBeVisible();

  await phone.press(/^Attendees/);
  await phone.press(/Jonas.*\d:\d\d/);
  await phone.press('Undo check-in');
  await expect(phone.getText('Undo this check-in?')).toBeVisible();
  await phone.press('Undo check-in');

  await expect(phone.getText('Undone by Maya Okonkwo')).toBeVisible();
  await expect(phone.getButton(/^Check in$/)).toBeVisible();
  await phone.goBack();
  await expect(phone.getButton(/Jonas.*Registered/)).toBeVisible();
  await expect(phone.getButton(/Amara.*\d:\d\d/)).toBeVisible();
  await phone.goBack();
  await expect(phone.getField('Checked in: 1')).toBeVisible();
  await phone.waitUntilSynced();
  const checkIns = await listCheckIns(organizer, event);
  expect(checkIns.filter(({ result }) => result === 'accepted')).toHaveLength(1);
});

test('the old code scans red after a reissue', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  await openHub(phone, organizer, event);
  await phone.press(/^Attendees/);
  await phone.press('Amara Okafor');

  await phone.press('Reissue pass');
  await phone.press(/^Reissue pass$/);
  await expect(phone.getText('has a new pass')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await phone.press('Scan passes');
  await phone.showQrCode(getQrPayload(attendee));

  await expect(phone.getScanCard('rejected')).toContainText('Pass replaced');
});
