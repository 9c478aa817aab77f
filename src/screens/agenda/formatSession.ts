import type { TimeRange } from '../../domain/agenda';
import { formatTime } from '../../i18n/formatTime';

export function formatTimeRange({ startsAt, endsAt }: TimeRange, timeZone: string): string {
  return `${formatTime(startsAt, timeZone)} – ${formatTime(endsAt, timeZone)}`;
}
