import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { ImportScreen } from './ImportScreen';

export type AttendeeImportParams = {
  Import: undefined;
};

export const attendeeImportScreens: EventScreens<AttendeeImportParams> = {
  Import: { component: ImportScreen, roles: OWNER_ROLES },
};
