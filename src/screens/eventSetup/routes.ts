import type { EventScreens } from '../../navigation/types';

export type EventSetupParams = {
  EventSetup: undefined;
};

export const eventSetupScreens: EventScreens<EventSetupParams> = {};
