import { OWNER_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { CertificateScreen } from './CertificateScreen';
import { ContentScreen } from './ContentScreen';
import { FollowUpScreen } from './FollowUpScreen';
import { SurveyScreen } from './SurveyScreen';

export type FollowUpParams = {
  FollowUp: undefined;
  Survey: undefined;
  Content: undefined;
  Certificate: undefined;
};

export const followUpScreens: EventScreens<FollowUpParams> = {
  FollowUp: { component: FollowUpScreen, roles: OWNER_ROLES },
  Survey: { component: SurveyScreen, roles: OWNER_ROLES },
  Content: { component: ContentScreen, roles: OWNER_ROLES },
  Certificate: { component: CertificateScreen, roles: OWNER_ROLES },
};
