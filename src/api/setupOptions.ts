import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import type { RequestOf } from './routeTypes';
import type { Schemas } from './types';

export type SetupOptions = Schemas['SetupOptions'];

export function useSetupOptions(): UseQueryResult<SetupOptions> {
  return useQuery({
    queryKey: ['setupOptions'],
    queryFn: () => callApi('get', '/setup-options', {}),
    staleTime: Infinity,
  });
}

export function useHolidays(
  query: RequestOf<'get', '/holidays'>['query'],
): UseQueryResult<Schemas['Holiday'][]> {
  return useQuery({
    queryKey: ['holidays', query],
    queryFn: () => callApi('get', '/holidays', { query }),
    enabled: query.countryCode !== '' && query.firstDay <= query.lastDay,
    staleTime: Infinity,
  });
}
