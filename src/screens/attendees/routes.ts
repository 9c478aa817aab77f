import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { AttendeeFormScreen } from './AttendeeFormScreen';
import { AttendeesScreen } from './AttendeesScreen';

export type AttendeesParams = {
  Attendees: { filter?: 'attended' | 'absent' | 'online' | 'in_person' } | undefined;
  AttendeeForm: { attendeeId?: string } | undefined;
};

export const attendeesScreens: EventScreens<AttendeesParams> = {
  Attendees: { component: AttendeesScreen, roles: TEAM_ROLES },
  AttendeeForm: { component: AttendeeFormScreen, roles: TEAM_ROLES },
};
