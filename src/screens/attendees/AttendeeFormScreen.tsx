import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import React, { useState } from 'react';
import type { Attendee, Event } from '../../api/types';
import { AttendeeGoneState } from '../../components/AttendeeStates';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { findTicketType } from '../../domain/events';
import { hasSeat } from '../../domain/seats';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { addAttendee, editAttendee } from '../../sync/attendeeChanges';
import { useAttendeeSnapshot } from '../../sync/hooks';
import { useSyncEngine } from '../../sync/SyncEngineContext';
import { AttendeeFields } from './AttendeeFields';
import {
  type AttendeeValues,
  buildAttendeeSchema,
  buildAttendeeValues,
  convertToFields,
  getChanges,
} from './attendeeValues';

export function AttendeeFormScreen({ route }: EventScreenProps<'AttendeeForm'>) {
  const attendeeId = route.params?.attendeeId;
  const attendee = useAttendeeSnapshot().findById(attendeeId);
  if (attendeeId && attendee?.deletedAt !== null) {
    return (
      <Screen title={t('attendees.editTitle')}>
        <AttendeeGoneState />
      </Screen>
    );
  }
  return <AttendeeForm key={attendeeId} attendee={attendee} />;
}

function AttendeeForm({ attendee }: { attendee?: Attendee }) {
  const navigation = useNavigation();
  const event = useEvent();
  const engine = useSyncEngine();
  const { attendees } = useAttendeeSnapshot();
  const [initialValues] = useState(() =>
    buildAttendeeValues(attendee ?? { ticketTypeId: getDefaultTicketTypeId(event, attendees) }),
  );

  async function saveNewAttendee(values: AttendeeValues): Promise<void> {
    const ticketType = findTicketType(event, values.ticketTypeId);
    if (!ticketType) {
      return form.setFieldError('ticketTypeId', t('errors.unknown_ticket_type'));
    }
    const fields = convertToFields(values);
    const { isQueued } = await addAttendee(engine, event, ticketType, fields);
    closeForm(t(isQueued ? 'attendees.queued' : 'attendees.added', { name: fields.firstName }));
  }

  async function saveChanges(editedAttendee: Attendee, values: AttendeeValues): Promise<void> {
    const changes = getChanges(initialValues, values);
    const hasChanges = Object.keys(changes).length > 0;
    const isQueued =
      hasChanges && (await editAttendee(engine, event, editedAttendee, changes)).isQueued;
    closeForm(t(isQueued ? 'attendees.queued' : 'attendees.saved'));
  }

  function closeForm(message: string): void {
    showToast(message);
    allowLeaving();
    navigation.goBack();
  }

  const form = useForm<AttendeeValues>({
    initialValues,
    schema: buildAttendeeSchema(),
    onSubmit: values => (attendee ? saveChanges(attendee, values) : saveNewAttendee(values)),
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t(attendee ? 'attendees.editTitle' : 'attendees.addTitle')}
      isForm
      offlineMessage={t('attendees.formOffline')}
      footer={
        <Button
          label={t(attendee ? 'attendees.saveChanges' : 'attendees.addTitle')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <AttendeeFields
        form={form}
        attendeeId={attendee?.id}
        emailHint={t(event.status === 'draft' ? 'attendees.draftEmailHint' : 'attendees.emailHint')}
        onOpenExisting={({ id }) => navigation.navigate('AttendeeDetail', { attendeeId: id })}
      />
      <FormTextField
        form={form}
        name="staffNote"
        label={t('attendees.staffNote')}
        hint={t('attendees.staffNoteHint')}
        maxLength={280}
        multiline
      />
    </Screen>
  );
}

function getDefaultTicketTypeId(event: Event, attendees: readonly Attendee[]): string | undefined {
  const { ticketTypes } = event;
  return (ticketTypes.find(type => hasSeat(event, type, attendees)) ?? ticketTypes[0])?.id;
}
