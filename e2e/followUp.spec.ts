import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import {
  checkIn,
  createEndedEvent,
  openPersonalPage,
  sendSurvey,
  startSurvey,
} from './support/followUp';
import { waitForEmail } from './support/inbox';

const PDF_CONTENT = Buffer.from('%PDF-1.7 slides');

async function readDownload(page: Page, startDownload: () => Promise<void>): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  return readFile(await download.path());
}

test('acceptance 11: ten survey responses give an NPS of 30', async ({
  browser,
  phone,
  organizer,
}) => {
  const event = await createEndedEvent(organizer);
  const attendeePage = await browser.newPage({ javaScriptEnabled: false });
  async function submitScores(scores: number[]): Promise<void> {
    for (const score of scores) {
      await startSurvey(attendeePage, await organizer.addAttendee(event), score);
      await sendSurvey(attendeePage);
    }
  }
  const npsCard = phone.page.getByRole('region', { name: 'Net Promoter Score' });

  await submitScores([10, 10, 10, 10]);
  await phone.openEvent(organizer.email, event.name);
  await phone.press(/^Reports/);
  await expect(npsCard).toContainText('The score appears after 5 responses. 1 more to go.');

  await submitScores([10, 8, 8, 8, 4, 4]);
  await phone.goBack();
  await phone.press(/^Reports/);
  await expect(npsCard).toContainText('10 responses');
  await expect(npsCard).toContainText('+30');
});

test('an organizer’s question is answered, changed, reported and exported', async ({
  phone,
  secondPhone: { page: attendeePage },
  organizer,
}) => {
  const event = await createEndedEvent(organizer);
  await phone.openEvent(organizer.email, event.name);
  await phone.press('Ask for feedback');
  await phone.press('Add a question');
  await phone.page.getByRole('radio', { name: 'Choice' }).click();
  await phone.getField('Question').fill('What was best?');
  await phone.getField('Option 1').fill('The talks');
  await phone.getField('Option 2').fill('The food');
  await phone.press('Save');
  await expect(phone.getButton('What was best?')).toBeVisible();

  await startSurvey(attendeePage, await organizer.addAttendee(event), 9);
  await attendeePage.getByRole('radio', { name: 'The talks' }).check();
  await sendSurvey(attendeePage);
  await attendeePage.getByRole('link', { name: 'Change my answers' }).click();
  await attendeePage.getByRole('radio', { name: 'The food' }).check();
  await sendSurvey(attendeePage);

  await phone.goBack();
  await phone.press('See how it went');
  await expect(phone.getText('The food · 1')).toBeVisible();
  await expect(phone.getText('The talks · 0')).toBeVisible();
  await phone.press('Export as CSV');
  const csv = await readDownload(phone.page, () => phone.press('Survey answers'));
  expect(csv.toString()).toContain(',The food');
});

test('uploaded slides reach the attendee, and the step shows as done', async ({
  phone,
  secondPhone: { page: attendeePage },
  organizer,
}) => {
  const event = await createEndedEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  await checkIn(organizer, event, attendee);
  await phone.openEvent(organizer.email, event.name);
  await phone.press('Share slides and links');
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.press('Upload a file'),
  ]);
  await chooser.setFiles({ name: 'Keynote.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT });
  await phone.press(/^Upload$/);
  await phone.press('Send to attendees');
  await phone.getField('Subject').fill('Your slides');
  await phone.press(/^Send/);
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Send' }).click();

  const email = await waitForEmail(attendee.email!, /Your slides/);
  await attendeePage.goto(email.text.match(/http\S+\/content/)![0]);
  const link = attendeePage.getByRole('link', { name: 'Keynote' });
  expect(await readDownload(attendeePage, () => link.click())).toEqual(PDF_CONTENT);

  await phone.goBack();
  await expect(phone.getButton('Share slides and links')).toContainText('Done');
});

test('an attendee who checked in downloads a certificate', async ({ page, organizer }) => {
  const event = await createEndedEvent(organizer);
  const attendee = await organizer.addAttendee(event);
  await checkIn(organizer, event, attendee);

  await openPersonalPage(page, attendee);
  const link = page.getByRole('link', { name: 'Download your certificate' });
  const certificate = await readDownload(page, () => link.click());

  expect(certificate.subarray(0, 5).toString()).toBe('%PDF-');
});
