import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { ReportsScreen } from './ReportsScreen';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsScreens: EventScreens<ReportsParams> = {
  Reports: { component: ReportsScreen, roles: OWNER_ROLES },
};
