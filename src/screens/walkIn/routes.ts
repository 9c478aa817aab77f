import type { EventScreens } from '../../navigation/types';

export type WalkInParams = {
  WalkIn: undefined;
};

export const walkInScreens: EventScreens<WalkInParams> = {};
