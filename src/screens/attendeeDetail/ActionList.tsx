import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../api/types';
import { ActionRow } from '../../components/ActionRow';
import type { SheetAction } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { isCancelled, isCheckedIn } from '../../domain/attendees';
import { findTicketType } from '../../domain/events';
import { useEvent } from '../../navigation/EventContext';
import type { AttendeeCommands } from './useAttendeeCommands';
import { useUnavailableReason } from './useUnavailableReason';

interface ActionListProps {
  attendee: Attendee;
  commands: AttendeeCommands;
}

/** What the role can do with this ticket, besides the main action. Each needs the server. */
export function ActionList({ attendee, commands }: ActionListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const unavailableReason = useUnavailableReason(attendee);

  const params = { attendeeId: attendee.id };
  const isOwner = event.role === 'owner';
  const isActive = !isCancelled(attendee);
  const isInPerson = findTicketType(event, attendee.ticketTypeId)?.attendanceMode === 'in_person';
  const hasContact = Boolean(attendee.email ?? attendee.phone);
  // Otherwise the pay link is the main action.
  const needsPayLinkRow = !isInPerson || isCheckedIn(attendee);

  const candidates: (SheetAction | false)[] = [
    isActive &&
      isInPerson && {
        icon: 'printer',
        label: t('scanner.printBadge'),
        onPress: () => navigation.navigate('Badge', params),
      },
    isActive &&
      event.format !== 'virtual' && {
        icon: 'send',
        label: t(isInPerson ? 'attendeeDetail.resend.pass' : 'attendeeDetail.resend.link'),
        description: hasContact ? undefined : t('attendeeDetail.needsContact'),
        isDisabled: !hasContact,
        onPress: () => commands.run('resend'),
      },
    isActive &&
      isInPerson && {
        icon: 'refresh-ccw-dot',
        label: t('attendeeDetail.reissue.label'),
        description: t('attendeeDetail.reissue.hint'),
        onPress: () => commands.run('reissue'),
      },
    isActive &&
      attendee.paymentStatus === 'pending' &&
      needsPayLinkRow && {
        icon: 'qr-code',
        label: t('scanner.showPayLink'),
        onPress: () => navigation.navigate('PaymentLink', params),
      },
    isOwner &&
      attendee.paymentStatus !== 'none' && {
        icon: 'credit-card',
        label: t('attendeeDetail.payments'),
        description: t(`attendeeDetail.paymentStatus.${attendee.paymentStatus}`),
        onPress: () => navigation.navigate('AttendeePayments', params),
      },
    isOwner &&
      attendee.status === 'invited' && {
        icon: 'armchair',
        label: t('attendeeDetail.register.label'),
        description: t('attendeeDetail.register.hint'),
        onPress: () => commands.run('register'),
      },
    isOwner &&
      isActive && {
        icon: 'ban',
        label: t('attendeeDetail.cancel.label'),
        isDestructive: true,
        onPress: () => commands.run('cancel'),
      },
    isOwner && {
      icon: 'trash-2',
      label: t('attendeeDetail.delete.label'),
      isDestructive: true,
      onPress: () => commands.run('delete'),
    },
  ];
  const actions = candidates.filter(action => action !== false);
  if (actions.length === 0) {
    return null;
  }

  return (
    <Section title={t('attendeeDetail.manage')} description={unavailableReason ?? undefined}>
      <Card isList>
        {actions.map((action, index) => (
          <ActionRow
            key={action.label}
            {...action}
            isDisabled={action.isDisabled || unavailableReason !== null}
            isLast={index === actions.length - 1}
          />
        ))}
      </Card>
    </Section>
  );
}
