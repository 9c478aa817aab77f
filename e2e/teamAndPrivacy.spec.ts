import { Account, generateEmail } from './support/api';
import { createStaffMember, openHub } from './support/door';
import { chooseOption, openEventMenu } from './support/eventSetup';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import type { Phone } from './support/Phone';

const GUEST = { firstName: 'Zebedee' };

/** Returns every value of the phone's storage, which the preview keeps in IndexedDB. */
function readStorage(phone: Phone): Promise<string> {
  return phone.page.context().storageState({ indexedDB: true }).then(JSON.stringify);
}

test('invited staff see their tiles, and the owner sees their phone sync', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  const email = generateEmail('staff');
  await openHub(phone, organizer, event);
  await phone.press(/^Team/);
  await phone.press('Invite someone');
  await phone.getField('Email').fill(email);
  await phone.press('Send invitation');
  await waitForEmail(email, /added you to the team of Harbour Meetup/);

  await openHub(secondPhone, await Account.create('Priya', email), event);

  await expect(secondPhone.getButton(/^Scanner/)).toBeVisible();
  await expect(secondPhone.getButton(/^(Team|Messages|Sponsors|Event settings)/)).toHaveCount(0);
  await expect(phone.getButton(/^Priya Synced/)).toBeVisible({ timeout: 45_000 });
});

test('staff who are made organizers get the organizer’s tiles at once', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await openHub(secondPhone, await createStaffMember(organizer, event), event);
  await openHub(phone, organizer, event);

  await phone.press(/^Team/);
  await phone.press(/^Priya/);
  await chooseOption(phone, 'Organizer');
  await phone.press('Save role');

  await expect(secondPhone.getButton(/^Messages/)).toBeVisible();
});

test('staff who are made sponsor reps get the lead scanner at once', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await organizer.call('post', '/events/{eventId}/sponsors', {
    path: { eventId: event.id },
    body: { name: 'Orbit', contactEmail: generateEmail('sponsor') },
  });
  await openHub(secondPhone, await createStaffMember(organizer, event), event);
  await openHub(phone, organizer, event);

  await phone.press(/^Team/);
  await phone.press(/^Priya/);
  await chooseOption(phone, 'Sponsor rep');
  await chooseOption(phone, 'Orbit');
  await phone.press('Save role');

  await expect(secondPhone.getButton(/^My leads/i)).toBeVisible();
});

test('a removed member’s phone loses the event and its guests at once', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event, GUEST);
  await openHub(secondPhone, await createStaffMember(organizer, event), event);
  expect(await readStorage(secondPhone)).toContain(GUEST.firstName);
  await openHub(phone, organizer, event);

  await phone.press(/^Team/);
  await phone.press(/^Priya/);
  await phone.press('Remove from team');
  await phone.press(/^Remove$/);

  await expect(secondPhone.getText('Event unavailable')).toBeVisible();
  await expect.poll(() => readStorage(secondPhone)).not.toContain(GUEST.firstName);
});

test('erasure takes the guests off the owner’s and the staff’s phones', async ({
  phone,
  secondPhone,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event, GUEST);
  await openHub(secondPhone, await createStaffMember(organizer, event), event);
  await openHub(phone, organizer, event);
  expect(await readStorage(phone)).toContain(GUEST.firstName);

  await openEventMenu(phone, 'Archive');
  await phone.press('Archive event');
  await expect(phone.getText('This event is archived')).toBeVisible();
  await openEventMenu(phone, 'Erase personal data');
  await phone.press('Erase for good');

  await expect(phone.getText('The setup remains')).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(GUEST.firstName);
  await expect.poll(() => readStorage(secondPhone)).not.toContain(GUEST.firstName);
});

test('a deleted account leaves nothing on the phone or the server', async ({
  phone,
  organizer,
}) => {
  const event = await organizer.createDraft();
  await organizer.addAttendee(event, GUEST);
  await openHub(phone, organizer, event);
  await phone.goBack();

  await phone.press('Your account');
  await phone.press('Delete account');
  await phone.press('Delete for good');

  await expect(phone.getButton('Email me a code')).toBeVisible();
  await expect.poll(() => readStorage(phone)).not.toContain(GUEST.firstName);
  const newAccount = await Account.create('Maya', organizer.email);
  expect(await newAccount.call('get', '/events', {})).toEqual([]);
});
