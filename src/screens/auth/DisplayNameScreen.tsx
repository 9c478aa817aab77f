import React from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AuthCard } from './AuthCard';
import { DisplayNameField, useDisplayNameForm } from './DisplayNameField';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const form = useDisplayNameForm('');
  return (
    <AuthCard title={t('auth.nameTitle')} message={t('auth.nameMessage')}>
      <DisplayNameField form={form} />
      <Button label={t('auth.continue')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </AuthCard>
  );
}
