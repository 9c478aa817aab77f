import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { inviteMember } from '../../api/members';
import { FormSheet } from '../../components/form/FormSheet';
import { buildEmailRule } from '../../components/form/rules';
import { FormTextField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { showToast } from '../../components/toast';
import { useEvent } from '../../navigation/EventContext';
import { buildRoleRules, convertToRoleRequest, RoleFields, type RoleValues } from './RoleFields';

export function InvitationSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const form = useForm<RoleValues & { email: string }>({
    initialValues: { email: '', role: 'staff', sponsorId: '' },
    schema: object({
      email: buildEmailRule().required(t('errors.invalid_email')),
      ...buildRoleRules(),
    }),
    onSubmit: async values => {
      const email = values.email.trim();
      await inviteMember(event.id, { email, ...convertToRoleRequest(values) });
      onClose();
      showToast(t('team.invitationSent', { email }));
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('team.inviteTitle')}
      submitLabel={t('team.sendInvitation')}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="email"
        kind="email"
        icon="mail"
        label={t('team.email')}
        hint={t('team.emailHint')}
        autoComplete="off"
        maxLength={254}
      />
      <RoleFields form={form} />
    </FormSheet>
  );
}
