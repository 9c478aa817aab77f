import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../stores/network';

interface AgendaFormScreenProps {
  title: string;
  form: { isSubmitting: boolean; submitForm(): Promise<unknown> };
  children: ReactNode;
}

/** The frame of the session and speaker forms, which can be saved only online. */
export function AgendaFormScreen({ title, form, children }: AgendaFormScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Screen
      title={title}
      isForm
      offlineMessage={t('agenda.offlineForm')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={form.isSubmitting}
          isDisabled={!isOnline}
          onPress={form.submitForm}
        />
      }
    >
      {children}
    </Screen>
  );
}
