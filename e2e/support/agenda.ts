import type { Event, Schemas } from '../../src/api/types';
import type { Account } from './api';
import type { Phone } from './Phone';

export const MINUTE_MS = 60_000;

export function buildTimes(startOffsetMs: number, durationMs = 45 * MINUTE_MS) {
  const start = Date.now() + startOffsetMs;
  return {
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + durationMs).toISOString(),
  };
}

/** Adds a session, which is running unless `fields` moves it. */
export function addSession(
  organizer: Account,
  event: Event,
  fields: Partial<Schemas['SessionInputRequest']>,
): Promise<Schemas['Session']> {
  const body = { title: 'Opening keynote', ...buildTimes(-10 * MINUTE_MS), ...fields };
  return organizer.call('post', '/events/{eventId}/sessions', {
    path: { eventId: event.id },
    body,
  });
}

export function postAnnouncement(
  organizer: Account,
  event: Event,
  text: string,
): Promise<Schemas['Announcement']> {
  const request = { path: { eventId: event.id }, body: { text } };
  return organizer.call('post', '/events/{eventId}/announcements', request);
}

export async function getDisplayUrl(organizer: Account, event: { id: string }): Promise<string> {
  const path = { eventId: event.id };
  return (await organizer.call('get', '/events/{eventId}/signage', { path })).displayUrl!;
}

export async function openAgendaTab(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('tab', { name }).click();
}

export async function toggleSwitch(phone: Phone, name: string): Promise<void> {
  await phone.page.getByRole('switch', { name }).filter({ visible: true }).click();
}

export async function pickPhoto(phone: Phone, buffer: Buffer): Promise<void> {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.press(/^(Choose photo|Change)$/);
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
