import type { EventScreens } from '../../navigation/types';

export type PaymentsParams = {
  AttendeePayments: { attendeeId: string };
  PaymentLink: { attendeeId: string };
};

export const paymentsScreens: EventScreens<PaymentsParams> = {};
