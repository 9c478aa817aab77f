import type { EventScreens } from '../../navigation/types';

export type BadgesParams = {
  Badge: { attendeeId: string };
  AllBadges: undefined;
};

export const badgesScreens: EventScreens<BadgesParams> = {};
