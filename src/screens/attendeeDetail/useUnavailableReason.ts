import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../api/types';
import { useSyncSummary } from '../../sync/hooks';

/** Returns why the server cannot act on the attendee now, in the user's words, or null. */
export function useUnavailableReason(attendee: Attendee): string | null {
  const { t } = useTranslation();
  const { connection } = useSyncSummary();
  if (connection === 'expired') {
    return t('attendeeDetail.needsSignIn');
  }
  if (connection === 'offline') {
    return t('common.needsConnection');
  }
  // Only an attendee who was added on this phone and is still queued has no revision.
  return attendee.revision === 0 ? t('attendeeDetail.needsSync') : null;
}
