import React, { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object, string } from 'yup';
import { saveSession, type Session, useAgenda } from '../../api/agenda';
import type { Event } from '../../api/types';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DateTimeField } from '../../components/form/DateTimeField';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { getFieldError, useForm } from '../../components/form/useForm';
import { showToast } from '../../components/toast';
import { suggestSessionTimes, type TimeRange } from '../../domain/agenda';
import { convertToInstant, convertToWallTime } from '../../domain/wallTime';
import { formatZoneName } from '../../i18n/formatTime';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { AgendaFormScreen } from './AgendaFormScreen';
import { SessionWarnings } from './SessionWarnings';
import { SpeakerPicker } from './SpeakerPicker';

const MAX_ROOM_SUGGESTION_COUNT = 8;

function buildInitialValues(event: Event, sessions: Session[], sessionId?: string) {
  const session = sessions.find(({ id }) => id === sessionId);
  const { startsAt, endsAt } = session ?? suggestSessionTimes(event, sessions);
  return {
    title: session?.title ?? '',
    description: session?.description ?? '',
    room: session?.room ?? '',
    startsAt: convertToWallTime(startsAt, event.timeZone),
    endsAt: convertToWallTime(endsAt, event.timeZone),
    speakerIds: session?.speakerIds ?? [],
  };
}

export function SessionFormScreen({ navigation, route }: EventScreenProps<'SessionForm'>) {
  const { sessionId, addedSpeakerId } = route.params;
  const { t } = useTranslation();
  const event = useEvent();
  const { sessions = [], speakers = [] } = useAgenda(event.id).data ?? {};
  const [initialValues] = useState(() => buildInitialValues(event, sessions, sessionId));
  const rooms = [...new Set(sessions.flatMap(({ room }) => room ?? []))];

  const form = useForm({
    initialValues,
    schema: object({
      title: buildRequiredRule(t('agenda.titleRequired')),
      endsAt: string().test(
        'after-start',
        t('agenda.endsBeforeStart'),
        (endsAt = '', { parent }) => endsAt > parent.startsAt,
      ),
    }),
    onSubmit: async values => {
      await saveSession(event.id, sessionId, {
        title: values.title,
        description: values.description.trim() || null,
        room: values.room.trim() || null,
        // A speaker may have been deleted on another phone while the form was open.
        speakerIds: speakers.map(({ id }) => id).filter(id => values.speakerIds.includes(id)),
        ...convertToInstants(values),
      });
      allowLeaving();
      navigation.goBack();
      showToast(t('agenda.sessionSaved'));
    },
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);
  const times = convertToInstants(form.values);

  const selectSpeaker = useEffectEvent((speakerId: string) =>
    form.setFieldValue('speakerIds', [...form.values.speakerIds, speakerId]),
  );
  useEffect(() => {
    if (addedSpeakerId) {
      void selectSpeaker(addedSpeakerId);
    }
  }, [addedSpeakerId]);

  function convertToInstants({ startsAt, endsAt }: TimeRange): TimeRange {
    return {
      startsAt: convertToInstant(startsAt, event.timeZone),
      endsAt: convertToInstant(endsAt, event.timeZone),
    };
  }

  /** Moves the end too, so that the session keeps its duration. */
  function moveStart(startsAt: string): void {
    const durationMs = Date.parse(times.endsAt) - Date.parse(times.startsAt);
    const end = Date.parse(convertToInstant(startsAt, event.timeZone)) + durationMs;
    const endsAt = durationMs > 0 ? convertToWallTime(end, event.timeZone) : form.values.endsAt;
    void form.setValues({ ...form.values, startsAt, endsAt });
  }

  return (
    <AgendaFormScreen title={t(sessionId ? 'agenda.editSession' : 'agenda.newSession')} form={form}>
      <FormTextField form={form} name="title" label={t('agenda.sessionTitle')} maxLength={120} />
      <DateTimeField label={t('agenda.starts')} value={form.values.startsAt} onChange={moveStart} />
      <DateTimeField
        label={t('agenda.ends')}
        hint={formatZoneName(event.timeZone)}
        error={getFieldError(form, 'endsAt')}
        value={form.values.endsAt}
        onChange={value => form.setFieldValue('endsAt', value)}
      />
      <View>
        <FormTextField
          form={form}
          name="room"
          label={t('agenda.room')}
          icon="map-pin"
          kind="name"
          placeholder={t('agenda.optional')}
          maxLength={60}
        />
        {rooms.length > 0 && (
          <ChoiceChips
            label={t('agenda.usedRooms')}
            options={rooms
              .slice(0, MAX_ROOM_SUGGESTION_COUNT)
              .map(room => ({ value: room, label: room }))}
            value={form.values.room}
            onChange={room => form.setFieldValue('room', room)}
          />
        )}
      </View>
      <SessionWarnings
        session={{ id: sessionId, room: form.values.room, ...times }}
        // While it is being saved, a new session would clash with its own stored copy.
        sessions={form.isSubmitting ? [] : sessions}
      />
      <SpeakerPicker
        speakers={speakers}
        selectedIds={form.values.speakerIds}
        onChange={speakerIds => form.setFieldValue('speakerIds', speakerIds)}
        onAddSpeaker={() => navigation.navigate('SpeakerForm', { isForSession: true })}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('agenda.description')}
        placeholder={t('agenda.optional')}
        maxLength={1000}
        multiline
      />
    </AgendaFormScreen>
  );
}
