import React from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { buildRequiredRule } from '../../components/form/rules';
import { SwitchRow } from '../../components/form/SwitchRow';
import { FormTextField } from '../../components/form/TextField';
import { confirmDiscard } from '../../components/form/useDiscardGuard';
import { getFieldError, useForm } from '../../components/form/useForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors } from '../../constants/theme';
import { useEvent } from '../../navigation/EventContext';
import { usePushGateway } from '../../push/PushGateway';
import { useIsOnline } from '../../stores/network';

const MAX_LENGTH = 280;

export function AnnouncementSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const gateway = usePushGateway();
  const isOnline = useIsOnline();
  const form = useForm({
    initialValues: { text: '', toSignage: true },
    schema: object({ text: buildRequiredRule(t('agenda.announcementRequired')) }),
    onSubmit: async ({ text, toSignage }) => {
      await gateway.sendAnnouncement(event.id, text.trim(), { toSignage });
      onClose();
      showToast(t('agenda.announcementPosted'));
    },
  });
  // The server counts code points, so an emoji is one character.
  const remainingCount = MAX_LENGTH - Array.from(form.values.text.trim()).length;

  async function closeSheet(): Promise<void> {
    if (!form.values.text.trim() || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t('agenda.add.announcements')}
      onClose={closeSheet}
      footer={
        <Button
          label={t(isOnline ? 'agenda.postAnnouncement' : 'common.needsConnection')}
          icon={isOnline ? 'send' : 'wifi-off'}
          isLoading={form.isSubmitting}
          isDisabled={!isOnline || remainingCount < 0}
          onPress={form.submitForm}
        />
      }
    >
      <Text variant="detail" color={colors.textSecondary}>
        {t(event.status === 'draft' ? 'agenda.announcementDraft' : 'agenda.announcementAudience')}
      </Text>
      <FormTextField
        form={form}
        name="text"
        label={t('agenda.announcement')}
        placeholder={t('agenda.announcementPlaceholder')}
        hint={t('agenda.charactersLeft', { count: remainingCount })}
        error={
          remainingCount < 0
            ? t('agenda.charactersOver', { count: -remainingCount })
            : getFieldError(form, 'text')
        }
        multiline
      />
      <SwitchRow
        icon="tv-minimal"
        label={t('agenda.toSignage')}
        description={t(event.signageEnabled ? 'agenda.toSignageOn' : 'agenda.toSignageOff')}
        value={form.values.toSignage}
        onChange={value => form.setFieldValue('toSignage', value)}
        isLast
      />
    </Sheet>
  );
}
