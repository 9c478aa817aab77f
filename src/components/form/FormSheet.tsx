import React, { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { confirmDiscard } from './useDiscardGuard';
import type { Form } from './useForm';

interface FormSheetProps<Values> {
  form: Form<Values>;
  title: string;
  submitLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it closes with unsaved edits. */
export function FormSheet<Values>({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: FormSheetProps<Values>) {
  const { t } = useTranslation();

  async function requestClose(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      {children}
    </Sheet>
  );
}
