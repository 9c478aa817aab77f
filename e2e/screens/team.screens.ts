import { generateEmail, SEED } from '../support/api';
import { chooseOption } from '../support/eventSetup';
import { expect, test } from '../support/fixtures';
import { getEmailPageUrl, waitForEmail } from '../support/inbox';
import { capture } from '../support/screenshots';

test('team', async ({ phone, secondPhone }) => {
  await secondPhone.openEvent(SEED.staffEmail, SEED.liveEventName);
  await secondPhone.waitUntilSynced();
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.press(/^Team/);
  await expect(phone.getButton(/^Priya/)).toBeVisible();
  await capture(phone.page, 'team');
  await phone.press(/^Priya/);
  await capture(phone.page, 'team-member');
  await phone.press('Close');
  await phone.press('Invite someone');
  await chooseOption(phone, 'Sponsor rep');
  await phone.press('Send invitation');
  await capture(phone.page, 'team-invitation-errors');
  await phone.press('Close');
  await phone.press(/^Discard$/);
  await phone.setAirplaneMode(true);
  await expect(phone.getText('Active', { exact: true })).toHaveCount(0);
  await capture(phone.page, 'team-offline');
});

test('a new team', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  const email = generateEmail('a-volunteer-with-a-long-address');
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Team/);
  await expect(phone.getText('It’s just you so far')).toBeVisible();
  await capture(phone.page, 'team-empty');
  await phone.press('Invite someone');
  await phone.getField('Email').fill(email);
  await phone.press('Send invitation');
  await expect(phone.getText('Invited', { exact: true })).toBeVisible();
  await capture(phone.page, 'team-invited');
  await phone.page.goto(getEmailPageUrl(await waitForEmail(email)));
  await capture(phone.page, 'email-team-invitation');
});

test('account', async ({ phone, organizer }) => {
  await phone.signIn(organizer.email);
  await phone.press('Your account');
  await capture(phone.page, 'account');
  await phone.press('Delete account');
  await capture(phone.page, 'account-deletion');
});
