import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { CrmScreen } from './CrmScreen';

export type CrmParams = {
  Crm: undefined;
};

export const crmScreens: EventScreens<CrmParams> = {
  Crm: { component: CrmScreen, roles: OWNER_ROLES },
};
