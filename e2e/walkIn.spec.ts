import { listCheckIns, openHub, submitWalkIn } from './support/door';
import { expect, test } from './support/fixtures';

test('acceptance 6: an offline walk-in shows 1 pending and syncs within 30 s', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await openHub(phone, organizer, event);
  await phone.setAirplaneMode(true);

  await phone.press('Walk-in');
  await submitWalkIn(phone, 'Sofia');
  await expect(phone.getScanCard('accepted')).toContainText('Sofia');
  await phone.goBack();
  await expect(phone.getButton('Sync status: 1 pending')).toBeVisible();
  expect(await organizer.listAttendees(event)).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect(phone.getButton('Sync status: Synced')).toBeVisible({ timeout: 30_000 });
  expect(await organizer.listAttendees(event)).toMatchObject([
    { firstName: 'Sofia', source: 'walk_in', checkIns: [{ result: 'accepted' }] },
  ]);
});

for (const connection of ['online', 'offline']) {
  test(`acceptance 8: at capacity, a walk-in is refused ${connection}`, async ({
    phone,
    organizer,
  }) => {
    const event = await organizer.createEvent({ capacity: 2 });
    await organizer.addAttendee(event);
    await organizer.addAttendee(event);
    await openHub(phone, organizer, event);
    await phone.setAirplaneMode(connection === 'offline');

    await phone.press('Walk-in');
    await submitWalkIn(phone, 'Sofia');

    await expect(phone.getScanCard('rejected')).toContainText(/capacity full/i);
    await phone.setAirplaneMode(false);
    await phone.goBack();
    await phone.waitUntilSynced();
    expect(await organizer.listAttendees(event)).toHaveLength(2);
  });
}

test('a priced walk-in is shown the pay link, and is checked in after paying', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createEvent({
    ticketTypes: [
      { name: 'Workshop', attendanceMode: 'in_person', priceCents: 4500, currency: 'EUR' },
    ],
  });
  await openHub(phone, organizer, event);
  await phone.press('Walk-in');

  await submitWalkIn(phone, 'Sofia');
  await expect(phone.page.getByRole('img', { name: /QR/ }).filter({ visible: true })).toBeVisible();
  await phone.goBack();
  await expect(phone.getText('Not checked in · unpaid')).toBeVisible();
  const [guest] = await organizer.listAttendees(event);
  await organizer.call('post', '/events/{eventId}/attendees/{attendeeId}/payments', {
    path: { eventId: event.id, attendeeId: guest!.id },
    body: { method: 'cash' },
  });
  await expect(phone.getText('Payment received')).toBeVisible();
  await phone.press(/^Check in$/);

  await expect(phone.getScanCard('accepted')).toContainText('Sofia');
  expect(await listCheckIns(organizer, event)).toMatchObject([
    { reason: 'unpaid' },
    { result: 'accepted' },
  ]);
});

test('two offline walk-ins for the last seat with one email are kept for review', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent({ capacity: 1 });
  for (const [device, firstName] of [
    [phone, 'Sofia'],
    [secondPhone, 'Sofi'],
  ] as const) {
    await openHub(device, organizer, event);
    await device.setAirplaneMode(true);
    await device.press('Walk-in');
    await submitWalkIn(device, firstName, 'sofia@example.org');
    await expect(device.getScanCard('accepted')).toBeVisible();
    await device.goBack();
  }

  await secondPhone.setAirplaneMode(false);
  await secondPhone.waitUntilSynced();
  await phone.setAirplaneMode(false);
  await phone.press('2 things need your review');

  await expect(phone.getButton(/^Sofi Over capacity/)).toBeVisible();
  await expect(phone.getText('Possible duplicates')).toBeVisible();
  expect(await organizer.listAttendees(event)).toHaveLength(2);
});

test('a failed submit brings the first invalid field into view', async ({ phone, organizer }) => {
  await phone.page.setViewportSize({ width: 320, height: 400 });
  await openHub(phone, organizer, await organizer.createEvent());
  await phone.press('Walk-in');
  await phone.getField('Phone').fill('12');

  await submitWalkIn(phone, 'Sofia');

  await expect(phone.getField('Phone')).toBeFocused();
  await expect(phone.getField('Phone')).toBeInViewport();
});
