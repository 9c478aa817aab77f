import type { EventScreens } from '../../navigation/types';

export type TeamParams = {
  Team: undefined;
};

export const teamScreens: EventScreens<TeamParams> = {};
