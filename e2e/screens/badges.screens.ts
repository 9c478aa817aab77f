import { getPass, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { openAttendee } from '../support/payments';
import { capture } from '../support/screenshots';

test('badge', async ({ phone, organizer, context }) => {
  const event = await organizer.createEvent({ name: 'Product Summit 2027' });
  const attendee = await organizer.addAttendee(event, { company: 'Northwind Labs' });
  await openAttendee(phone, organizer.email, event, 'Amara Okafor');
  await phone.press('Print badge');
  const preview = phone.page.getByRole('img', { name: 'Badge of Amara Okafor' });
  for (const [label, name] of [
    ['Label', 'label'],
    ['A6', 'a6'],
    ['4 × 3 in', '4x3'],
  ]) {
    await phone.page.getByRole('radio', { name: label }).click();
    await expect(preview).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
    await capture(phone.page, `badge-${name}`);
  }
  await context.addInitScript(() => {
    window.print = () => undefined;
  });
  const printPagePromise = context.waitForEvent('page');
  await phone.press(/^Print$/);
  const printPage = await printPagePromise;
  await printPage.waitForLoadState();
  await capture(printPage, 'badge-print-page', { fullPage: true });
  await printPage.pdf({ path: 'screenshots/badge-printed.pdf', preferCSSPageSize: true });
  await printPage.goto(`${(await getPass(attendee)).portalUrl}/badge`);
  await capture(printPage, 'badge-home-print', { fullPage: true });
  await printPage.close();

  await phone.page.route('**/*.pdf', route => route.abort());
  await phone.page.getByRole('radio', { name: 'A6' }).click();
  await expect(phone.getText('The preview didn’t load.')).toBeVisible();
  await capture(phone.page, 'badge-preview-failed');
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'badge-offline');
});

test('all badges', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.press('Event settings');
  await phone.press('Print all badges');
  await expect(phone.getText('sorted by last name')).toBeVisible();
  await capture(phone.page, 'all-badges');
  await phone.press(/^Make (the|a new) PDF/);
  await expect(phone.getText(/^[1-9][\d,]* of [\d,]+ badges/)).toBeVisible({ timeout: 45_000 });
  await capture(phone.page, 'all-badges-progress');
  await expect(phone.getText('Your PDF is ready')).toBeVisible({ timeout: 90_000 });
  await capture(phone.page, 'all-badges-ready');
});

test('all badges with no attendees', async ({ phone, organizer }) => {
  await phone.openEvent(organizer.email, (await organizer.createEvent()).name);
  await phone.press('Event settings');
  await phone.press('Print all badges');
  await expect(phone.getText('No badges yet')).toBeVisible();
  await capture(phone.page, 'all-badges-empty');
});
