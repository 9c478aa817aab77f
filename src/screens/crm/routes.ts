import type { EventScreens } from '../../navigation/types';

export type CrmParams = {
  Crm: undefined;
};

export const crmScreens: EventScreens<CrmParams> = {};
