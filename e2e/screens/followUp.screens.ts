import { SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import { visitFollowUpPages } from '../support/followUpPages';
import { capture } from '../support/screenshots';

test('follow-up of an ended event', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.endedEventName, 'Past');
  await expect(phone.getText(/of 5 done/)).toBeVisible();
  await capture(phone.page, 'follow-up-steps', { height: 1200 });

  await phone.press('Ask for feedback');
  await expect(phone.getText('148 responses')).toBeVisible();
  await capture(phone.page, 'survey');
  await phone.press('Which part was most useful?');
  await capture(phone.page, 'survey-question-menu');
  await phone.press('Edit');
  await capture(phone.page, 'survey-answered-question');
  await phone.press('Close');
  await phone.goBack();

  await phone.press('Share slides and links');
  await capture(phone.page, 'content');
  await phone.press('Term sheets');
  await capture(phone.page, 'content-file');
  await phone.press('Close');
  await phone.press('Preview and send');
  await expect(phone.getField('Heading')).toBeVisible();
  await expect(phone.getField('Loading')).toBeHidden();
  await capture(phone.page, 'certificate');
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await capture(phone.page, 'content-offline');
});

test('follow-up before the event', async ({ phone }) => {
  await phone.openEvent(SEED.organizerEmail, SEED.virtualEventName);
  await phone.press(/^Follow-up/);
  await capture(phone.page, 'follow-up');
  await phone.press('Ask for feedback');
  await expect(phone.getText('No responses yet')).toBeVisible();
  await capture(phone.page, 'survey-empty');
  await phone.press('Add a question');
  await phone.page.getByRole('radio', { name: 'Choice' }).click();
  await phone.press('Add an option');
  await phone.getField('Option 1').fill('オンラインで参加したい');
  await phone.press('Save');
  await capture(phone.page, 'survey-question-errors');
  await phone.press('Close');
  await phone.press('Discard');
  await phone.goBack();

  await phone.press('Share slides and links');
  await capture(phone.page, 'content-empty');
  await phone.press('Add a link');
  await phone.getField('Web address').fill('slides.example.org');
  await phone.press('Save');
  await capture(phone.page, 'content-link-errors');
});

test('the attendee’s follow-up pages', async ({ page, organizer }) => {
  await visitFollowUpPages(page, organizer, name => capture(page, name, { fullPage: true }));
});
