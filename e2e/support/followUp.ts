import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Attendee, Event, Schemas } from '../../src/api/types';
import { type Account, getPass, HOUR_MS } from './api';

/** Creates an event that ended an hour ago, so check-in is still open. */
export function createEndedEvent(
  organizer: Account,
  fields: Partial<Schemas['EventInputRequest']> = {},
): Promise<Event> {
  return organizer.createEvent({
    startsAt: new Date(Date.now() - 4 * HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    ...fields,
  });
}

export async function checkIn(organizer: Account, event: Event, attendee: Attendee): Promise<void> {
  const payload = {
    passCode: attendee.passCode,
    scannedAt: new Date().toISOString(),
    admitted: true,
  };
  await organizer.call('post', '/sync', {
    body: {
      deviceId: 'door',
      operations: [{ id: randomUUID(), type: 'check_in', eventId: event.id, payload }],
    },
  });
}

export async function openPersonalPage(page: Page, attendee: Attendee): Promise<void> {
  await page.goto((await getPass(attendee)).portalUrl);
}

/** Opens the survey from the attendee's personal page and chooses the NPS score. */
export async function startSurvey(page: Page, attendee: Attendee, score: number): Promise<void> {
  await openPersonalPage(page, attendee);
  await page.getByRole('link', { name: 'Give feedback' }).click();
  await page.getByRole('radio', { name: String(score), exact: true }).check();
}

export async function sendSurvey(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('heading', { name: 'Thank you' }).waitFor();
}
