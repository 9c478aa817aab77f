import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { Attendee } from '../../api/types';
import { type ScanCardAction, ScanResultCard } from '../../components/scanning/ScanResultCard';
import type { ScanDecision } from '../../sync/door';
import type { ScanResult } from './useDoorScanner';

interface DoorCardProps {
  result: ScanResult;
  onUndo(attendee: Attendee, checkInId: string): void;
  onSwitchToInPerson(attendee: Attendee): void;
}

/** The result of a scan, with the actions that resolve it. */
export function DoorCard({ result, onUndo, onSwitchToInPerson }: DoorCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function listActions({ id, reason, attendee }: ScanDecision): ScanCardAction[] {
    if (!attendee || attendee.deletedAt) {
      return [];
    }
    const params = { attendeeId: attendee.id };
    const viewAttendee: ScanCardAction = {
      icon: 'user',
      label: t('scanner.viewAttendee'),
      onPress: () => navigation.navigate('AttendeeDetail', params),
    };
    switch (reason) {
      case null:
        return [
          {
            icon: 'printer',
            label: t('scanner.printBadge'),
            onPress: () => navigation.navigate('Badge', params),
          },
          { icon: 'undo-2', label: t('common.undo'), onPress: () => onUndo(attendee, id) },
        ];
      case 'unpaid':
        return [
          {
            icon: 'qr-code',
            label: t('scanner.showPayLink'),
            onPress: () => navigation.navigate('PaymentLink', params),
          },
          viewAttendee,
        ];
      case 'virtual_ticket':
        return [
          {
            icon: 'map-pin',
            label: t('scanner.switchToInPerson'),
            onPress: () => onSwitchToInPerson(attendee),
          },
        ];
      default:
        return [viewAttendee];
    }
  }

  return (
    <ScanResultCard {...result.content} actions={result.decision && listActions(result.decision)} />
  );
}
