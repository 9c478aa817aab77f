import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { EditEventScreen } from './EditEventScreen';
import { DuplicateEventScreen } from './NewEventScreen';

export type EventSetupParams = {
  EventSetup: undefined;
  DuplicateEvent: undefined;
};

export const eventSetupScreens: EventScreens<EventSetupParams> = {
  EventSetup: { component: EditEventScreen, roles: OWNER_ROLES },
  DuplicateEvent: { component: DuplicateEventScreen, roles: OWNER_ROLES },
};
