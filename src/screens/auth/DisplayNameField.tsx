import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { updateProfile } from '../../api/auth';
import type { Schemas } from '../../api/types';
import { buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { type Form, useForm } from '../../components/form/useForm';
import { storeUser } from '../../stores/session';

type ProfileForm = Form<Schemas['ProfileRequest']>;

export function useDisplayNameForm(displayName: string, onSaved?: () => void): ProfileForm {
  const { t } = useTranslation();
  return useForm({
    initialValues: { displayName },
    schema: object({ displayName: buildRequiredRule(t('auth.nameRequired')) }),
    onSubmit: async values => {
      await storeUser(await updateProfile(values));
      onSaved?.();
    },
  });
}

export function DisplayNameField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={form}
      name="displayName"
      kind="name"
      icon="user"
      label={t('auth.name')}
      autoComplete="name"
      maxLength={60}
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
    />
  );
}
