import { callApi } from './client';
import type { Attendee } from './types';

const ATTENDEE_PATH = '/events/{eventId}/attendees/{attendeeId}';

function getPath(attendee: Attendee): { eventId: string; attendeeId: string } {
  return { eventId: attendee.eventId, attendeeId: attendee.id };
}

/** Each call resolves to the changed row, which the caller stores with `state.saveAttendee`. */
export function reissuePass(attendee: Attendee): Promise<Attendee> {
  return callApi('post', `${ATTENDEE_PATH}/reissue`, { path: getPath(attendee) });
}

/** Gives a seat to an invited or cancelled attendee. */
export function registerAttendee(attendee: Attendee): Promise<Attendee> {
  return callApi('post', `${ATTENDEE_PATH}/registration`, { path: getPath(attendee) });
}

export function cancelRegistration(attendee: Attendee): Promise<Attendee> {
  return callApi('delete', `${ATTENDEE_PATH}/registration`, { path: getPath(attendee) });
}

export function deleteAttendee(attendee: Attendee): Promise<Attendee> {
  return callApi('delete', ATTENDEE_PATH, { path: getPath(attendee) });
}
