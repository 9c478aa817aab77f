import { OWNER_ROLES, TEAM_ROLES } from '../../domain/events';
import type { EventScreens } from '../../navigation/types';
import { AttendeePaymentsScreen } from './AttendeePaymentsScreen';
import { FlaggedPaymentsScreen } from './FlaggedPaymentsScreen';
import { PaymentLinkScreen } from './PaymentLinkScreen';

export type PaymentsParams = {
  AttendeePayments: { attendeeId: string };
  FlaggedPayments: undefined;
  PaymentLink: { attendeeId: string };
};

export const paymentsScreens: EventScreens<PaymentsParams> = {
  AttendeePayments: { component: AttendeePaymentsScreen, roles: OWNER_ROLES },
  FlaggedPayments: { component: FlaggedPaymentsScreen, roles: OWNER_ROLES },
  PaymentLink: { component: PaymentLinkScreen, roles: TEAM_ROLES },
};
