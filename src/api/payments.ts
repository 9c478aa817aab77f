import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED, queryClient } from './queryClient';
import type { Attendee, Schemas } from './types';

export type Payment = Schemas['Payment'];
export type PaymentStatement = Schemas['PaymentStatement'];
export type RecordableMethod = Schemas['RecordedPaymentRequest']['method'];

/** A failed checkout or a flag changes no attendee row, so no socket event announces it. */
const STATEMENT_POLL_INTERVAL_MS = 5_000;
const FLAGGED_POLL_INTERVAL_MS = 60_000;
/** A third of the link's lifetime, so that a guest always has time left to pay. */
const LINK_REFRESH_INTERVAL_MS = 20 * 60_000;

export function usePaymentSettings(): UseQueryResult<Schemas['PaymentSettings']> {
  return useQuery({
    queryKey: ['paymentSettings'],
    queryFn: () => callApi('get', '/payments/settings', {}),
    meta: PERSISTED,
  });
}

export function usePaymentLink(attendee: Attendee): UseQueryResult<Schemas['PaymentLink']> {
  const path = { eventId: attendee.eventId, attendeeId: attendee.id };
  return useQuery({
    queryKey: ['paymentLink', attendee.id, attendee.passCode],
    queryFn: () =>
      callApi('get', '/events/{eventId}/attendees/{attendeeId}/payment-link', { path }),
    refetchInterval: LINK_REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}

export function usePaymentStatement(
  eventId: string,
  attendeeId: string,
): UseQueryResult<PaymentStatement> {
  const path = { eventId, attendeeId };
  return useQuery({
    queryKey: ['payments', eventId, attendeeId],
    queryFn: () => callApi('get', '/events/{eventId}/attendees/{attendeeId}/payments', { path }),
    staleTime: 0,
    refetchInterval: STATEMENT_POLL_INTERVAL_MS,
  });
}

export function useFlaggedPayments(eventId: string): UseQueryResult<Payment[]> {
  return useQuery({
    queryKey: ['payments', eventId, 'flagged'],
    queryFn: () => callApi('get', '/events/{eventId}/payments/flagged', { path: { eventId } }),
    refetchInterval: FLAGGED_POLL_INTERVAL_MS,
  });
}

export async function recordPayment(
  eventId: string,
  attendeeId: string,
  method: RecordableMethod,
): Promise<void> {
  const request = { path: { eventId, attendeeId }, body: { method } };
  const statement = await callApi(
    'post',
    '/events/{eventId}/attendees/{attendeeId}/payments',
    request,
  );
  storeStatement(eventId, attendeeId, statement);
}

/** Resolves to the payment after the request, whose refund may still be pending. */
export async function refundPayment(
  eventId: string,
  payment: Payment,
): Promise<Payment | undefined> {
  const path = { eventId, paymentId: payment.id };
  const statement = await callApi('post', '/events/{eventId}/payments/{paymentId}/refund', {
    path,
  });
  storeStatement(eventId, payment.attendeeId, statement);
  return statement.payments.find(({ id }) => id === payment.id);
}

export async function dismissPaymentReview(eventId: string, payment: Payment): Promise<void> {
  const path = { eventId, paymentId: payment.id };
  const statement = await callApi('delete', '/events/{eventId}/payments/{paymentId}/review', {
    path,
  });
  storeStatement(eventId, payment.attendeeId, statement);
}

function storeStatement(eventId: string, attendeeId: string, statement: PaymentStatement): void {
  queryClient.setQueryData(['payments', eventId, attendeeId], statement);
  queryClient.invalidateQueries({ queryKey: ['payments', eventId] });
}
