import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee, TicketType } from '../../api/types';
import { countSeats, getSeatsLeft } from '../../domain/seats';
import { joinDetails } from '../../i18n/formatText';
import { useEvent } from '../../navigation/EventContext';
import { editAttendee } from '../../sync/attendeeChanges';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { ActionSheet } from '../ActionSheet';
import { showErrorToast } from '../toast';

interface SwitchToInPersonSheetProps {
  attendee: Attendee;
  onSwitched(): void;
  onClose(): void;
}

/** Moves the holder of a virtual ticket to an in-person ticket type, online or offline. */
export function SwitchToInPersonSheet({
  attendee,
  onSwitched,
  onClose,
}: SwitchToInPersonSheetProps) {
  const { t } = useTranslation();
  const event = useEvent();
  const engine = useSyncEngine();
  const seatCounts = countSeats(useAttendeeSnapshot().attendees);

  function switchTicket({ id }: TicketType): void {
    editAttendee(engine, event, attendee, { ticketTypeId: id }).then(onSwitched, showErrorToast);
  }

  const actions = event.ticketTypes
    .filter(({ attendanceMode }) => attendanceMode === 'in_person')
    .map(ticketType => {
      const seatsLeft = getSeatsLeft(event, ticketType, seatCounts);
      return {
        icon: 'ticket' as const,
        label: ticketType.name,
        description: joinDetails(
          t(ticketType.isPriced ? 'scanner.paymentDue' : 'scanner.free'),
          seatsLeft < Infinity && t('scanner.seatsLeft', { count: seatsLeft }),
        ),
        isDisabled: seatsLeft === 0,
        onPress: () => switchTicket(ticketType),
      };
    });
  return <ActionSheet title={t('scanner.switchToInPerson')} actions={actions} onClose={onClose} />;
}
