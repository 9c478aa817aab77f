import type { EventScreens } from '../../navigation/types';

export type AttendeeImportParams = {
  Import: undefined;
};

export const attendeeImportScreens: EventScreens<AttendeeImportParams> = {};
