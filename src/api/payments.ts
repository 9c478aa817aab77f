import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED } from './queryClient';
import type { Schemas } from './types';

export function usePaymentSettings(): UseQueryResult<Schemas['PaymentSettings']> {
  return useQuery({
    queryKey: ['paymentSettings'],
    queryFn: () => callApi('get', '/payments/settings', {}),
    meta: PERSISTED,
  });
}
