import type { EventScreens } from '../../navigation/types';

export type SponsorsParams = {
  Sponsors: undefined;
  LeadScanner: undefined;
  MyLeads: undefined;
};

export const sponsorsScreens: EventScreens<SponsorsParams> = {};
