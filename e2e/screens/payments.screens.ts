import { expect, test } from '../support/fixtures';
import { visitCheckoutPages, visitPagesWithoutCheckout } from '../support/paymentPages';
import { createPaidEvent, finishCheckout, openAttendee, openCheckout } from '../support/payments';
import { capture } from '../support/screenshots';

const FULL_PAGE = { fullPage: true };

test('payment page', async ({ page, organizer }) => {
  await visitCheckoutPages(page, organizer, name => capture(page, name, FULL_PAGE));
});

test('payment page with no checkout', async ({ page, organizer }) => {
  await visitPagesWithoutCheckout(page, organizer, name => capture(page, name, FULL_PAGE));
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
