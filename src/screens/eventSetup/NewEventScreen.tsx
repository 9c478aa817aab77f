import { addHours, startOfHour } from 'date-fns';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { createEvent } from '../../api/events';
import type { EventFormat } from '../../api/types';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/DateTimeField';
import { buildRequiredRule } from '../../components/form/rules';
import { SelectField } from '../../components/form/SelectField';
import { FormTextField } from '../../components/form/TextField';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { getFieldError, useForm } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { convertToInstant, convertToWallTime } from '../../domain/wallTime';
import type { RootScreenProps } from '../../navigation/types';

const FORMATS: EventFormat[] = ['in_person', 'virtual', 'hybrid'];

function buildInitialValues() {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const start = addHours(startOfHour(Date.now()), 1);
  return {
    name: '',
    format: 'in_person' as EventFormat,
    timeZone,
    startsAt: convertToWallTime(start.getTime(), timeZone),
    endsAt: convertToWallTime(addHours(start, 2).getTime(), timeZone),
    venueName: '',
  };
}

export function NewEventScreen({ navigation }: RootScreenProps<'NewEvent'>) {
  const { t } = useTranslation();
  const [initialValues] = useState(buildInitialValues);
  const form = useForm({
    initialValues,
    schema: object({ name: buildRequiredRule(t('eventSetup.nameRequired')) }),
    onSubmit: async values => {
      const event = await createEvent({
        ...values,
        startsAt: convertToInstant(values.startsAt, values.timeZone),
        endsAt: convertToInstant(values.endsAt, values.timeZone),
        venueName: values.venueName.trim() || null,
      });
      allowLeaving();
      navigation.replace('Event', { eventId: event.id });
    },
  });
  const { allowLeaving } = useDiscardGuard(form.dirty);

  return (
    <Screen
      title={t('eventSetup.newTitle')}
      isForm
      footer={
        <Button
          label={t('eventSetup.saveDraft')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <FormTextField form={form} name="name" label={t('eventSetup.name')} maxLength={120} />
      <SelectField
        label={t('eventSetup.format')}
        options={FORMATS.map(value => ({ value, label: t(`common.format.${value}`) }))}
        value={form.values.format}
        onChange={format => form.setFieldValue('format', format)}
      />
      {(['startsAt', 'endsAt'] as const).map(name => (
        <DateTimeField
          key={name}
          label={t(`eventSetup.${name}`)}
          error={getFieldError(form, name)}
          value={form.values[name]}
          onChange={value => form.setFieldValue(name, value)}
        />
      ))}
      <FormTextField form={form} name="venueName" label={t('eventSetup.venueName')} />
    </Screen>
  );
}
