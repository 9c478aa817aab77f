import { t } from 'i18next';
import { formatShortDay, formatTime } from '../../i18n/formatTime';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

interface Timeline {
  bucketMinutes: number;
  buckets: { startsAt: string }[];
}

/** As in "15 minutes" or "day". */
export function formatBucketWidth(bucketMinutes: number): string {
  if (bucketMinutes >= DAY_MINUTES) {
    return t('reports.arrivals.days', { count: bucketMinutes / DAY_MINUTES });
  }
  return bucketMinutes >= HOUR_MINUTES
    ? t('reports.arrivals.hours', { count: bucketMinutes / HOUR_MINUTES })
    : t('reports.arrivals.minutes', { count: bucketMinutes });
}

/** Names each bucket by its start: the day, the time, or both if short buckets span several days. */
export function listBucketLabels({ bucketMinutes, buckets }: Timeline, timeZone: string): string[] {
  const days = buckets.map(({ startsAt }) => formatShortDay(startsAt, timeZone));
  if (bucketMinutes >= DAY_MINUTES) {
    return days;
  }
  const times = buckets.map(({ startsAt }) => formatTime(startsAt, timeZone));
  return days[0] === days.at(-1) ? times : times.map((time, index) => `${days[index]}, ${time}`);
}
