import { callApi } from './client';
import type { Schemas } from './types';

/** Resolves to the channel on which the pass goes out. */
export async function resendPass(
  eventId: string,
  attendeeId: string,
): Promise<Schemas['ResentPass']['channel']> {
  const { channel } = await callApi('post', '/events/{eventId}/attendees/{attendeeId}/resend', {
    path: { eventId, attendeeId },
  });
  return channel;
}

/** Sends their link to each seat holder who has not attended. Resolves to the recipient count. */
export async function resendLinks(eventId: string): Promise<number> {
  const { recipientCount } = await callApi('post', '/events/{eventId}/resend-links', {
    path: { eventId },
  });
  return recipientCount;
}
