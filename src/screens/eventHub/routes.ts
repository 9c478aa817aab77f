import { OWNER_ROLES, TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { EventHubScreen } from './EventHubScreen';
import { RegistrationScreen } from './RegistrationScreen';

export type EventHubParams = {
  EventHub: undefined;
  Registration: undefined;
};

export const eventHubScreens: EventScreens<EventHubParams> = {
  EventHub: { component: EventHubScreen, roles: TEAM_ROLES },
  Registration: { component: RegistrationScreen, roles: OWNER_ROLES },
};
