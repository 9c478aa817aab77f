import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { CertificateScreen } from './CertificateScreen';
import { ContentScreen } from './ContentScreen';
import { SurveyScreen } from './SurveyScreen';

export type FollowUpParams = {
  Survey: undefined;
  Content: undefined;
  Certificate: undefined;
};

export const followUpScreens: EventScreens<FollowUpParams> = {
  Survey: { component: SurveyScreen, roles: OWNER_ROLES },
  Content: { component: ContentScreen, roles: OWNER_ROLES },
  Certificate: { component: CertificateScreen, roles: OWNER_ROLES },
};
