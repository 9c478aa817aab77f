import type { Page } from '@playwright/test';
import { API_URL, generateEmail } from './support/api';
import {
  getPublicUrl,
  openInvitation,
  openPersonalPage,
  pressButton,
  submitRegistration,
} from './support/attendeePages';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';

// A page of the test server stands in for the organizer's meeting room.
const VIRTUAL_URL = `${API_URL}/static/portal/icon.svg`;

async function openEmailedLink(page: Page, email: string): Promise<void> {
  const { text } = await waitForEmail(email);
  await page.goto(text.match(/http\S+\/p\/[\w-]+/)![0]);
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a guest registers, switches to online and joins', async ({ page, organizer }) => {
    const email = generateEmail();
    const event = await organizer.createEvent({
      format: 'hybrid',
      registrationEnabled: true,
      virtualUrl: VIRTUAL_URL,
    });
    await page.goto(getPublicUrl(event));
    await submitRegistration(page, email);
    await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

    await openEmailedLink(page, email);
    await expect(page.getByRole('img', { name: 'Your QR pass' })).toBeVisible();
    await page.getByRole('link', { name: 'Switch to online' }).click();
    await pressButton(page, 'Switch to online');
    await expect(page.getByRole('img', { name: 'Your QR pass' })).toBeHidden();

    await pressButton(page, 'Join online');
    await expect(page).toHaveURL(VIRTUAL_URL);
  });

  test('an invited guest accepts, then cancels', async ({ page, organizer }) => {
    const event = await organizer.createEvent();
    await openInvitation(page, organizer, event);
    await pressButton(page, 'Accept invitation');
    await expect(page.getByRole('img', { name: 'Your QR pass' })).toBeVisible();

    await page.getByRole('link', { name: 'Cancel my registration' }).click();
    await pressButton(page, 'Yes, cancel');

    await expect(page.getByText('Your registration is cancelled')).toBeVisible();
    expect(await organizer.listAttendees(event)).toMatchObject([{ status: 'cancelled' }]);
  });
});

test('the emailed link of a priced registration leads to payment', async ({ page, organizer }) => {
  const email = generateEmail();
  const event = await organizer.createEvent({
    registrationEnabled: true,
    ticketTypes: [{ name: 'Dinner', priceCents: 12000, currency: 'EUR' }],
  });
  await page.goto(getPublicUrl(event));
  await submitRegistration(page, email);

  await openEmailedLink(page, email);

  await expect(page.getByText('Your seat is held for')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay' })).toBeVisible();
});

test('a full venue leaves only the online ticket', async ({ page, organizer }) => {
  const event = await organizer.createEvent({
    format: 'hybrid',
    registrationEnabled: true,
    capacity: 1,
  });
  await organizer.addAttendee(event);

  await page.goto(getPublicUrl(event));

  await expect(page.getByRole('radio', { name: /Sold out/ })).toBeDisabled();
  await expect(page.getByRole('radio', { name: /Online/ })).toBeChecked();
});

test('the countdown becomes Join when the window opens', async ({ page, organizer }) => {
  await page.clock.install();
  const event = await organizer.createEvent({
    format: 'virtual',
    startsAt: new Date(Date.now() + 20 * 60_000).toISOString(),
    checkInOpensMin: 15,
  });
  await openPersonalPage(page, organizer, event);
  await page.clock.fastForward('02:30');
  await expect(page.getByRole('timer')).toContainText('02 min');
  await expect(page.getByRole('button', { name: 'Join online' })).toBeHidden();

  await page.clock.fastForward('02:31');

  await expect(page.getByRole('button', { name: 'Join online' })).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a London webinar shows both zones', async ({ page, organizer }) => {
    const event = await organizer.createEvent({
      format: 'virtual',
      timeZone: 'Europe/London',
      startsAt: '2036-07-01T16:00:00Z',
      endsAt: '2036-07-01T17:00:00Z',
    });

    await openPersonalPage(page, organizer, event);

    await expect(page.getByText('Tue 1 Jul, 17:00 – 18:00 London time')).toBeVisible();
    await expect(page.getByText(/Wed,? 2 Jul, 0?4:00\s?–\s?0?5:00/)).toBeVisible();
  });
});
