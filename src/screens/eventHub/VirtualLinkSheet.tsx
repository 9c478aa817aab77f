import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { updateEvent } from '../../api/events';
import { Button } from '../../components/Button';
import { confirmDiscard } from '../../components/form/useDiscardGuard';
import { useForm } from '../../components/form/useForm';
import { Sheet } from '../../components/Sheet';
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
    <Sheet
      title={t('eventHub.online.changeLink')}
      onClose={async () => (!form.dirty || (await confirmDiscard())) && onClose()}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <Text color={colors.textSecondary}>{t('eventHub.online.changeLinkMessage')}</Text>
      <VirtualUrlField form={form} />
    </Sheet>
  );
}
