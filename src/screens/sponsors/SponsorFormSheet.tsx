import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { SponsorFields } from '../../api/sponsors';
import { FormSheet } from '../../components/form/FormSheet';
import { buildEmailRule, buildRequiredRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';

interface SponsorFormSheetProps {
  /** Omitted for a new sponsor. */
  sponsor?: SponsorFields;
  onSave(fields: SponsorFields): Promise<void>;
  onClose(): void;
}

export function SponsorFormSheet({ sponsor, onSave, onClose }: SponsorFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: sponsor?.name ?? '', contactEmail: sponsor?.contactEmail ?? '' },
    schema: object({
      name: buildRequiredRule(t('sponsors.nameRequired')),
      contactEmail: buildEmailRule().required(t('sponsors.contactEmailRequired')),
    }),
    onSubmit: fields => onSave(fields).then(onClose),
  });
  return (
    <FormSheet form={form} title={t(sponsor ? 'sponsors.edit' : 'sponsors.add')} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        kind="name"
        label={t('sponsors.name')}
        maxLength={120}
      />
      <FormTextField
        form={form}
        name="contactEmail"
        kind="email"
        label={t('sponsors.contactEmail')}
        hint={t('sponsors.contactEmailHint')}
      />
    </FormSheet>
  );
}
