import { getPass } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createPaidEvent, finishCheckout, openAttendee, openCheckout } from './support/payments';

test('acceptance 9: an unpaid pass scans red, and green once the payment succeeds', async ({
  phone,
  organizer,
  browser,
}) => {
  const event = await createPaidEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  const { payload } = await getPass(attendee);
  const guestPage = await browser.newPage();
  await openCheckout(guestPage, attendee);
  await phone.openScanner(organizer.email, event.name);

  await phone.showQrCode(payload);
  await expect(phone.getScanCard('rejected')).toContainText('Unpaid');

  await finishCheckout(guestPage, 'Succeed');
  await phone.removeCode();
  await phone.showQrCode(payload);
  await expect(phone.getScanCard('accepted')).toContainText('Checked in');
});

test('a guest pays after a failed attempt, and gets a receipt and their pass', async ({
  page,
  organizer,
}) => {
  const attendee = await organizer.addAttendee(await createPaidEvent(organizer));
  await openCheckout(page, attendee);
  await finishCheckout(page, 'Fail');

  await page.getByRole('button', { name: 'Try again and pay €45.00' }).click();
  await finishCheckout(page, 'Succeed');
  await page.getByRole('link', { name: 'Show my pass' }).click();

  await expect(page.getByRole('button', { name: 'Add to Apple Wallet' })).toBeVisible();
  expect((await waitForEmail(attendee.email!, /receipt/i)).text).toContain('€45.00');
});

test('the pay link turns to paid while staff watch, and checks the guest in', async ({
  phone,
  organizer,
  browser,
}) => {
  const event = await createPaidEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  await phone.openScanner(organizer.email, event.name);
  await phone.showQrCode((await getPass(attendee)).payload);
  const linkResponse = phone.page.waitForResponse('**/payment-link');
  await phone.press('Show pay link');
  const guestPage = await browser.newPage();

  await guestPage.goto((await (await linkResponse).json()).url);
  await guestPage.getByRole('button', { name: 'Pay €45.00' }).click();
  await finishCheckout(guestPage, 'Succeed');
  await phone.press(/^Check in$/);

  await expect(phone.getText('Paid and ready to go.')).toBeVisible();
  expect(guestPage.url()).toContain('/pay/');
});

test('the owner takes cash on the pay link, which activates the pass', async ({
  phone,
  organizer,
}) => {
  const event = await createPaidEvent(organizer);
  await organizer.addAttendee(event);
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await phone.press('Show pay link');

  await phone.press('Record a payment');
  await phone.press('Cash');
  await phone.press('Activate the pass');

  await expect(phone.getText('The pass is active.')).toBeVisible();
});

test('the owner refunds an online payment, which cancels the pass', async ({
  phone,
  organizer,
  browser,
}) => {
  const event = await createPaidEvent(organizer);
  const guestPage = await browser.newPage();
  await openCheckout(guestPage, await organizer.addAttendee(event));
  await finishCheckout(guestPage, 'Succeed');
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await phone.press('Payments');

  await phone.press(/^Refund$/);
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Refund' }).click();

  await expect(phone.getText('Pass cancelled')).toBeVisible();
  await guestPage.reload();
  await expect(guestPage.getByRole('heading', { name: 'Refunded' })).toBeVisible();
});
