import { getPass } from './support/api';
import { expect, test } from './support/fixtures';

test('the green card leads to a printed badge that scans', async ({
  phone,
  organizer,
  context,
}) => {
  const event = await organizer.createEvent({ passRule: 'multi_use' });
  const { payload } = await getPass(await organizer.addAttendee(event));
  await context.addInitScript(() => {
    window.print = () => document.body.setAttribute('data-printed', 'true');
  });
  await phone.openScanner(organizer.email, event.name);
  await phone.showQrCode(payload);
  await phone.press('Print badge');
  await phone.removeCode();

  const printPagePromise = context.waitForEvent('page');
  await phone.press(/^Print$/);
  const printPage = await printPagePromise;
  await expect(printPage.locator('body')).toHaveAttribute('data-printed');
  const imageUrl = await printPage.getByRole('img', { name: /badge/ }).getAttribute('src');
  await printPage.close();
  await phone.goBack();
  await phone.showPng(Buffer.from(imageUrl!.split(',')[1]!, 'base64'));

  await expect.poll(async () => (await organizer.listAttendees(event))[0]?.checkIns.length).toBe(2);
});

test('all badges become one PDF in the background', async ({ phone, organizer, request }) => {
  const event = await organizer.createEvent();
  await organizer.addAttendee(event);
  await phone.openEvent(organizer.email, event.name);
  await phone.press('Event settings');
  await phone.press('Print all badges');

  await phone.press('Make the PDF');

  await expect(phone.getButton('Open and print')).toBeVisible({ timeout: 45_000 });
  const { batch } = await organizer.call('get', '/events/{eventId}/badges', {
    path: { eventId: event.id },
  });
  expect((await request.get(batch!.pdfUrl!)).headers()['content-type']).toBe('application/pdf');
});

test('a guest downloads an Apple Wallet pass', async ({ page, organizer }) => {
  const event = await organizer.createEvent();
  await page.goto((await getPass(await organizer.addAttendee(event))).portalUrl);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Add to Apple Wallet' }).click();

  expect((await download).suggestedFilename()).toBe('pass.pkpass');
  expect((await organizer.listAttendees(event))[0]?.walletAdded).toBe(true);
});

test('the wallet buttons keep their labels on one line at every phone width', async ({
  page,
  organizer,
}) => {
  const event = await organizer.createEvent();
  await page.goto((await getPass(await organizer.addAttendee(event))).portalUrl);
  const button = page.getByRole('button', { name: 'Add to Google Wallet' });

  for (const width of [320, 344, 360, 375, 390, 430]) {
    await page.setViewportSize({ width, height: 800 });
    expect((await button.boundingBox())?.height, `at ${width} px`).toBe(52);
  }
});
