import { SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openPersonalPage } from '../support/followUp';
import type { Phone } from '../support/Phone';
import { capture } from '../support/screenshots';

async function openReports(phone: Phone): Promise<void> {
  await phone.press(/^Reports/);
  await expect(phone.getText(/^Updated/)).toBeVisible();
}

test('reports of an ended in-person event', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.endedEventName, 'Past');
  await openReports(phone);
  await capture(phone.page, 'reports');
  await capture(phone.page, 'reports-in-person', { height: 3300 });
  await phone.press('Export as CSV');
  await capture(phone.page, 'reports-export');
  await phone.press('Close');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'reports-offline');
});

test('reports of a live hybrid event', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await openReports(phone);
  for (const name of ['Arrivals', 'Registrations']) {
    await phone.page.getByRole('slider', { name }).click();
  }
  await capture(phone.page, 'reports-hybrid', { height: 2700 });
});

test('reports of an upcoming virtual event', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.virtualEventName);
  await openReports(phone);
  await capture(phone.page, 'reports-upcoming', { height: 1650 });
});

test('reports of a live virtual event', async ({ phone, secondPhone, organizer }) => {
  const event = await organizer.createEvent({ format: 'virtual' });
  await organizer.addAttendee(event);
  const browser = secondPhone.page;
  await openPersonalPage(browser, await organizer.addAttendee(event));
  // The stream's address is not followed.
  await browser.route('**/join', async route => {
    await route.fetch({ maxRedirects: 0 });
    await route.fulfill({ body: 'Joined' });
  });
  await browser.getByRole('button', { name: 'Join' }).click();
  await expect(browser.getByText('Joined', { exact: true })).toBeVisible();
  await phone.openEvent(organizer.email, event.name);
  await openReports(phone);
  await capture(phone.page, 'reports-virtual', { height: 1650 });
});

test('reports with no data', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.draftEventName);
  await openReports(phone);
  await capture(phone.page, 'reports-empty', { height: 1400 });
});
