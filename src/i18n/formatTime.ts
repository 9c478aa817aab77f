import { t } from 'i18next';
import type { Event } from '../api/types';

type Instant = string | number;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDay: { day: 'numeric', month: 'short' },
  date: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  year: { year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Constructing a formatter costs far more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: Instant, style: keyof typeof STYLES, timeZone?: string): string {
  const key = `${style} ${timeZone}`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** Each function follows the phone's locale, and uses the phone's zone without `timeZone`. */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'time', timeZone);
}

/** As in "21 Jan". */
export function formatShortDay(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, 'shortDay', timeZone);
}

/** As in "Today" or "Thu 21 Jan", with the year when it is not the current one. */
export function formatDay(instant: Instant, timeZone?: string): string {
  const now = Date.now();
  if (isSame('date', instant, now, timeZone)) {
    return t('common.today');
  }
  return formatInstant(instant, isSame('year', instant, now, timeZone) ? 'day' : 'date', timeZone);
}

export function formatDayAndTime(instant: Instant, timeZone?: string): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** The time alone for today, and otherwise with the day. */
export function formatRecentTime(instant: Instant, timeZone?: string): string {
  return isSame('date', instant, Date.now(), timeZone)
    ? formatTime(instant, timeZone)
    : formatDayAndTime(instant, timeZone);
}

export function formatWallTime(wallTime: string): string {
  const instant = `${wallTime}:00Z`;
  return `${formatInstant(instant, 'date', 'UTC')}, ${formatTime(instant, 'UTC')}`;
}

/** As in "Lisbon time". */
export function formatZoneName(timeZone: string): string {
  const city = timeZone.includes('/') && timeZone.split('/').at(-1)?.replace(/_/g, ' ');
  return city ? t('common.zoneName', { city }) : timeZone;
}

/** The event's times in its own zone, which is named when the phone's clock shows another time. */
export function formatEventSchedule(
  event: Pick<Event, 'startsAt' | 'endsAt' | 'timeZone'>,
): string {
  const { startsAt, endsAt, timeZone } = event;
  const end = isSame('date', startsAt, endsAt, timeZone)
    ? formatTime(endsAt, timeZone)
    : formatDayAndTime(endsAt, timeZone);
  const start = formatDayAndTime(startsAt, timeZone);
  const isPhoneZone = start === formatDayAndTime(startsAt);
  return `${start} – ${end}${isPhoneZone ? '' : ` ${formatZoneName(timeZone)}`}`;
}

function isSame(style: 'date' | 'year', a: Instant, b: Instant, timeZone?: string): boolean {
  return formatInstant(a, style, timeZone) === formatInstant(b, style, timeZone);
}
