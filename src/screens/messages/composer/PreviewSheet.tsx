import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { type MessagePreview, sendTestMessage, useMessagePreview } from '../../../api/messages';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { EventCover } from '../../../components/EventCover';
import { FormTextField } from '../../../components/form/TextField';
import { useForm } from '../../../components/form/useForm';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { SkeletonBlocks } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { colors, radii, spacing } from '../../../constants/theme';
import { formatEventSchedule } from '../../../i18n/formatTime';
import { useEvent } from '../../../navigation/EventContext';
import { useUser } from '../../../navigation/UserContext';
import { useIsOnline } from '../../../stores/network';
import { describeSegments } from '../describeMessage';
import type { MessageText } from './composerValues';

/** The message as one real recipient gets it, and the test send. */
export function PreviewSheet({ text, onClose }: { text: MessageText; onClose(): void }) {
  const { t } = useTranslation();
  const event = useEvent();
  const [recipientIndex, setRecipientIndex] = useState(0);
  const query = useMessagePreview(event.id, { ...text, recipientIndex });
  return (
    <Sheet title={t('messages.preview.title')} onClose={onClose} footer={<TestForm text={text} />}>
      <QueryView query={query} skeleton={<SkeletonBlocks heights={[56, 280]} />}>
        {preview => (
          <View>
            <ListRow
              title={t('messages.preview.recipient', { name: preview.recipientName })}
              subtitle={
                preview.recipientCount > 0
                  ? preview.ticketName
                  : t('messages.preview.sampleRecipient')
              }
              leading={<Avatar name={preview.recipientName} />}
              trailing={
                preview.recipientCount > 1 && (
                  <IconButton
                    icon="chevron-right"
                    label={t('messages.preview.next')}
                    onPress={() => setRecipientIndex(recipientIndex + 1)}
                  />
                )
              }
              isLast
            />
            {text.channel === 'sms' ? (
              <SmsPreview preview={preview} />
            ) : (
              <EmailPreview preview={preview} />
            )}
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}

function EmailPreview({ preview }: { preview: MessagePreview }) {
  const event = useEvent();
  return (
    <View style={styles.backdrop}>
      <Text variant="bodyStrong">{preview.subject}</Text>
      <View style={styles.email}>
        <EventCover eventId={event.id} style={styles.cover}>
          <View>
            <Text variant="header" color={colors.textInverse}>
              {event.name}
            </Text>
            <Text variant="captionStrong" color={colors.textInverse}>
              {formatEventSchedule(event)}
            </Text>
          </View>
        </EventCover>
        <View style={styles.emailBody}>
          <Text variant="detail">{preview.body}</Text>
          {preview.actionHint !== '' && (
            <View style={styles.pass}>
              {preview.hasQrCode && <Icon name="qr-code" size={72} />}
              <Text variant="caption" color={colors.textSecondary} align="center">
                {preview.actionHint}
              </Text>
            </View>
          )}
          <View style={styles.emailAction}>
            <Text variant="labelStrong" align="center">
              {preview.actionLabel}
            </Text>
          </View>
        </View>
      </View>
    </View>
  );
}

function SmsPreview({ preview }: { preview: MessagePreview }) {
  return (
    <View style={styles.backdrop}>
      <View style={styles.bubble}>
        <Text>{preview.body}</Text>
      </View>
      <Text variant="caption" color={colors.textSecondary}>
        {describeSegments(preview)}
      </Text>
    </View>
  );
}

function TestForm({ text }: { text: MessageText }) {
  const { t } = useTranslation();
  const event = useEvent();
  const user = useUser();
  const isOnline = useIsOnline();
  const isSms = text.channel === 'sms';
  const form = useForm({
    initialValues: { phone: '' },
    schema: object(),
    onSubmit: async ({ phone }) => {
      await sendTestMessage(event.id, { ...text, phone });
      showToast(t('messages.preview.testSent', { address: isSms ? phone : user.email }));
    },
  });
  return (
    <>
      {isSms && (
        <FormTextField
          form={form}
          name="phone"
          kind="phone"
          label={t('messages.preview.testPhone')}
        />
      )}
      <Button
        label={t(isSms ? 'messages.preview.testSms' : 'messages.preview.testEmail')}
        icon="flask-conical"
        variant="outlined"
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    gap: spacing.grid,
    padding: spacing.card,
    borderRadius: radii.panel,
    backgroundColor: colors.track,
  },
  email: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  cover: { padding: spacing.card, paddingTop: 32, borderRadius: 0 },
  emailBody: { gap: spacing.card, padding: spacing.card },
  pass: { alignItems: 'center', gap: 4 },
  emailAction: { padding: 10, borderRadius: radii.tile, backgroundColor: colors.accent },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    padding: spacing.grid,
    borderRadius: radii.dialog,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.surface,
  },
});
