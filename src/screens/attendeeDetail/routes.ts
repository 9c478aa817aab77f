import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { AttendeeDetailScreen } from './AttendeeDetailScreen';

export type AttendeeDetailParams = {
  AttendeeDetail: { attendeeId: string };
};

export const attendeeDetailScreens: EventScreens<AttendeeDetailParams> = {
  AttendeeDetail: { component: AttendeeDetailScreen, roles: TEAM_ROLES },
};
