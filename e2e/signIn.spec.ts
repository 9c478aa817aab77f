import { generateEmail } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';

test('acceptance 1: a new account signs in by emailed code and has no events', async ({
  phone,
}) => {
  const email = generateEmail('organizer');
  await phone.launch();

  await phone.getField('Email').fill(email);
  await phone.press('Email me a code');
  const { subject } = await waitForEmail(email);
  await phone.getField('Sign-in code').fill(subject.slice(0, 6));
  await phone.getField('Your name').fill('Maya Okonkwo');
  await phone.press('Continue');

  await expect(phone.getButton('Create your first event')).toBeVisible();
});

test('the app opens signed in after a restart in airplane mode', async ({ phone, organizer }) => {
  const event = await organizer.createEvent();
  await phone.openEvent(organizer.email, event.name);
  await phone.waitUntilSynced();

  await phone.restartInAirplaneMode();

  await expect(phone.getButton(event.name)).toBeVisible();
  await expect(phone.getText('You’re offline')).toBeVisible();
});
