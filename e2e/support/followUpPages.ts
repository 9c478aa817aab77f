import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { type Account, getPass } from './api';
import type { Visitor } from './attendeePages';
import { checkIn, createEndedEvent, openPersonalPage, sendSurvey, startSurvey } from './followUp';

const LONG_QUESTION =
  'If we added a second day of hands-on workshops next year, which of these subjects would you choose?';

/** Opens the content, certificate and survey pages in turn, and calls `visit` with each name. */
export async function visitFollowUpPages(page: Page, organizer: Account, visit: Visitor) {
  const event = await createEndedEvent(organizer, { name: 'Founders Forum' });
  const path = { eventId: event.id };
  const attendee = await organizer.addAttendee(event);
  const { portalUrl } = await getPass(attendee);
  await page.goto(`${portalUrl}/certificate`);
  await visit('page-certificate-refused');
  await page.goto(`${portalUrl}/content`);
  await visit('page-content-empty');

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
  await visit('page-content');
  await openPersonalPage(page, attendee);
  await visit('page-follow-up');

  await startSurvey(page, attendee, 9);
  await page.getByRole('radio', { name: '4 of 5 stars' }).check();
  await page.getByRole('radio', { name: 'Pricing' }).check();
  await visit('page-survey');
  await sendSurvey(page);
  await visit('page-survey-sent');
}
