import { StackActions, useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createEvent } from '../../api/events';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { useEvent } from '../../navigation/EventContext';
import { EventForm } from './EventForm';
import { buildEventSchema } from './eventSchema';
import {
  buildCopyValues,
  buildNewValues,
  convertValuesToInput,
  type EventValues,
} from './formValues';
import { useCountryCode } from './useCountryCode';

export function NewEventScreen() {
  const { t } = useTranslation();
  return <DraftCreation title={t('eventSetup.newTitle')} buildValues={buildNewValues} />;
}

export function DuplicateEventScreen() {
  const { t } = useTranslation();
  const event = useEvent();
  return (
    <DraftCreation
      title={t('eventSetup.duplicateTitle')}
      buildValues={() => buildCopyValues(event, Date.now())}
    />
  );
}

function DraftCreation({ title, buildValues }: { title: string; buildValues(): EventValues }) {
  const navigation = useNavigation();
  const [initialValues] = useState(buildValues);
  const form = useForm<EventValues>({
    initialValues,
    schema: buildEventSchema({ isPublished: false }),
    onSubmit: async values => {
      const event = await createEvent(convertValuesToInput({ ...values, countryCode }));
      allowLeaving();
      // Inside an event's stack, the new event replaces that whole stack.
      const rootNavigation = navigation.getParent() ?? navigation;
      rootNavigation.dispatch(StackActions.replace('Event', { eventId: event.id }));
    },
  });
  const countryCode = useCountryCode(form.values);
  const { allowLeaving } = useDiscardGuard(form.dirty);
  return <EventForm form={form} title={title} isDraft />;
}
