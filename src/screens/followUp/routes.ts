import type { EventScreens } from '../../navigation/types';

export type FollowUpParams = {
  Survey: undefined;
  Content: undefined;
};

export const followUpScreens: EventScreens<FollowUpParams> = {};
