import { t } from 'i18next';
import React, { memo, type ReactNode } from 'react';
import type { Attendee, Event } from '../api/types';
import { getFullName, isCancelled, listAdmissions } from '../domain/attendees';
import { findTicketType } from '../domain/events';
import { formatTime } from '../i18n/formatTime';
import { joinDetails } from '../i18n/formatText';
import { Avatar } from './Avatar';
import { Chip, type ChipProps } from './Chip';
import { ListRow } from './ListRow';

interface AttendeeProps {
  event: Event;
  attendee: Attendee;
}

interface AttendeeRowProps extends AttendeeProps {
  onPress(attendee: Attendee): void;
  /** Replaces the status chip. */
  trailing?: ReactNode;
}

export const AttendeeRow = memo(({ event, attendee, onPress, trailing }: AttendeeRowProps) => {
  const name = getFullName(attendee);
  return (
    <ListRow
      title={name}
      subtitle={describeTicket(event, attendee)}
      subtitleLineCount={1}
      leading={<Avatar name={name} />}
      trailing={trailing ?? <AttendeeStatusChip event={event} attendee={attendee} />}
      onPress={() => onPress(attendee)}
    />
  );
});

export function AttendeeStatusChip({ event, attendee }: AttendeeProps) {
  return <Chip {...getStatusChip(event, attendee)} />;
}

/** As in "Speaker · Northwind Labs". */
export function describeTicket(event: Event, attendee: Attendee): string {
  return joinDetails(
    attendee.source === 'walk_in' && t('common.walkIn'),
    findTicketType(event, attendee.ticketTypeId)?.name,
    attendee.company,
  );
}

function getStatusChip(event: Event, attendee: Attendee): ChipProps {
  const [admission] = listAdmissions(attendee);
  if (isCancelled(attendee)) {
    const status = attendee.paymentStatus === 'refunded' ? 'refunded' : 'cancelled';
    return { label: t(`common.attendeeStatus.${status}`), tone: 'danger' };
  }
  if (admission) {
    return {
      label: formatTime(admission.scannedAt, event.timeZone),
      tone: 'success',
      icon: 'check',
    };
  }
  if (attendee.joinedOnlineAt) {
    return { label: t('common.attendeeStatus.joined'), tone: 'info', icon: 'video' };
  }
  if (attendee.status !== 'invited' && attendee.paymentStatus === 'pending') {
    return { label: t('common.attendeeStatus.unpaid'), tone: 'warning' };
  }
  return { label: t(`common.attendeeStatus.${attendee.status}`) };
}
