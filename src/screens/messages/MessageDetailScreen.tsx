import { useIsFocused, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  cancelMessage,
  type Message,
  retryFailedDeliveries,
  useMessages,
} from '../../api/messages';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { confirmAction } from '../../components/confirmation';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../navigation/EventContext';
import type { EventScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../stores/network';
import { DeliveryList } from './DeliveryList';
import { describeAudience, describeDelay } from './describeMessage';
import { MergedText } from './MergedText';
import { MessageCard } from './MessageCard';

export function MessageDetailScreen({ route }: EventScreenProps<'MessageDetail'>) {
  const { t } = useTranslation();
  const query = useMessages(useEvent().id, { isLive: useIsFocused() });
  const message = query.data?.find(({ id }) => id === route.params.messageId);
  const hasActions = message && (message.startedAt === null || message.retryableCount > 0);
  return (
    <Screen
      title={t('messages.detail.title')}
      isScrollable={false}
      offlineMessage={t('messages.offline')}
      footer={hasActions && <MessageActions message={message} />}
    >
      <QueryView query={query} layout="list">
        {() =>
          message ? (
            <DeliveryList
              message={message}
              header={<MessageSummary message={message} />}
              onRefresh={query.refetch}
            />
          ) : (
            <EmptyState
              icon="mail-x"
              title={t('messages.detail.goneTitle')}
              message={t('messages.detail.goneMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function MessageSummary({ message }: { message: Message }) {
  const { t } = useTranslation();
  const event = useEvent();
  const isComposed = message.kind === 'composed';
  return (
    <>
      {message.delayReason && <Banner icon="clock" message={describeDelay(message.delayReason)} />}
      <MessageCard message={message}>
        {isComposed && (
          <Text variant="detail" color={colors.textSecondary}>
            {t('messages.detail.to', { audience: describeAudience(message.audienceFilter, event) })}
          </Text>
        )}
        {message.kind !== 'transactional' && (
          <View style={styles.text}>
            {message.subject !== '' && <MergedText variant="labelStrong" text={message.subject} />}
            <MergedText variant="detail" text={message.body} />
          </View>
        )}
      </MessageCard>
      {isComposed && message.startedAt === null && (
        <Banner icon="users" tone="neutral" message={t('messages.detail.resolvedLater')} />
      )}
      {message.channel === 'push' && (
        <Banner icon="smartphone" tone="neutral" message={t('messages.detail.pushNote')} />
      )}
    </>
  );
}

function MessageActions({ message }: { message: Message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = !useIsOnline();

  const retry = useAction(async () => {
    await retryFailedDeliveries(message);
    showToast(t('messages.detail.retrying'));
  });
  const cancel = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('messages.detail.cancelTitle'),
      message: t('messages.detail.cancelMessage'),
      confirmLabel: t('messages.detail.cancel'),
      cancelLabel: t('messages.detail.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelMessage(message);
      showToast(t('messages.detail.cancelled'));
      navigation.goBack();
    }
  });

  if (message.startedAt !== null) {
    return (
      <Button
        label={t('messages.detail.retry', { count: message.retryableCount })}
        icon="refresh-cw"
        isDisabled={isOffline}
        isLoading={retry.isRunning}
        onPress={retry.run}
      />
    );
  }
  return (
    <ButtonRow>
      {message.kind === 'composed' && (
        <Button
          label={t('common.edit')}
          icon="pen-line"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('MessageComposer', { messageId: message.id })}
        />
      )}
      <Button
        label={t('messages.detail.cancel')}
        variant="dangerText"
        isDisabled={isOffline}
        isLoading={cancel.isRunning}
        onPress={cancel.run}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  text: { gap: 8, padding: spacing.grid, borderRadius: radii.tile, backgroundColor: colors.panel },
});
