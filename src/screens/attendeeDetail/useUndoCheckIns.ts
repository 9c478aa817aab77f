import { useTranslation } from 'react-i18next';
import type { Attendee, CheckIn } from '../../api/types';
import { confirmAction } from '../../components/confirmation';
import { showToast } from '../../components/toast';
import { getFullName, listAdmissions } from '../../domain/attendees';
import { useAction } from '../../hooks/useAction';
import { undoCheckIns } from '../../sync/door';
import { useSyncEngine } from '../../sync/SyncEngineContext';

/** Returns a function that asks for confirmation, then undoes some of the attendee's admissions. */
export function useUndoCheckIns(attendee: Attendee): (checkIns: CheckIn[]) => Promise<void> {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const name = getFullName(attendee);

  return useAction(async (checkIns: CheckIn[]) => {
    const undoesAll = checkIns.length === listAdmissions(attendee).length;
    const isConfirmed = await confirmAction({
      title: t('attendeeDetail.undoTitle'),
      message: t(undoesAll ? 'attendeeDetail.undoAll' : 'attendeeDetail.undoOne', { name }),
      confirmLabel: t('attendeeDetail.undoCheckIn'),
    });
    if (isConfirmed) {
      await undoCheckIns(
        engine,
        attendee,
        checkIns.map(({ id }) => id),
      );
      showToast(t('scanner.undone', { name }));
    }
  }).run;
}
