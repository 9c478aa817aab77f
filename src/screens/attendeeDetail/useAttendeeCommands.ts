import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as attendeesApi from '../../api/attendees';
import { resendPass } from '../../api/deliveries';
import type { Attendee } from '../../api/types';
import { confirmAction } from '../../components/confirmation';
import { showToast } from '../../components/toast';
import { getFullName } from '../../domain/attendees';
import { useAction } from '../../hooks/useAction';
import { useSyncEngine } from '../../sync/SyncEngineContext';

export type AttendeeCommand = 'resend' | 'reissue' | 'register' | 'cancel' | 'delete';

export interface AttendeeCommands {
  run(command: AttendeeCommand): Promise<void>;
  isRunning: boolean;
}

const API_CALLS = {
  reissue: attendeesApi.reissuePass,
  register: attendeesApi.registerAttendee,
  cancel: attendeesApi.cancelRegistration,
  delete: attendeesApi.deleteAttendee,
};

/** The changes to an attendee that need the server. One runs at a time. */
export function useAttendeeCommands(attendee: Attendee): AttendeeCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const name = getFullName(attendee);

  function confirmCommand(command: 'reissue' | 'cancel' | 'delete'): Promise<boolean> {
    const keepsPayment = command !== 'reissue' && attendee.paymentStatus === 'paid';
    const message = t(`attendeeDetail.${command}.message`, { name });
    return confirmAction({
      title: t(`attendeeDetail.${command}.title`),
      message: keepsPayment ? `${message} ${t('attendeeDetail.noRefund')}` : message,
      confirmLabel: t(`attendeeDetail.${command}.label`),
      cancelLabel: t('common.goBack'),
      isDestructive: command !== 'reissue',
    });
  }

  return useAction(async (command: AttendeeCommand) => {
    if (command === 'resend') {
      const channel = await resendPass(attendee.eventId, attendee.id);
      showToast(t(`attendeeDetail.resend.done.${channel}`, { name }));
      return;
    }
    if (command === 'register' || (await confirmCommand(command))) {
      await engine.state.saveAttendee(await API_CALLS[command](attendee));
      showToast(t(`attendeeDetail.${command}.done`, { name }));
      if (command === 'delete') {
        navigation.goBack();
      }
    }
  });
}
