import { t } from 'i18next';
import type { Report } from '../../api/reports';
import type { Event } from '../../api/types';
import type { IconName } from '../../components/Icon';
import { formatPercent } from '../../i18n/formatNumber';
import { formatShortDay, formatTime } from '../../i18n/formatTime';

/** A share or a peak among fewer people than this says nothing. */
const MIN_SAMPLE_SIZE = 5;
const MIN_RATE_GAP = 0.1;

export interface Insight {
  icon: IconName;
  text: string;
}

/** Returns the report's notable facts as sentences. A fact that lacks data is left out. */
export function listInsights(report: Report, event: Event): Insight[] {
  const { attendedCount, walkInCount } = report.attendance.total;
  const { duplicateScanCount } = report;
  const hasArrivals = attendedCount >= MIN_SAMPLE_SIZE;
  const texts: [IconName, string | false][] = [
    ['timer', hasArrivals && describeBusiestPeriod(report, event)],
    ['alarm-clock', hasArrivals && describeEarlyArrivals(report)],
    ['ticket', describeTicketGap(report)],
    ['calendar-check', describeBusiestDay(report, event)],
    ['user-plus', walkInCount > 0 && t('reports.insights.walkIns', { count: walkInCount })],
    [
      'copy',
      duplicateScanCount > 0 && t('reports.insights.duplicates', { count: duplicateScanCount }),
    ],
  ];
  return texts.flatMap(([icon, text]) => (text ? [{ icon, text }] : []));
}

function describeBusiestPeriod({ arrivals }: Report, event: Event): string | false {
  const period = arrivals.busiestQuarterHour;
  if (!period || period.count < 2) {
    return false;
  }
  const day = formatShortDay(period.startsAt, event.timeZone);
  const values = { day, time: formatTime(period.startsAt, event.timeZone), count: period.count };
  const isOnlyDay = [event.startsAt, event.endsAt].every(
    instant => formatShortDay(instant, event.timeZone) === day,
  );
  return t(`reports.insights.${isOnlyDay ? 'busiest' : 'busiestOnDay'}`, values);
}

function describeEarlyArrivals({ arrivals, attendance }: Report): string | false {
  const percent = formatPercent(arrivals.beforeStartCount / attendance.total.attendedCount);
  return arrivals.beforeStartCount > 0 && t('reports.insights.beforeStart', { percent });
}

function describeTicketGap({ attendance }: Report): string | false {
  const rates = attendance.byTicketType
    .filter(({ counts }) => counts.registeredCount >= MIN_SAMPLE_SIZE)
    .map(({ name, counts }) => ({ name, rate: counts.rate ?? 0 }))
    .sort((a, b) => b.rate - a.rate);
  const [highest, lowest] = [rates[0], rates.at(-1)];
  if (!highest || !lowest || highest.rate - lowest.rate < MIN_RATE_GAP) {
    return false;
  }
  return t('reports.insights.ticketGap', {
    highName: highest.name,
    high: formatPercent(highest.rate),
    lowName: lowest.name,
    low: formatPercent(lowest.rate),
  });
}

function describeBusiestDay({ registrations, attendance }: Report, event: Event): string | false {
  const day = registrations.busiestDay;
  if (!day || day.count < MIN_SAMPLE_SIZE || day.count === attendance.total.registeredCount) {
    return false;
  }
  return t('reports.insights.registrationDay', {
    day: formatShortDay(day.startsAt, event.timeZone),
    count: day.count,
  });
}
