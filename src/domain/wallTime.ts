import { formatInTimeZone, fromZonedTime, getTimezoneOffset } from 'date-fns-tz';

const HOUR_MS = 3_600_000;

/** Returns the wall-clock time of an instant in `timeZone`, as in "2027-01-21T17:00". */
export function convertToWallTime(instant: string | number, timeZone: string): string {
  // Formatting the time itself is an hour off when it falls in a DST gap of the phone's own zone.
  const offsetMs = getTimezoneOffset(formatInTimeZone(instant, timeZone, 'XXX'));
  return new Date(new Date(instant).getTime() + offsetMs).toISOString().slice(0, 16);
}

/** Returns the ISO instant at which clocks in `timeZone` first show `wallTime`. */
export function convertToInstant(wallTime: string, timeZone: string): string {
  const instant = fromZonedTime(wallTime, timeZone).getTime();
  const isRepeated = convertToWallTime(instant - HOUR_MS, timeZone) === wallTime;
  return new Date(isRepeated ? instant - HOUR_MS : instant).toISOString();
}
