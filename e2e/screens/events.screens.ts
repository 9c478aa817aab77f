import { generateEmail, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getEmailPageUrl, waitForEmail } from '../support/inbox';
import { holdRequests } from '../support/requests';
import { capture } from '../support/screenshots';

test('sign-in', async ({ phone }) => {
  const email = generateEmail('maya');
  await phone.launch();
  await phone.getField('Email').fill(email);
  await capture(phone.page, 'sign-in');
  await phone.press('Email me a code');
  const message = await waitForEmail(email);
  await phone.getField('Sign-in code').fill(message.subject.startsWith('0') ? '111111' : '000000');
  await expect(phone.getText('That code isn’t right')).toBeVisible();
  await capture(phone.page, 'sign-in-wrong-code');
  await phone.getField('Sign-in code').fill(message.subject.slice(0, 6));
  await phone.getField('Your name').fill('Maya Okonkwo');
  await capture(phone.page, 'sign-in-name');
  await phone.press('Continue');
  await expect(phone.getButton('Create your first event')).toBeVisible();
  await capture(phone.page, 'events-empty');
  await phone.page.goto(getEmailPageUrl(message));
  await capture(phone.page, 'email-sign-in-code');
});

test('events', async ({ phone }) => {
  await phone.signIn(SEED.organizerEmail);
  await expect(phone.getButton(SEED.liveEventName)).toBeVisible();
  await capture(phone.page, 'events');
  await phone.page.getByRole('tab', { name: 'Past' }).click();
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'events-past-offline');
});

test('events while loading and after a failure', async ({ phone }) => {
  const failRequests = await holdRequests(phone.page, '**/events');
  await phone.signIn(SEED.organizerEmail);
  await capture(phone.page, 'events-loading');
  failRequests();
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture(phone.page, 'events-error');
});
