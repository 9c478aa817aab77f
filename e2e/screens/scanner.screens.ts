import { listSamplePasses, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { capture } from '../support/screenshots';

test('scanner', async ({ phone }) => {
  const passes = await listSamplePasses(SEED.liveEventId);

  async function capturePass(state: string, name: string) {
    const pass = passes.find(item => item.state === state)!;
    await phone.showQrCode(pass.payload);
    await expect(phone.getText(pass.name)).toBeVisible();
    await capture(phone.page, name);
  }

  await phone.openScanner(SEED.organizerEmail, SEED.liveEventName);
  await capture(phone.page, 'scanner-ready');
  await capturePass('Valid', 'scanner-accepted');
  await capturePass('Unpaid', 'scanner-unpaid');
  await capturePass('Online ticket', 'scanner-virtual-ticket');
  await phone.press('Switch to in person');
  await capture(phone.page, 'scanner-switch');
  await phone.press(/^Close$/);
  await phone.setAirplaneMode(true);
  await capturePass('Checked in', 'scanner-duplicate-offline');
  await phone.showQrCode(`${SEED.liveEventId.slice(0, 8)}.${'A'.repeat(22)}`);
  await capture(phone.page, 'scanner-not-on-list');
  await phone.press('Recent');
  await capture(phone.page, 'scanner-recent');
  await phone.press(/^Close$/);
  await phone.press('Search');
  await phone.getField('Name, email, phone or pass code').fill('lindqvst');
  await expect(phone.getText('Showing similar names')).toBeVisible();
  await capture(phone.page, 'scanner-search');
  await phone.getField('Name, email, phone or pass code').fill('zzzzzz');
  await capture(phone.page, 'scanner-search-empty');
});

test('scanner with the camera denied', async ({ phone }) => {
  await phone.launch();
  await phone.changeSettings({ cameraPermission: 'denied' });
  await phone.openScanner(SEED.staffEmail, SEED.liveEventName);
  await capture(phone.page, 'scanner-camera-denied');
});
