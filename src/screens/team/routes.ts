import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { TeamScreen } from './TeamScreen';

export type TeamParams = {
  Team: undefined;
};

export const teamScreens: EventScreens<TeamParams> = {
  Team: { component: TeamScreen, roles: OWNER_ROLES },
};
