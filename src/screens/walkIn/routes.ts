import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { WalkInScreen } from './WalkInScreen';

export type WalkInParams = {
  WalkIn: undefined;
};

export const walkInScreens: EventScreens<WalkInParams> = {
  WalkIn: { component: WalkInScreen, roles: TEAM_ROLES },
};
