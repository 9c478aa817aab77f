import type { EventScreens } from '../../navigation/types';

export type AttendeesParams = {
  Attendees: { filter?: 'attended' | 'absent' | 'online' | 'in_person' } | undefined;
  AttendeeForm: { attendeeId?: string } | undefined;
};

export const attendeesScreens: EventScreens<AttendeesParams> = {};
