import { t } from 'i18next';
import type { CheckIn, Event, User } from '../../api/types';
import { formatRecentTime } from '../../i18n/formatTime';

/** As in "10:12 by Priya". */
export function describeCheckIn(checkIn: CheckIn, event: Event, user: User): string {
  const name = checkIn.scannedBy === user.id ? t('common.you') : checkIn.scannedByName;
  return t('syncStatus.scannedBy', {
    time: formatRecentTime(checkIn.scannedAt, event.timeZone),
    name: name || t('syncStatus.staffMember'),
  });
}
