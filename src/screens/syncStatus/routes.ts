import { ALL_ROLES, OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { ReviewScreen } from './ReviewScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

export type SyncStatusParams = {
  SyncStatus: undefined;
  Review: undefined;
};

export const syncStatusScreens: EventScreens<SyncStatusParams> = {
  SyncStatus: { component: SyncStatusScreen, roles: ALL_ROLES },
  Review: { component: ReviewScreen, roles: OWNER_ROLES },
};
