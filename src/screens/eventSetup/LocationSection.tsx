import React from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../components/form/TextField';
import type { Form } from '../../components/form/useForm';
import { offersMode } from '../../domain/events';
import type { SectionProps } from './EventForm';
import { FormSection } from './FormSection';
import { VenuePinField } from './VenuePinField';

export function LocationSection({ form }: SectionProps) {
  const { t } = useTranslation();
  return (
    <FormSection title={t('eventSetup.where')}>
      {offersMode(form.values, 'in_person') && (
        <>
          <FormTextField
            form={form}
            name="venueName"
            kind="name"
            icon="building-2"
            label={t('eventSetup.fields.venueName')}
            maxLength={120}
          />
          <FormTextField
            form={form}
            name="venueAddress"
            icon="signpost"
            label={t('eventSetup.fields.venueAddress')}
            placeholder={t('eventSetup.optional')}
            autoComplete="street-address"
            maxLength={240}
          />
          <VenuePinField pin={form.values.pin} onChange={pin => form.setFieldValue('pin', pin)} />
        </>
      )}
      {offersMode(form.values, 'virtual') && <VirtualUrlField form={form} />}
    </FormSection>
  );
}

export function VirtualUrlField<Values extends { virtualUrl: string }>(props: {
  form: Form<Values>;
}) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={props.form}
      name="virtualUrl"
      kind="url"
      icon="link"
      label={t('eventSetup.fields.virtualUrl')}
      placeholder={t('eventSetup.virtualUrlPlaceholder')}
      hint={t('eventSetup.virtualUrlHint')}
      maxLength={2000}
    />
  );
}
