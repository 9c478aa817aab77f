import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { EventHubScreen } from './EventHubScreen';

export type EventHubParams = {
  EventHub: undefined;
};

export const eventHubScreens: EventScreens<EventHubParams> = {
  EventHub: { component: EventHubScreen, roles: TEAM_ROLES },
};
