import { expect, type Page } from '@playwright/test';
import type { Attendee } from '../../src/api/types';
import { type Account, API_URL, getPass } from './api';
import { moveToPast, type Visitor } from './attendeePages';
import { createPaidEvent, finishCheckout, openCheckout } from './payments';

/** Opens each state that a checkout leads to, and calls `visit` with its name. */
export async function visitCheckoutPages(page: Page, organizer: Account, visit: Visitor) {
  const event = await createPaidEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(attendee);
  const path = { eventId: event.id, attendeeId: attendee.id };
  await page.goto(portalUrl);
  await visit('pay-personal-page');
  await page.goto(`${portalUrl}/payment`);
  await visit('pay-due');
  await page.goto(`${portalUrl.replace('/p/', '/dev/p/')}/payment/timeout`);
  await visit('pay-timeout');
  const signedLink = await organizer.call(
    'get',
    '/events/{eventId}/attendees/{attendeeId}/payment-link',
    { path },
  );
  await page.goto(signedLink.url);
  await visit('pay-signed-page');

  await openCheckout(page, attendee);
  await visit('pay-test-checkout');
  await removeRefreshHeader(page);
  await page.goto(`${portalUrl}/payment`);
  await visit('pay-pending');
  let checkoutUrl = '';
  for (const [outcome, state] of [
    ['Fail', 'failed'],
    ['Expire', 'expired'],
    ['Keep processing', 'processing'],
  ] as const) {
    checkoutUrl = await openCheckout(page, attendee);
    await finishCheckout(page, outcome);
    await page.reload();
    await visit(`pay-${state}`);
  }
  await page.goto(checkoutUrl);
  await finishCheckout(page, 'Succeed');
  await visit('pay-paid');
  await page.goto(portalUrl);
  await visit('pay-personal-page-paid');

  const { payments } = await organizer.call(
    'get',
    '/events/{eventId}/attendees/{attendeeId}/payments',
    { path },
  );
  await organizer.call('post', '/events/{eventId}/payments/{paymentId}/refund', {
    path: { eventId: event.id, paymentId: payments[0]!.id },
  });
  await page.goto(`${portalUrl}/payment`);
  await visit('pay-refunded');

  await openCheckout(page, await organizer.addAttendee(event));
  await finishCheckout(page, 'Charge half the amount');
  await visit('pay-in-review');
}

/** Opens each state in which no checkout can start, and calls `visit` with its name. */
export async function visitPagesWithoutCheckout(page: Page, organizer: Account, visit: Visitor) {
  async function visitState(attendee: Attendee, name: string, title: string): Promise<void> {
    await page.goto(`${(await getPass(attendee)).portalUrl}/payment`);
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await visit(name);
  }

  const event = await createPaidEvent(organizer);
  const path = { eventId: event.id };
  const paidInvitee = await organizer.inviteAttendee(event, { markPaid: true });
  await visitState(paidInvitee, 'pay-paid-invited', 'Paid');

  const seatHolder = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(seatHolder);
  await page.goto(`${portalUrl.replace('/p/', '/dev/p/')}/payment/no-provider`);
  await visit('pay-organizer');

  await organizer.call('patch', '/events/{eventId}', { path, body: { capacity: 1 } });
  const invitee = await organizer.inviteAttendee(event);
  await visitState(invitee, 'pay-sold-out', 'No seats left');
  await visitState(paidInvitee, 'pay-paid-without-seat', 'Paid, but the last seat was taken');

  await organizer.call('delete', '/events/{eventId}/attendees/{attendeeId}/registration', {
    path: { ...path, attendeeId: seatHolder.id },
  });
  await visitState(seatHolder, 'pay-cancelled', 'Registration cancelled');
  await moveToPast(organizer, event);
  await visitState(invitee, 'pay-closed', 'Payments are closed');

  const freeAttendee = await organizer.addAttendee(await organizer.createEvent());
  await visitState(freeAttendee, 'pay-free', 'Nothing to pay');
  await page.goto(`${API_URL}/pay/expired`);
  await visit('signed-link-expired');
}

/** A waiting payment page reloads itself, which would interrupt a visit. */
async function removeRefreshHeader(page: Page): Promise<void> {
  await page.route('**/p/*/payment', async route => {
    if (route.request().method() !== 'GET') {
      return route.continue();
    }
    const response = await route.fetch();
    const headers = response.headers();
    delete headers.refresh;
    return route.fulfill({ response, headers });
  });
}
