import { getPass } from './support/api';
import { expect, test } from './support/fixtures';
import { readAttachment, waitForEmail } from './support/inbox';

test('acceptance 4: the QR image from the pass email scans green within 3 s', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const attendee = await organizer.addAttendee(event);
  const qrImage = await readAttachment(
    await waitForEmail(attendee.email!, /Your pass/),
    'image/png',
  );
  await phone.openScanner(organizer.email, event.name);

  await phone.showPng(qrImage);

  await expect(phone.getScanCard('accepted')).toContainText('Amara Okafor', { timeout: 3_000 });
});

test('acceptance 5: a second scan is amber with the earlier time', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const { payload } = await getPass(await organizer.addAttendee(event));
  await phone.openScanner(organizer.email, event.name);
  await phone.showQrCode(payload);
  await expect(phone.getScanCard('accepted')).toBeVisible();

  await phone.removeCode();
  await phone.showQrCode(payload);

  const [attendee] = await organizer.listAttendees(event);
  const admissionTime = new Date(attendee.checkIns[0].scannedAt).toLocaleTimeString('en-GB', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: event.timeZone,
  });
  await expect(phone.getScanCard('duplicate')).toContainText(`At ${admissionTime} by you`);
});

test('acceptance 12: with the camera denied, search still checks a guest in', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event, { firstName: 'Sofía', lastName: 'Núñez' });
  await phone.launch();
  await phone.changeSettings({ cameraPermission: 'denied' });
  await phone.openScanner(organizer.email, event.name);

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.press('Open settings');
  expect(await phone.page.evaluate(() => window.preview.deviceLog.settingsOpenCount)).toBe(1);

  await phone.press('Search');
  await phone.getField('Name, email, phone or pass code').fill('nunez sofia');
  await phone.press('Sofía Núñez');
  await expect(phone.getScanCard('accepted')).toContainText('Sofía Núñez');
});

test('a check-in raises the count on another phone', async ({ phone, secondPhone, organizer }) => {
  const event = await organizer.createEvent();
  const { payload } = await getPass(await organizer.addAttendee(event));
  await phone.openScanner(organizer.email, event.name);
  await secondPhone.openScanner(organizer.email, event.name);

  await phone.showQrCode(payload);

  // Well before the 30 s poll, so only the socket can have prompted it.
  await expect(secondPhone.getText('1 of 1 in')).toBeVisible({ timeout: 10_000 });
});

test('a keyboard scanner checks in one code after another', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const attendees = [
    await organizer.addAttendee(event, { firstName: 'Jonas' }),
    await organizer.addAttendee(event, { firstName: 'Mei' }),
  ];
  await phone.openScanner(organizer.email, event.name);
  await phone.press('Search');
  await expect(phone.getField('Name, email, phone or pass code')).toBeFocused();

  for (const attendee of attendees) {
    await phone.page.keyboard.type(`${(await getPass(attendee)).payload}\n`);
    await expect(phone.getScanCard('accepted')).toContainText(attendee.firstName);
  }
});
