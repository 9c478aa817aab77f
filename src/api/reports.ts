import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callApi } from './client';
import { PERSISTED } from './queryClient';
import type { RequestOf } from './routeTypes';
import type { Schemas } from './types';

export type Report = Schemas['Report'];
export type ReportPart = RequestOf<'get', '/events/{eventId}/reports/export'>['query']['part'];

const REFRESH_INTERVAL_MS = 30_000;

export function useReport(eventId: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: ['report', eventId],
    queryFn: () => callApi('get', '/events/{eventId}/reports', { path: { eventId } }),
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: PERSISTED,
  });
}

export function exportReportPart(eventId: string, part: ReportPart): Promise<Schemas['File']> {
  return callApi('get', '/events/{eventId}/reports/export', { path: { eventId }, query: { part } });
}
