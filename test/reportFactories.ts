import type { Report } from '../src/api/reports';
import type { Schemas } from '../src/api/types';
import { getIsoTime } from './factories';

export function buildCounts(
  attendedCount: number,
  registeredCount: number,
): Schemas['ReportCounts'] {
  return {
    registeredCount,
    attendedCount,
    atVenueCount: attendedCount,
    onlineCount: 0,
    noShowCount: registeredCount - attendedCount,
    walkInCount: 0,
    rate: registeredCount > 0 ? attendedCount / registeredCount : null,
  };
}

/** The report of an event without attendees. */
export function buildReport(fields: Partial<Report> = {}): Report {
  return {
    generatedAt: getIsoTime(),
    attendance: { total: buildCounts(0, 0), byMode: [], byTicketType: [] },
    registrations: { bucketMinutes: 1440, buckets: [], busiestDay: null },
    arrivals: { bucketMinutes: 5, buckets: [], busiestQuarterHour: null, beforeStartCount: 0 },
    duplicateScanCount: 0,
    revenue: {
      currency: 'EUR',
      grossCents: 0,
      refundedCents: 0,
      netCents: 0,
      byTicketType: [],
      unpaidCount: 0,
      outstandingCents: 0,
    },
    nps: { responseCount: 0, minResponseCount: 5, score: null, distribution: null },
    questions: [],
    leads: [],
    ...fields,
  };
}
