import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldFrame';
import { FormTextField } from '../../components/form/TextField';
import type { Form } from '../../components/form/useForm';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../stores/network';
import { AdmissionSection } from './AdmissionSection';
import { FormatField } from './FormatField';
import { changeFormat, type EventValues } from './formValues';
import { LocationSection } from './LocationSection';
import { PublishChecklist } from './PublishChecklist';
import { ScheduleSection } from './ScheduleSection';
import { TicketsSection } from './TicketsSection';

export interface SectionProps {
  form: Form<EventValues>;
}

interface EventFormProps extends SectionProps {
  title: string;
  isDraft: boolean;
}

export function EventForm({ form, title, isDraft }: EventFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const invalidFieldNames = Object.keys(form.errors) as (keyof EventValues)[];
  const invalidLabels = invalidFieldNames.map(name =>
    t(`eventSetup.fields.${name}`, t('eventSetup.otherField')),
  );

  return (
    <Screen
      title={title}
      isForm
      offlineMessage={t('eventSetup.offline')}
      footer={
        <>
          {/* The form is longer than the screen, so an invalid field may be out of view. */}
          {form.submitCount > 0 && invalidLabels.length > 0 && (
            <FieldError
              message={t('eventSetup.checkFields', { names: invalidLabels.join(', ') })}
            />
          )}
          <Button
            label={isDraft ? t('eventSetup.saveDraft') : t('eventSetup.saveChanges')}
            isLoading={form.isSubmitting}
            isDisabled={!isOnline}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormTextField form={form} name="name" label={t('eventSetup.fields.name')} maxLength={120} />
      <FormatField
        value={form.values.format}
        onChange={format => form.setValues(changeFormat(form.values, format))}
      />
      <FormTextField
        form={form}
        name="description"
        label={t('eventSetup.fields.description')}
        placeholder={t('eventSetup.descriptionPlaceholder')}
        multiline
        maxLength={5000}
      />
      <ScheduleSection form={form} />
      <LocationSection form={form} />
      <TicketsSection form={form} />
      <AdmissionSection form={form} />
      {isDraft && <PublishChecklist event={form.values} />}
    </Screen>
  );
}
