import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

/** Returns the wall-clock time of an instant in `timeZone`, as in "2027-01-21T17:00". */
export function convertToWallTime(instant: string | number, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the ISO instant at which clocks in `timeZone` show `wallTime`. */
export function convertToInstant(wallTime: string, timeZone: string): string {
  return fromZonedTime(wallTime, timeZone).toISOString();
}
