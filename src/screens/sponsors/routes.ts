import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { LeadScannerScreen } from '../leads/LeadScannerScreen';
import { MyLeadsScreen } from '../leads/MyLeadsScreen';
import { SponsorScreen } from './SponsorScreen';
import { SponsorsScreen } from './SponsorsScreen';

export type SponsorsParams = {
  Sponsors: undefined;
  Sponsor: { sponsorId: string };
  LeadScanner: undefined;
  MyLeads: undefined;
};

export const sponsorsScreens: EventScreens<SponsorsParams> = {
  Sponsors: { component: SponsorsScreen, roles: OWNER_ROLES },
  Sponsor: { component: SponsorScreen, roles: OWNER_ROLES },
  LeadScanner: { component: LeadScannerScreen, roles: ['sponsor_rep'] },
  MyLeads: { component: MyLeadsScreen, roles: ['sponsor_rep'] },
};
