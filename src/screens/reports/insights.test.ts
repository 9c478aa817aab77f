import { buildEvent } from '../../../test/factories';
import { buildCounts, buildReport } from '../../../test/reportFactories';
import type { Report } from '../../api/reports';
import '../../i18n';
import { listInsights } from './insights';

const event = buildEvent({
  startsAt: '2027-01-10T00:00:00Z',
  endsAt: '2027-01-10T08:00:00Z',
  timeZone: 'Asia/Tokyo',
});

function listTexts(fields: Partial<Report>): string[] {
  return listInsights(buildReport(fields), event).map(insight => insight.text);
}

function buildArrivals(count: number): Partial<Report> {
  const busiestQuarterHour = { startsAt: '2027-01-09T23:40:00Z', count };
  return {
    attendance: { total: buildCounts(count, count), byMode: [], byTicketType: [] },
    arrivals: { bucketMinutes: 5, buckets: [], busiestQuarterHour, beforeStartCount: 0 },
  };
}

function buildTicketTypes(counts: Record<string, [number, number]>): Partial<Report> {
  const byTicketType = Object.entries(counts).map(([name, [attendedCount, registeredCount]]) => ({
    ticketTypeId: name,
    name,
    mode: 'in_person' as const,
    counts: buildCounts(attendedCount, registeredCount),
  }));
  return { attendance: { total: buildCounts(0, 0), byMode: [], byTicketType } };
}

test('an empty report has no insights', () => {
  expect(listTexts({})).toEqual([]);
});

test('the busiest 15 minutes are given in the event’s zone', () => {
  expect(listTexts(buildArrivals(42))).toEqual([expect.stringMatching(/8:40.*42 people/)]);
});

test('four arrivals make no peak', () => {
  expect(listTexts(buildArrivals(4))).toEqual([]);
});

test('ticket types with the highest and lowest rates are compared', () => {
  expect(listTexts(buildTicketTypes({ Guest: [5, 10], VIP: [9, 10], Press: [7, 10] }))).toEqual([
    'VIP tickets had the best turnout (90%), and Guest the lowest (50%).',
  ]);
});

test('a ticket type with few holders is not compared', () => {
  expect(listTexts(buildTicketTypes({ Guest: [5, 10], VIP: [2, 2] }))).toEqual([]);
});
