import { listSamplePasses, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';

test('sponsors', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.liveEventName);
  await phone.press('Sponsors');
  await expect(phone.getButton('Northwind Labs')).toBeVisible();
  await capture(phone.page, 'sponsors');
  await phone.press('Northwind Labs');
  await expect(phone.getText('Leo Brandt')).toBeVisible();
  await capture(phone.page, 'sponsor');
  await phone.press('Delete sponsor');
  await capture(phone.page, 'sponsor-delete');
});

test('no sponsors', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.virtualEventName);
  await phone.press('Sponsors');
  await expect(phone.getText('No sponsors yet')).toBeVisible();
  await capture(phone.page, 'sponsors-empty');
  await phone.press('Add sponsor');
  await phone.press('Save');
  await capture(phone.page, 'sponsor-form-errors');
});

test('leads', async ({ phone }) => {
  const [pass, offlinePass] = await listSamplePasses(SEED.liveEventId);
  await phone.openEvent(SEED.sponsorRepEmail, SEED.liveEventName);
  await expect(phone.getText('Northwind Labs')).toBeVisible();
  await capture(phone.page, 'lead-scanner');
  await phone.showQrCode(pass.payload);
  await expect(phone.getText(pass.name).first()).toBeVisible();
  await capture(phone.page, 'lead-saved');
  await phone.setAirplaneMode(true);
  await phone.showQrCode(offlinePass.payload);
  await phone.press('My leads');
  await capture(phone.page, 'my-leads-offline');
  await phone.press(pass.name);
  await phone.page.getByRole('radio', { name: '4 stars' }).click();
  await capture(phone.page, 'lead-notes');

  await phone.page.goto(`${pass.portalUrl}/sponsors`);
  await capture(phone.page, 'page-sponsors', { fullPage: true });
});
