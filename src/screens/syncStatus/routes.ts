import type { EventScreens } from '../../navigation/types';

export type SyncStatusParams = {
  SyncStatus: undefined;
  Review: undefined;
};

export const syncStatusScreens: EventScreens<SyncStatusParams> = {};
