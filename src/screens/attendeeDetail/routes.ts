import type { EventScreens } from '../../navigation/types';

export type AttendeeDetailParams = {
  AttendeeDetail: { attendeeId: string };
};

export const attendeeDetailScreens: EventScreens<AttendeeDetailParams> = {};
