import type { Schemas } from '../../src/api/types';
import { getPass, SEED } from '../support/api';
import { expect, test } from '../support/fixtures';
import {
  checkIn,
  createEndedEvent,
  openPersonalPage,
  sendSurvey,
  startSurvey,
} from '../support/followUp';
import { capture } from '../support/screenshots';

const LONG_QUESTION =
  'If we added a second day of hands-on workshops next year, which of these subjects would you choose?';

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
  const event = await createEndedEvent(organizer, { name: 'Founders Forum' });
  const path = { eventId: event.id };
  const attendee = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(attendee);
  await page.goto(`${portalUrl}/certificate`);
  await capture(page, 'page-certificate-refused');
  await page.goto(`${portalUrl}/content`);
  await capture(page, 'page-content-empty');

  await checkIn(organizer, event, attendee);
  for (const body of [
    { kind: 'rating', text: 'How would you rate the sessions?' },
    { kind: 'choice', text: LONG_QUESTION, options: ['Pricing', 'Hiring', 'التسويق الرقمي'] },
    { kind: 'text', text: 'What should we do better next time?' },
  ] satisfies Schemas['SurveyQuestionInputRequest'][]) {
    await organizer.call('post', '/events/{eventId}/survey/questions', { path, body });
  }
  for (const body of [
    {
      kind: 'presentation',
      title: 'Pricing before product-market fit: three teardowns',
      fileName: 'pricing.pdf',
      contentBase64: Buffer.from('%PDF-'.padEnd(480_000)).toString('base64'),
    },
    { kind: 'link', title: 'Photos from the day', fileUrl: 'https://photos.example.org/forum' },
  ] as const) {
    await organizer.call('post', '/events/{eventId}/content', { path, body });
  }
  await page.reload();
  await capture(page, 'page-content');
  await openPersonalPage(page, attendee);
  await capture(page, 'page-follow-up', { fullPage: true });

  await startSurvey(page, attendee, 9);
  await page.getByRole('radio', { name: '4 of 5 stars' }).check();
  await page.getByRole('radio', { name: 'Pricing' }).check();
  await capture(page, 'page-survey', { fullPage: true });
  await sendSurvey(page);
  await capture(page, 'page-survey-sent');
});
