import { API_URL, getPass } from '../support/api';
import { expect, test } from '../support/fixtures';
import { createPaidEvent, finishCheckout, openAttendee, openCheckout } from '../support/payments';
import { capture } from '../support/screenshots';

const FULL_PAGE = { fullPage: true };

test('payment page', async ({ page, organizer }) => {
  const event = await createPaidEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(attendee);
  await page.goto(portalUrl);
  await capture(page, 'pay-personal-page', FULL_PAGE);
  await page.goto(`${portalUrl}/payment`);
  await capture(page, 'pay-due', FULL_PAGE);
  await openCheckout(page, attendee);
  await capture(page, 'pay-test-checkout', FULL_PAGE);
  await page.getByRole('link', { name: 'Return without paying' }).click();
  await capture(page, 'pay-pending', FULL_PAGE);
  let checkoutUrl = '';
  for (const [outcome, state] of [
    ['Fail', 'failed'],
    ['Expire', 'expired'],
    ['Keep processing', 'processing'],
  ] as const) {
    checkoutUrl = await openCheckout(page, attendee);
    await finishCheckout(page, outcome);
    await capture(page, `pay-${state}`, FULL_PAGE);
  }
  await page.goto(checkoutUrl);
  await finishCheckout(page, 'Succeed');
  await capture(page, 'pay-paid', FULL_PAGE);
  await page.goto(portalUrl);
  await capture(page, 'pay-personal-page-paid', FULL_PAGE);

  const path = { eventId: event.id, attendeeId: attendee.id };
  const { payments } = await organizer.call(
    'get',
    '/events/{eventId}/attendees/{attendeeId}/payments',
    { path },
  );
  await organizer.call('post', '/events/{eventId}/payments/{paymentId}/refund', {
    path: { eventId: event.id, paymentId: payments[0]!.id },
  });
  await page.goto(`${portalUrl}/payment`);
  await capture(page, 'pay-refunded', FULL_PAGE);
  await page.goto(`${API_URL}/pay/expired`);
  await capture(page, 'signed-link-expired', FULL_PAGE);
});

test('pay link', async ({ phone, organizer, browser }) => {
  const event = await createPaidEvent(organizer);
  await organizer.addAttendee(event, { firstName: 'Nguyễn Thị', lastName: 'Hằng' });
  await openAttendee(phone, organizer.email, event, 'Nguyễn Thị Hằng');
  const linkResponse = phone.page.waitForResponse('**/payment-link');
  await phone.press('Show pay link');
  await expect(phone.getText('Waiting for payment')).toBeVisible();
  await capture(phone.page, 'pay-link');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'pay-link-offline');
  await phone.setAirplaneMode(false);

  const guestPage = await browser.newPage();
  await guestPage.goto((await (await linkResponse).json()).url);
  await capture(guestPage, 'pay-signed-page', FULL_PAGE);
  await guestPage.getByRole('button', { name: 'Pay €45.00' }).click();
  await finishCheckout(guestPage, 'Succeed');
  await expect(phone.getText('The pass is active.')).toBeVisible();
  await capture(phone.page, 'pay-link-paid');
  await phone.press(/^Check in$/);
  await expect(phone.getText('Paid and ready to go.')).toBeVisible();
  await capture(phone.page, 'pay-link-checked-in');
});

test('pay link without a provider', async ({ phone, organizer }) => {
  const event = await createPaidEvent(organizer);
  await organizer.addAttendee(event);
  await phone.page.route('**/payments/settings', route =>
    route.fulfill({ json: { isProviderConfigured: false } }),
  );
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await phone.press('Show pay link');
  await expect(phone.getText('Online payments aren’t set up')).toBeVisible();
  await capture(phone.page, 'pay-link-no-provider');
});

test('attendee payments', async ({ phone, organizer, browser }) => {
  const event = await createPaidEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await phone.press('Payments');
  await expect(phone.getText('No payments yet')).toBeVisible();
  await capture(phone.page, 'payments-empty');

  const guestPage = await browser.newPage();
  await openCheckout(guestPage, attendee);
  await finishCheckout(guestPage, 'Fail');
  await openCheckout(guestPage, attendee);
  await phone.press('Record a payment');
  await capture(phone.page, 'payments-record');
  await phone.press('Cash');
  await phone.press('Activate the pass');
  await expect(phone.getText('Nothing to pay')).toBeVisible();
  await finishCheckout(guestPage, 'Succeed');
  await expect(phone.getText('Paid too much')).toBeVisible({ timeout: 20_000 });
  await capture(phone.page, 'payments-history');
  await phone.press(/^Refund$/);
  await capture(phone.page, 'payments-refund');
  await phone.press(/^Cancel$/);
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'payments-offline');
  await phone.setAirplaneMode(false);

  await phone.launch();
  await phone.press(event.name);
  await phone.press(/^Review$/);
  await expect(phone.getText('Paid too much')).toBeVisible();
  await capture(phone.page, 'payments-flagged');
});
