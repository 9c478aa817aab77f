import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { updateEvent } from '../../api/events';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm } from '../../components/form/useForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import { buildVirtualUrlRule } from '../eventSetup/eventSchema';
import { VirtualUrlField } from '../eventSetup/LocationSection';

export function VirtualLinkSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const form = useForm({
    initialValues: { virtualUrl: event.virtualUrl ?? '' },
    schema: object({ virtualUrl: buildVirtualUrlRule({ isRequired: true }) }),
    onSubmit: async values => {
      await updateEvent(event.id, values);
      onClose();
      showToast(t('eventHub.online.linkChanged'));
    },
  });
  return (
    <FormSheet form={form} title={t('eventHub.online.changeLink')} onClose={onClose}>
      <Text color={colors.textSecondary}>{t('eventHub.online.changeLinkMessage')}</Text>
      <VirtualUrlField form={form} />
    </FormSheet>
  );
}
