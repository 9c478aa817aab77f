import type { EventScreens } from '../../navigation/types';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsScreens: EventScreens<ReportsParams> = {};
