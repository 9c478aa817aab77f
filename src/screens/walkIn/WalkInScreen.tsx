import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import type { TicketType } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { describeDecision } from '../../components/scanning/describeScan';
import { useScanContext } from '../../components/scanning/useScanContext';
import { useScanFeedback } from '../../components/scanning/useScanFeedback';
import { useWindowRefusal } from '../../components/scanning/useWindowRefusal';
import { Screen } from '../../components/Screen';
import { findTicketType } from '../../domain/events';
import { hasSeat } from '../../domain/seats';
import { useEvent } from '../../navigation/EventContext';
import { checkInWalkIn, type ScanDecision } from '../../sync/door';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { AttendeeFields } from '../attendees/AttendeeFields';
import {
  type AttendeeValues,
  buildAttendeeSchema,
  buildAttendeeValues,
  convertToFields,
} from '../attendees/attendeeValues';
import { WalkInResult } from './WalkInResult';

export function WalkInScreen() {
  const { t } = useTranslation();
  const ticketTypes = useEvent().ticketTypes.filter(type => type.attendanceMode === 'in_person');
  if (ticketTypes.length === 0) {
    return (
      <Screen title={t('common.walkIn')}>
        <EmptyState icon="video" title={t('walkIn.noVenueTitle')} message={t('walkIn.noVenue')} />
      </Screen>
    );
  }
  return <WalkInForm ticketTypes={ticketTypes} />;
}

function WalkInForm({ ticketTypes }: { ticketTypes: TicketType[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const scanContext = useScanContext();
  const giveFeedback = useScanFeedback();
  const windowRefusal = useWindowRefusal();
  const { attendees } = useAttendeeSnapshot();
  const [decision, setDecision] = useState<ScanDecision | null>(null);
  const [initialValues] = useState(() => {
    const ticketType = ticketTypes.find(type => hasSeat(event, type, attendees)) ?? ticketTypes[0];
    return buildAttendeeValues({ ticketTypeId: ticketType?.id });
  });

  async function submitWalkIn(values: AttendeeValues): Promise<void> {
    const ticketType = findTicketType(event, values.ticketTypeId);
    if (!ticketType) {
      return form.setFieldError('ticketTypeId', t('errors.unknown_ticket_type'));
    }
    try {
      showDecision(await checkInWalkIn(engine, event, ticketType, convertToFields(values)));
    } catch (error) {
      if (!hasErrorCode(error, 'duplicate_email')) {
        throw error;
      }
      // The field offers the existing attendee as soon as this phone has their row.
      form.setFieldError('email', t('errors.duplicate_email'));
      engine.requestPull();
    }
  }

  function showDecision(newDecision: ScanDecision): void {
    const { attendee, reason, isDecidedByServer } = newDecision;
    Keyboard.dismiss();
    setDecision(newDecision);
    if (attendee && !attendee.deletedAt) {
      form.resetForm({ values: buildAttendeeValues({ ticketTypeId: attendee.ticketTypeId }) });
    }
    if (attendee && reason === 'unpaid' && isDecidedByServer) {
      navigation.navigate('PaymentLink', { attendeeId: attendee.id });
    } else if (reason !== 'unpaid') {
      giveFeedback(describeDecision(newDecision, scanContext));
    }
  }

  const form = useForm<AttendeeValues>({
    initialValues,
    schema: buildAttendeeSchema(),
    onSubmit: submitWalkIn,
  });
  useDiscardGuard(form.dirty && decision === null);

  if (decision) {
    return (
      <WalkInResult decision={decision} onDecide={showDecision} onClose={() => setDecision(null)} />
    );
  }

  const ticketType = findTicketType(event, form.values.ticketTypeId);
  return (
    <Screen
      title={t('common.walkIn')}
      isForm
      offlineMessage={t('walkIn.offline')}
      footer={
        <Button
          label={t(ticketType?.isPriced ? 'walkIn.submitPriced' : 'walkIn.submit')}
          icon={ticketType?.isPriced ? 'credit-card' : 'user-check'}
          isLoading={form.isSubmitting}
          isDisabled={windowRefusal !== null}
          onPress={form.submitForm}
        />
      }
    >
      {windowRefusal && (
        <Banner icon="clock" title={windowRefusal.title} message={windowRefusal.detail} />
      )}
      {!windowRefusal && ticketType && !hasSeat(event, ticketType, attendees) && (
        <Banner icon="users" message={t('walkIn.noSeats', { ticketName: ticketType.name })} />
      )}
      <AttendeeFields
        form={form}
        ticketTypes={ticketTypes}
        emailHint={t('walkIn.emailHint')}
        onOpenExisting={({ id }) => navigation.navigate('AttendeeDetail', { attendeeId: id })}
      />
    </Screen>
  );
}
