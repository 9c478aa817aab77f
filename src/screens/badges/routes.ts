import { TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { AllBadgesScreen } from './AllBadgesScreen';
import { BadgeScreen } from './BadgeScreen';

export type BadgesParams = {
  Badge: { attendeeId: string };
  AllBadges: undefined;
};

export const badgesScreens: EventScreens<BadgesParams> = {
  Badge: { component: BadgeScreen, roles: TEAM_ROLES },
  AllBadges: { component: AllBadgesScreen, roles: TEAM_ROLES },
};
